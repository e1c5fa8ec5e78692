/** Markup that is safe to put into a page. Only `html` makes it. */
export class Html {
  constructor(readonly markup: string) {}
}

type Part = Html | string | number | false | null | undefined | readonly Part[];

function markupOf(part: Part): string {
  if (part instanceof Html) return part.markup;
  if (Array.isArray(part)) return part.map(markupOf).join('');
  if (part === false || part === null || part === undefined) return '';
  return String(part).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that keeps every value as text, apart from nested `html`. */
export function html(strings: TemplateStringsArray, ...parts: Part[]): Html {
  return new Html(strings.map((literal, index) => literal + markupOf(parts[index])).join(''));
}

export function printablePage(title: string, body: Html, language: string): string {
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        <style>
          @page {
            margin: 16mm;
          }
          body {
            font:
              10.5pt/1.4 system-ui,
              sans-serif;
            color: #17212b;
          }
          h1 {
            font-size: 18pt;
            margin: 0 0 4pt;
            color: #0074b0;
          }
          h2 {
            font-size: 12pt;
            margin: 16pt 0 4pt;
            break-after: avoid;
          }
          table {
            width: 100%;
            border-collapse: collapse;
          }
          tr {
            break-inside: avoid;
          }
          th,
          td {
            padding: 4pt 6pt;
            border-bottom: 0.5pt solid #bcc7d3;
            text-align: left;
          }
          .number {
            text-align: right;
            font-variant-numeric: tabular-nums;
            white-space: nowrap;
          }
          .total {
            font-weight: bold;
          }
          .muted {
            color: #51606f;
          }
          .new-page {
            break-before: page;
          }
        </style>
      </head>
      <body>
        ${body}
      </body>
    </html>`.markup;
}
