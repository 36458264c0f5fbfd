import { languageHabits, t } from '@/lib/domain/language';
import { html, type Markup } from '@/lib/domain/markup';
import { formatBriefDuration, formatTime, formatZone, NEUTRAL_CONVENTIONS } from '@/lib/domain/time/format';
import { type Instant, MINUTE } from '@/lib/domain/time/units';
import type { Zone } from '@/lib/domain/time/zones';
import type { wornNoun } from '@/lib/domain/treatment/wording';
import { notMedicalAdvice } from '@/lib/domain/wording';

export interface Letter {
  subject: string;
  paragraphs: string[];
  /** Every mail but a code has these. */
  links?: { app: string; unsubscribe: string };
  /** The same on every attempt, so that a mailbox can drop a repeat. */
  id?: string;
}

export function codeLetter(code: string, life: number): Letter {
  return {
    subject: t('Your Aligner Tracker code is {code}', { code }),
    paragraphs: [
      t('Enter {code} in Aligner Tracker. It works once, for the next {minutes} minutes.', {
        code,
        minutes: life / MINUTE,
      }),
      t('If you did not ask for it, you can ignore this email.'),
    ],
  };
}

type Worn = ReturnType<typeof wornNoun>;

/** The server cannot see an In that was made offline, so this says only what it has heard. */
function whatWasHeard(worn: Worn, outAt: Instant | null, zone: Zone, now: Instant): string {
  if (outAt === null || outAt > now)
    return t(
      '{worn, select, retainers {Your time limit for this break has passed, and we have not heard that your retainers are back in.} other {Your time limit for this break has passed, and we have not heard that your aligners are back in.}}',
      { worn },
    );
  return t(
    '{worn, select, retainers {Your last Out was at {time} ({place} time), {duration} ago, and we have not heard that your retainers are back in.} other {Your last Out was at {time} ({place} time), {duration} ago, and we have not heard that your aligners are back in.}}',
    {
      worn,
      time: formatTime(outAt, zone, NEUTRAL_CONVENTIONS),
      place: formatZone(zone),
      duration: formatBriefDuration(now - outAt),
    },
  );
}

export function overrunLetter(worn: Worn, outAt: Instant | null, zone: Zone, now: Instant): Letter {
  return {
    subject: t('{worn, select, retainers {Are your retainers back in?} other {Are your aligners back in?}}', { worn }),
    paragraphs: [
      whatWasHeard(worn, outAt, zone, now),
      t('If they are, open the app to record it. If you tapped In while offline, there is nothing to do.'),
    ],
  };
}

export function letterText({ paragraphs, links }: Letter): string {
  const closing = links
    ? [
        t('Open Aligner Tracker: {link}', { link: links.app }),
        notMedicalAdvice(),
        t('Stop these emails: {link}', { link: links.unsubscribe }),
      ]
    : [];
  return `${[...paragraphs, ...closing].join('\n\n')}\n`;
}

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

export function letterHtml({ subject, paragraphs, links }: Letter): string {
  const closing =
    links &&
    html`<p><a href="${links.app}" style="${BUTTON_STYLE}">${t('Open Aligner Tracker')}</a></p>
      <p style="color:#5E6858;font-size:13px">
        ${notMedicalAdvice()} <a href="${links.unsubscribe}" style="color:#5E6858">${t('Stop these emails')}</a>
      </p>`;
  return htmlPage(subject, html`${paragraphs.map((paragraph) => html`<p>${paragraph}</p>`)}${closing ?? null}`);
}
