import { languageHabits } from '@/lib/domain/language';
import { html, type Markup } from '@/lib/domain/markup';

export const BUTTON_STYLE =
  'display:inline-block;padding:14px 22px;border:0;border-radius:14px;background:#2C362A;color:#EFE8D9;' +
  'font:inherit;font-weight:600;text-decoration:none;cursor:pointer';

/** The frame of every mail and of the unsubscribe page. Styles are inline, as mail programs drop style sheets. */
export function htmlPage(heading: string, content: Markup): string {
  return html`<!doctype html>
    <html lang="${languageHabits().tag}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${heading}</title>
      </head>
      <body
        style="margin:0;padding:24px 16px;background:#EFE8D9;color:#2C362A;font:16px/1.5 system-ui,Arial,sans-serif"
      >
        <div role="main" style="max-width:480px;margin:0 auto;padding:24px;border-radius:20px;background:#FFFCF4">
          <p style="margin:0;color:#5E6858;font-size:12px;letter-spacing:2px">ALIGNER TRACKER</p>
          <h1 style="margin:4px 0 16px;font:italic 28px/1.2 Georgia,serif;font-synthesis:none">${heading}</h1>
          ${content}
        </div>
      </body>
    </html> `.source;
}
