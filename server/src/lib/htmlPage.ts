import escapeHtml from 'escape-html';
import type { Response } from 'express';

/** Markup in which all text is already escaped. Only the `html` tag creates it. */
interface Html {
  markup: string;
}

type HtmlValue = string | Html | Html[] | null | undefined;

export interface HtmlPage {
  title: string;
  /** Further elements for the document head. */
  head?: Html;
  body: Html;
}

function toMarkup(value: HtmlValue): string {
  if (typeof value === 'string') return escapeHtml(value);
  if (Array.isArray(value)) return value.map(toMarkup).join('');
  return value?.markup ?? '';
}

/** A template tag that escapes every interpolated string, so that users' text stays text. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: String.raw({ raw: strings }, ...values.map(toMarkup)) };
}

const STYLES = html`<style>
  :root {
    color-scheme: light dark;
    --background: #ffffff;
    --text: #0f172a;
    --muted: #5b6676;
    --brand: #066fae;
    --gradient: linear-gradient(90deg, #10a0f7, #01e8ad);
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --background: #0f172a;
      --text: #f1f5f9;
      --muted: #a9b6c8;
      --brand: #40b9f9;
    }
  }
  * {
    box-sizing: border-box;
    margin: 0;
  }
  body {
    background: var(--background);
    color: var(--text);
    font:
      16px/1.45 ui-rounded,
      system-ui,
      sans-serif;
    overflow-wrap: anywhere;
  }
  header {
    display: flex;
    align-items: center;
    gap: 8px;
    max-width: 520px;
    margin: auto;
    padding: 20px 24px 0;
    font-size: 24px;
    font-weight: 800;
  }
  main {
    display: grid;
    gap: 12px;
    max-width: 520px;
    margin: auto;
    padding: 24px;
  }
  h1 {
    font-size: 24px;
    line-height: 1.25;
  }
  a,
  strong {
    color: var(--brand);
  }
  img {
    width: 100%;
    aspect-ratio: 3 / 2;
    border-radius: 24px;
    object-fit: cover;
  }
  .muted {
    color: var(--muted);
  }
  .multiline {
    white-space: pre-line;
  }
  .button {
    margin: 8px 0;
    padding: 16px 24px;
    border: 0;
    border-radius: 28px;
    background: var(--gradient);
    color: #0f172a;
    font: inherit;
    font-weight: 800;
    text-align: center;
    text-decoration: none;
  }
</style>`;

// A copy of mobile/assets/logo-mark.svg, which is not deployed with the server.
const LOGO_MARK = html`<svg width="36" height="36" aria-hidden="true" viewBox="0 0 64 64">
  <defs>
    <linearGradient id="brand" x1="0" y1="1" x2="1" y2="0">
      <stop stop-color="#10A0F7" />
      <stop offset="1" stop-color="#01E8AD" />
    </linearGradient>
  </defs>
  <path
    fill="url(#brand)"
    d="M27.2 5.7a7.5 7.5 0 0 1 9.6 0l18.5 15.4A7.5 7.5 0 0 1 58 26.9V53a7 7 0 0 1-7 7h-8V39a11 11 0 0 0-22 0v21h-8a7 7 0 0 1-7-7V26.9a7.5 7.5 0 0 1 2.7-5.8z" />
  <circle cx="37" cy="47" r="2.2" fill="#10A0F7" />
</svg>`;

export function sendHtmlPage(response: Response, { title, head, body }: HtmlPage): void {
  const page = html`<!doctype html>
    <html lang="en-NG">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Zaure</title>
        ${head} ${STYLES}
      </head>
      <body>
        <header>${LOGO_MARK}zaure</header>
        <main>${body}</main>
      </body>
    </html>`;
  response.type('html').send(page.markup);
}
