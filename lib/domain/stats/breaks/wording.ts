import { formatNumber, type Phrase, sentences, t } from '../../language';
import type { LimitOfBreak } from '../../wear/days/breaks';
import type { Weekday } from '../../time/dates';
import { type Conventions, formatBriefDuration, formatWeekday } from '../../time/format';
import { MINUTE } from '../../time/units';
import {
  FEWEST_DAYS,
  leadingPart,
  outByPart,
  outByWeekday,
  type PartOfDay,
  PARTS_OF_DAY,
  weekdaysThatStandOut,
} from './patterns';
import { type BreakHabits, countEstimated, countOverLimit } from './breaks';
import { meanOf } from '../numbers';
import { NO_FIGURE } from '../wording';

interface OutEntry {
  label: string;
  ms: number;
  value: string;
  spoken: string;
  /** The finding is about this entry. */
  standsOut: boolean;
}

export interface OutChart {
  /** What the entries show, or that they show nothing clear. */
  finding: string;
  entries: OutEntry[];
}

const PART_NAMES: Record<PartOfDay['key'], Phrase> = {
  morning: () => t('Morning', { context: 'time of day' }),
  midday: () => t('Midday', { context: 'time of day' }),
  afternoon: () => t('Afternoon', { context: 'time of day' }),
  evening: () => t('Evening', { context: 'time of day' }),
  night: () => t('Night', { context: 'time of day' }),
};

/** The cases of a message that names a weekday. No formatter gives "on Mondays", whose form differs by day in some languages. */
const WEEKDAY_KEYS = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'];

export function breaksPerDay({ breaks: { length: count }, days }: BreakHabits): string {
  if (days.length === 0) return NO_FIGURE;
  const tenths = Math.round((count * 10) / days.length);
  return tenths === 0 && count > 0 ? `<${formatNumber(0.1)}` : formatNumber(tenths / 10);
}

export function limitLine({ breaks }: BreakHabits, limitOf: LimitOfBreak): string {
  const limits = [...new Set(breaks.map(limitOf))];
  return limits.length === 1
    ? t('The limit was {limit}', { limit: formatBriefDuration(limits[0] * MINUTE) })
    : t('Each is held to the limit that it had');
}

/** What the figures rest on, or why there are none. */
export function habitsBasis(habits: BreakHabits, limitOf: LimitOfBreak): string {
  const { breaks, days, unloggedGaps } = habits;
  if (days.length === 0) return t('Your breaks show here after your first full day of taps.');
  const over = countOverLimit(habits, limitOf);
  const basis =
    breaks.length === 0
      ? t('You logged no break in {days, plural, one {# day} other {# days}}.', { days: days.length })
      : t(
          'You took {breaks, plural, one {# break} other {# breaks}} in {days, plural, one {# day} other {# days}}, and {over, plural, =0 {never went over your limit} one {went over your limit # time} other {went over your limit # times}}.',
          { breaks: breaks.length, days: days.length, over },
        );
  const estimated = countEstimated(breaks);
  return sentences(
    basis,
    estimated > 0 &&
      t('{breaks, plural, one {One break has estimated times.} other {# breaks have estimated times.}}', {
        breaks: estimated,
      }),
    unloggedGaps > 0 &&
      t('{gaps, plural, one {One gap of a day or more is left out.} other {# gaps of a day or more are left out.}}', {
        gaps: unloggedGaps,
      }),
  );
}

function averageOut(sample: number[]): string {
  const ms = meanOf(sample);
  return ms > 0 && ms < MINUTE ? t('under 1 m', { context: 'less than a minute' }) : formatBriefDuration(ms);
}

function entryOf(label: string, spoken: string, sample: number[], standsOut: boolean): OutEntry {
  if (sample.length === 0) return { label, ms: 0, value: NO_FIGURE, spoken, standsOut };
  const ms = meanOf(sample);
  return { label, ms, value: formatBriefDuration(ms), spoken, standsOut };
}

