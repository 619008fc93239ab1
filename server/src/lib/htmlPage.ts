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
  header,
  .button {
    padding: 16px 24px;
    background: var(--gradient);
    color: #0f172a;
    font: inherit;
    font-weight: 800;
    text-align: center;
  }
  header {
    font-size: 22px;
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
    border: 0;
    border-radius: 28px;
    text-decoration: none;
  }
</style>`;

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
        <header>Zaure</header>
        <main>${body}</main>
      </body>
    </html>`;
  response.type('html').send(page.markup);
}
