import { t } from '@/lib/domain/language';
import { html } from '@/lib/domain/markup';
import { formatBriefDuration, formatTime, formatZone, NEUTRAL_CONVENTIONS } from '@/lib/domain/time/format';
import { type Instant, MINUTE } from '@/lib/domain/time/units';
import type { Zone } from '@/lib/domain/time/zones';
import { notMedicalAdvice } from '@/lib/domain/wording';
import { BUTTON_STYLE, htmlPage } from './html';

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

/** The server cannot see an In that was made offline, so this says only what it has heard. */
export function overrunLetter(worn: string, outAt: Instant | null, zone: Zone, now: Instant): Letter {
  const since =
    outAt === null || outAt > now
      ? 'Your time limit for this break has passed'
      : `Your last Out was at ${formatTime(outAt, zone, NEUTRAL_CONVENTIONS)} (${formatZone(zone)} time), ` +
        `${formatBriefDuration(now - outAt)} ago`;
  return {
    subject: `Are your ${worn} back in?`,
    paragraphs: [
      `${since}, and we have not heard that your ${worn} are back in.`,
      'If they are, open the app to record it. If you tapped In while offline, there is nothing to do.',
    ],
  };
}

export function letterText({ paragraphs, links }: Letter): string {
  const closing = links
    ? [`Open Aligner Tracker: ${links.app}`, notMedicalAdvice(), `Stop these emails: ${links.unsubscribe}`]
    : [];
  return `${[...paragraphs, ...closing].join('\n\n')}\n`;
}

export function letterHtml({ subject, paragraphs, links }: Letter): string {
  const closing =
    links &&
    html`<p><a href="${links.app}" style="${BUTTON_STYLE}">Open Aligner Tracker</a></p>
      <p style="color:#5E6858;font-size:13px">
        ${notMedicalAdvice()} <a href="${links.unsubscribe}" style="color:#5E6858">Stop these emails</a>
      </p>`;
  return htmlPage(subject, html`${paragraphs.map((paragraph) => html`<p>${paragraph}</p>`)}${closing ?? null}`);
}