function spokenPart(part: PartOfDay['key'], sample: number[]): string {
  if (sample.length === 0)
    return t(
      'Nothing logged {part, select, morning {in the morning} midday {around midday} afternoon {in the afternoon} evening {in the evening} other {at night}}',
      { part },
    );
  return t(
    'Out for {duration} {part, select, morning {in the morning} midday {around midday} afternoon {in the afternoon} evening {in the evening} other {at night}}, on average',
    { part, duration: averageOut(sample) },
  );
}

function spokenWeekday(day: Weekday, sample: number[]): string {
  const weekday = WEEKDAY_KEYS[day];
  if (sample.length === 0)
    return t(
      'Nothing logged {weekday, select, monday {on Mondays} tuesday {on Tuesdays} wednesday {on Wednesdays} thursday {on Thursdays} friday {on Fridays} saturday {on Saturdays} other {on Sundays}}',
      { weekday },
    );
  return t(
    'Out for {duration} {weekday, select, monday {on Mondays} tuesday {on Tuesdays} wednesday {on Wednesdays} thursday {on Thursdays} friday {on Fridays} saturday {on Saturdays} other {on Sundays}}, on average',
    { weekday, duration: averageOut(sample) },
  );
}

export function outByPartChart(habits: BreakHabits): OutChart {
  const samples = outByPart(habits);
  const entries = (peak?: number): OutEntry[] =>
    PARTS_OF_DAY.map(({ key }, index) =>
      entryOf(PART_NAMES[key](), spokenPart(key, samples[index]), samples[index], index === peak),
    );
  if (habits.days.length < FEWEST_DAYS)
    return { finding: t('Too few days to compare times of day.'), entries: entries() };
  const { first, second, lead } = leadingPart(samples);
  const part = PARTS_OF_DAY[first].key;
  const findings = {
    habit: () =>
      t(
        'You are out the most {part, select, morning {in the morning} midday {around midday} afternoon {in the afternoon} evening {in the evening} other {at night}}, for {duration} a day.',
        { part, duration: averageOut(samples[first]) },
      ),
    'one-day': () =>
      t(
        'You were out the most {part, select, morning {in the morning} midday {around midday} afternoon {in the afternoon} evening {in the evening} other {at night}}, but only because of one day.',
        { part },
      ),
    level: () =>
      t(
        'You are out about as long {part, select, morning {in the morning} midday {around midday} afternoon {in the afternoon} evening {in the evening} other {at night}} as {second, select, morning {in the morning} midday {around midday} afternoon {in the afternoon} evening {in the evening} other {at night}}.',
        { part, second: PARTS_OF_DAY[second].key },
      ),
  };
  return { finding: findings[lead](), entries: entries(lead === 'level' ? undefined : first) };
}

export function outByWeekdayChart(habits: BreakHabits, conventions: Conventions): OutChart {
  const samples = outByWeekday(habits);
  const peaks = weekdaysThatStandOut(samples);
  const entries = samples
    .map((_, index) => (conventions.firstWeekday + index) % 7)
    .map((day) =>
      entryOf(formatWeekday(day, 'weekday'), spokenWeekday(day, samples[day]), samples[day], peaks.includes(day)),
    );
  if (peaks.length === 0) {
    const isEarly = samples.some(({ length }) => length < FEWEST_DAYS);
    return {
      finding: isEarly ? t('Too few days to compare weekdays.') : t('No weekday stands out week after week.'),
      entries,
    };
  }
  const [high, rest] = [true, false].map((isPeak) =>
    averageOut(samples.filter((_, weekday) => peaks.includes(weekday) === isPeak).flat()),
  );
  const finding =
    peaks.length === 1
      ? t(
          'You are out the most {weekday, select, monday {on Mondays} tuesday {on Tuesdays} wednesday {on Wednesdays} thursday {on Thursdays} friday {on Fridays} saturday {on Saturdays} other {on Sundays}}: {high}, against {rest} on other days.',
          { weekday: WEEKDAY_KEYS[peaks[0]], high, rest },
        )
      : t('You are out the most at weekends: {high}, against {rest} on other days.', { high, rest });
  return { finding, entries };
}
