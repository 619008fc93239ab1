import {
  DELETION_EFFECTS,
  formatErasureDate,
  formatRequestTime,
  type DeletionRequest,
} from '@zaure/domain/privacy';
import { html, type HtmlPage } from '../../lib/htmlPage';

const STYLES = html`<style>
  :root {
    --surface: #f3f6f9;
    --input-border: #8590a2;
    --danger: #b91c1c;
    --danger-tint: #fee2e2;
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --surface: #1e293b;
      --input-border: #64748b;
      --danger: #fca5a5;
      --danger-tint: #393848;
    }
  }
  dl,
  form {
    display: grid;
    gap: 14px;
  }
  dl {
    margin: 4px 0;
    padding: 18px;
    border-radius: 16px;
    background: var(--surface);
  }
  dt,
  label {
    font-weight: 700;
  }
  dd {
    color: var(--muted);
    font-size: 14px;
  }
  label {
    display: grid;
    gap: 6px;
    font-size: 14px;
  }
  input {
    width: 100%;
    min-height: 52px;
    padding: 0 16px;
    border: 1px solid var(--input-border);
    border-radius: 12px;
    background: none;
    color: inherit;
    font-family: inherit;
    font-size: 16px;
  }
  .error {
    padding: 12px 14px;
    border-radius: 12px;
    font-size: 14px;
    font-weight: 600;
  }
  .error,
  form .button {
    background: var(--danger-tint);
    color: var(--danger);
  }
  form .button {
    cursor: pointer;
  }
</style>`;

/** A submission that was refused. The password is never sent back. */
interface FailedSubmission {
  identifier: string;
  errorMessage: string;
}

export function createDeletionFormPage(supportEmail: string, failure?: FailedSubmission): HtmlPage {
  const effects = Object.values(DELETION_EFFECTS).map(
    ({ title, description }) =>
      html`<div>
        <dt>${title}</dt>
        <dd>${description}</dd>
      </div>`
  );
  return {
    title: 'Delete my data',
    head: STYLES,
    body: html`
      <h1>Delete my data</h1>
      <p class="muted">Close your Zaure account here. You do not need the app.</p>
      <dl>${effects}</dl>
      <form id="request" method="post" action="#request">
        ${failure && html`<p class="error" role="alert">${failure.errorMessage}</p>`}
        <label>
          Email or phone number
          <input
            name="identifier"
            value="${failure?.identifier}"
            autocomplete="username"
            autocapitalize="none"
            required />
        </label>
        <label>
          Password
          <input name="password" type="password" autocomplete="current-password" required />
        </label>
        <button class="button">Delete my data</button>
      </form>
      <p class="muted">
        Forgot your password? Write to <a href="mailto:${supportEmail}">${supportEmail}</a>.
      </p>
    `,
  };
}

export function createDeletionConfirmationPage({ deletionRequestedAt }: DeletionRequest): HtmlPage {
  return {
    title: 'Request logged',
    head: STYLES,
    body: html`
      <h1>Your request is logged</h1>
      <p class="muted">Your listings and rental requests are now hidden.</p>
      <dl>
        <div>
          <dt>Requested</dt>
          <dd>${formatRequestTime(deletionRequestedAt)}, Lagos time</dd>
        </div>
        <div>
          <dt>Erased by</dt>
          <dd>${formatErasureDate(deletionRequestedAt)}</dd>
        </div>
      </dl>
      <p>
        Changed your mind? Until your data is erased, you can sign in to the app, open Delete my
        data in Profile and withdraw the request.
      </p>
      <a class="button" href="zaure://delete-my-data">Open Zaure</a>
    `,
  };
}
