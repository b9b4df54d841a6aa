import { APP_NAME } from '@goodround/contract';
import escapeHtml from 'escape-html';

export class Markup {
  constructor(readonly text: string) {}
}

type Part = string | number | Markup | Part[];

function render(part: Part): string {
  if (Array.isArray(part)) return part.map(render).join('');
  return part instanceof Markup ? part.text : escapeHtml(String(part));
}

/** A template in which every value stays text, unless it is itself the result of one. */
export function html(literals: TemplateStringsArray, ...parts: Part[]): Markup {
  return new Markup(String.raw({ raw: literals }, ...parts.map(render)));
}

const STYLE = new Markup(`
  body { font: 16px/1.5 system-ui, sans-serif; color: #111827; max-width: 32rem; margin: 0 auto; padding: 24px 20px; overflow-wrap: anywhere }
  h1 { font-size: 24px; line-height: 1.25 } h2 { font-size: 16px; margin: 0 } small { color: #4b5563 } a { color: #2563eb }
  article { background: #f9fafb; border-radius: 12px; padding: 16px; margin: 12px 0 }
  button, .button { display: block; box-sizing: border-box; width: 100%; margin: 12px 0; padding: 12px; border: 0; border-radius: 12px;
    font: inherit; font-weight: 600; text-align: center; text-decoration: none; color: white; background: #2563eb; cursor: pointer }
  .quiet { color: #1d4ed8; background: #eff6ff }
`);

/** One of the server's few pages of its own, in the app's look. */
export function page(title: string, body: Markup, head: Markup = html``): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="data:," />
        <title>${title} · ${APP_NAME}</title>
        ${head}
        <style>
          ${STYLE}
        </style>
      </head>
      <body>
        <main>
          <h1>${title}</h1>
          ${body}
        </main>
      </body>
    </html>`.text;
}
