import { formatNaira } from '@zaure/domain/money';
import { readFileSync } from 'node:fs';
import type { FakePaymentRow } from './providerDatabase';
import { TEST_CARDS } from './testCards';

const STYLESHEET = readFileSync(new URL('cardPage.css', import.meta.url), 'utf8');

const RESULTS = {
  succeeded: {
    tone: 'success',
    iconPath: 'M4 13l5 5L20 7',
    title: 'Card charged',
    text: 'Taking you back to Zaure.',
  },
  failed: {
    tone: 'danger',
    iconPath: 'M6 6l12 12M18 6L6 18',
    title: 'Card refused',
    text: 'You were not charged. Go back to Zaure to try again.',
  },
  timeout: {
    tone: 'warning',
    iconPath: 'M12 7v5l3 2M12 2a10 10 0 100 20 10 10 0 000-20',
    title: 'The bank is slow to answer',
    text: 'Do not pay again. Zaure will tell you the result.',
  },
};

const FORM_SCRIPT = `
  const { cardNumber, expiry, cvv } = document.forms[0];

  function groupDigitsOnInput(input, groupPattern, separator) {
    input.addEventListener('input', () => {
      input.value = input.value.replace(/\\D/g, '').match(groupPattern)?.join(separator) ?? '';
    });
  }
  groupDigitsOnInput(cardNumber, /.{1,4}/g, ' ');
  groupDigitsOnInput(expiry, /.{1,2}/g, '/');

  for (const button of document.querySelectorAll('.test-card')) {
    button.addEventListener('click', () => {
      cardNumber.value = button.value;
      expiry.value = '12/35';
      cvv.value = '408';
    });
  }
`;

function renderForm(amountText: string, errorMessage: string | undefined): string {
  const testCardButtons = TEST_CARDS.map(
    ({ number, label }) =>
      `<button class="test-card" value="${number}"><b>${label}</b>${number}</button>`
  );
  return `
    <form method="post">
      <label class="full-width">Card number
        <input name="cardNumber" inputmode="numeric" placeholder="0000 0000 0000 0000" maxlength="19" autocomplete="off" required>
      </label>
      <label>Expiry
        <input name="expiry" inputmode="numeric" placeholder="MM/YY" pattern="(0[1-9]|1[0-2])/[0-9]{2}" maxlength="5" autocomplete="off" required>
      </label>
      <label>CVV
        <input name="cvv" inputmode="numeric" placeholder="123" pattern="[0-9]{3}" maxlength="3" autocomplete="off" required>
      </label>
      ${errorMessage ? `<p class="full-width alert danger" role="alert">${errorMessage}</p>` : ''}
      <button class="full-width submit">Pay ${amountText}</button>
    </form>
    <p>No real money moves. Tap a test card to fill the form.</p>
    ${testCardButtons.join('')}
    <script>${FORM_SCRIPT}</script>`;
}

function renderResult(outcome: keyof typeof RESULTS): string {
  const { tone, iconPath, title, text } = RESULTS[outcome];
  return `
    <div class="result" role="status">
      <svg class="${tone}" viewBox="0 0 24 24" aria-hidden="true"><path d="${iconPath}"/></svg>
      <h2>${title}</h2>
      <p>${text}</p>
    </div>`;
}

/** No request data is interpolated, so nothing needs escaping. */
export function renderCardPage(payment: FakePaymentRow, errorMessage?: string): string {
  const { amountKobo, outcome } = payment;
  const amountText = formatNaira(amountKobo);
  return `<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <title>Pay by card</title>
        <style>${STYLESHEET}</style>
      </head>
      <body>
        <header>
          <div><p>To Zaure</p><h1>${amountText}</h1></div>
          <span class="badge warning">Test mode</span>
        </header>
        <main>${outcome === 'pending' ? renderForm(amountText, errorMessage) : renderResult(outcome)}</main>
      </body>
    </html>`;
}
