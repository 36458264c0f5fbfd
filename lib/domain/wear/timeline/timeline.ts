/**
 * The one function that says, for any time, whether the aligners were in or out, and on what grounds.
 *
 * It starts from the taps (`facts.ts`). They settle most of the time, and leave the rest `running`. Every other kind
 * of evidence is then laid beneath, strongest first, and each fills only what is still open. So no writer has to look
 * out for another: an import can never cover a tapped break, whichever of the two arrives first, and removing the
 * import leaves the taps as they were.
 */
import { type Note, notesWithin } from '../../records/history/history';
import { OLD_IMPORTS_ID } from '../../records/history/old-formats';
import { isOutMarker } from '../../records/history/sessions';
import { rememberLast } from '../../remember-last';
import { firstIndexWhere } from '../../search';
import { lengthOf, meeting, overlapOf, type Span } from '../../time/spans';
import { DAY, fromIso, HOUR, type Instant } from '../../time/units';
import type { Zone } from '../../time/zones';
import { treatmentOn } from '../../treatment/day';
import { edgesOf } from '../days/edges';
import { beginsANight, type Evidence, factsBetween, type Grounds, isAbout, type Stretch } from './facts';
import { type Part, partsOf } from './notes';
import { likelyWaking } from './usual';

/** An imported total goes by its whole day, so the evidence is read a little beyond the span that is asked for. */
const MARGIN = 2 * DAY;
/** A night's total does not say when they were worn, so it is put around 03:00, which is 15 hours after its noon. */
const MIDDLE_OF_NIGHT = 15 * HOUR;

/** A kind from a later release has no rank, and is left out. */
const RANKS: Record<string, number | undefined> = { typed: 1, imported: 2, answered: 3, confirmed: 3, assumed: 4 };

/** A `running` stretch, and the pieces that weaker evidence has cut it into so far. */
interface Opening extends Span {
  stretch: Stretch;
  pieces: Stretch[];
}

/** Gives a side to whatever of the part's time is still open. */
function fill({ stretch, pieces }: Opening, part: Part, grounds: Grounds, zone: Zone): void {
  if (part.from >= part.to) return;
  for (let index = firstIndexWhere(pieces, ({ to }) => to > part.from); pieces[index]?.from < part.to; index += 1) {
    const open = pieces[index];
    if (open.grounds !== 'running') continue;
    const { from, to } = overlapOf(open, part);
    const cut: Stretch[] = [{ side: part.side, from, to, zone, grounds, session: null, partOf: stretch }];
    if (open.from < from) cut.unshift({ ...open, to: from, partOf: stretch });
    if (to < open.to) cut.push({ ...open, from: to, partOf: stretch });
    pieces.splice(index, 1, ...cut);
    index += cut.length - 1;
  }
}

/**
 * An answer is about the one stretch that the wearer was shown. A tablet that has not synced for a month shows that
 * month as one long In. Its "usual days" say nothing about the breaks that turn out to have been tapped within it.
 */
function speaksFor(note: Note, stretch: Stretch): boolean {
  const { kind, parts } = note.data;
  if (kind === 'assumed') return isAbout(note, stretch);
  if (kind !== 'answered' && kind !== 'confirmed') return true;
  if (note.from < stretch.from && stretch.to < note.to) return false;
  return kind === 'answered' || parts[0]?.[0] === stretch.side;
}

/**
 * A day's total fills the open part of that day, less the wear that stronger evidence already gives it, and the rest
 * of that part is out. With 22 h 30 m imported and 8 h 30 m tapped since 15:00, that is 14 h of the 15 before.
 */
function fillTotal(facts: Stretch[], openings: Opening[], day: Span, totalMs: number, zone: Zone, byNight: boolean) {
  const open = meeting(openings, day);
  if (open.length === 0) return;
  const settled = meeting(facts, day).filter(({ grounds }) => grounds !== 'running');
  const pieces = [...settled, ...open.flatMap((opening) => meeting(opening.pieces, day))];
  const onDay = (passes: (piece: Stretch) => boolean): Span[] =>
    pieces.filter(passes).map((piece) => overlapOf(piece, day));
  const free = onDay(({ grounds }) => grounds === 'running');
  const wornMs = lengthOf(onDay(({ grounds, side }) => grounds !== 'running' && side === 'in'));

  let wearLeft = Math.max(0, totalMs - wornMs);
  let outFirst = byNight ? Math.max(0, Math.min(MIDDLE_OF_NIGHT - wearLeft / 2, lengthOf(free) - wearLeft)) : 0;
  for (const span of free) {
    const from = Math.min(span.to, span.from + Math.round(outFirst));
    const to = Math.min(span.to, from + wearLeft);
    outFirst -= from - span.from;
    wearLeft -= to - from;
    const [opening] = meeting(open, span);
    fill(opening, { side: 'in', from, to }, 'imported-total', zone);
    fill(opening, { side: 'out', ...span }, 'imported-total', zone);
  }
}

function fillFromNote({ treatment }: Evidence, facts: Stretch[], openings: Opening[], note: Note): void {
  const { kind, zone, totals } = note.data;
  const open = meeting(openings, note).filter(({ stretch }) => speaksFor(note, stretch));
  if (open.length === 0) return;
  for (const part of partsOf(note))
    for (const opening of meeting(open, part)) fill(opening, part, kind as Grounds, zone);
  for (const [date, totalMs] of totals ?? []) {
    const { from, to } = edgesOf(treatment, date, zone);
    const day = { from, to: Math.min(to, note.to) };
    fillTotal(facts, open, day, totalMs, zone, treatmentOn(treatment, date).byNight);
  }
}

/** One tap a night is enough: night retainers that are left In are taken to have come out at the usual time. */
function fillNight(evidence: Evidence, opening: Opening): void {
  const { side, from, to, zone } = opening.stretch;
  if (side !== 'in' || !beginsANight(evidence, from, zone)) return;
  const waking = likelyWaking(evidence, from, zone);
  if (waking > evidence.now) return;
  fill(opening, { side: 'in', from, to: waking }, 'assumed', zone);
  fill(opening, { side: 'out', from: waking, to }, 'assumed', zone);
}

/**
 * An import never lowers an average by what it lacks. From its first day until the wearer's own taps begin, time that
 * nothing accounts for is unknown, and not time out. So is a gap of a day or more in the taps, within the import.
 * A session that is typed among the imported days fills one of them in, and is not where the taps begin.
 */
function fillUnknown({ history, now }: Evidence, opening: Opening): void {
  const { side, from, to } = opening.stretch;
  if (side === 'in' || Math.min(to, now) - from < DAY) return;
  for (const { data } of history.imports) {
    const end = fromIso(data.toUtc);
    const firstOwn = history.sessions.find(
      (session) => !isOutMarker(session) && (session.data.source !== 'manual' || session.to > end),
    );
    const reach = { from: fromIso(data.fromUtc), to: Math.max(end, firstOwn?.from ?? Infinity) };
    fill(opening, { side: 'unknown', ...reach }, 'imported', data.zone);
  }
}

/** An import can be removed on a device that has yet to pull all of its notes, and those must go with it. */
function counts({ data: { kind, importId } }: Note, { history }: Evidence): boolean {
  if (!importId || importId === OLD_IMPORTS_ID) return RANKS[kind] !== undefined;
  return history.imports.some(({ id }) => id === importId);
}

function strongestFirst(a: Note, b: Note): number {
  const [madeA, madeB] = [a.data.madeUtc, b.data.madeUtc];
  const byRank = RANKS[a.data.kind]! - RANKS[b.data.kind]!;
  return byRank || Number(madeA < madeB) - Number(madeA > madeB) || a.from - b.from || (a.id < b.id ? -1 : 1);
}

function layOut(evidence: Evidence, { from, to }: Span): Stretch[] {
  const facts = factsBetween(evidence, from - MARGIN, to + MARGIN);
  const openings = facts
    .filter(({ grounds }) => grounds === 'running')
    .map((stretch): Opening => ({ from: stretch.from, to: stretch.to, stretch, pieces: [stretch] }));
  if (openings.length === 0) return meeting(facts, { from, to });

  const notes = notesWithin(evidence.history, from - MARGIN, to + MARGIN).filter((note) => counts(note, evidence));
  for (const note of notes.sort(strongestFirst)) fillFromNote(evidence, facts, openings, note);
  for (const opening of meeting(openings, { from, to })) {
    fillNight(evidence, opening);
    fillUnknown(evidence, opening);
  }
  let next = 0;
  return meeting(
    facts.flatMap((fact) => (fact.grounds === 'running' ? openings[next++].pieces : fact)),
    { from, to },
  );
}

/** A screen's totals, spells, breaks and questions all ask about much the same time, so it is laid out once for them. */
const remembered = rememberLast<(Span & { stretches: Stretch[] })[]>();

/**
 * The stretches that share time with a span, in order and with no gaps. The first and last reach beyond it, and what
 * they say of time more than two days outside it cannot be relied on.
 */
export function timelineBetween(evidence: Evidence, from: Instant, to: Instant): Stretch[] {
  const { history, treatment, now, deviceZone } = evidence;
  if (from < history.loadedFrom) throw new Error('That part of the history has not been read yet.');
  const laidOut = remembered([history, treatment, now, deviceZone], () => []);
  let known = laidOut.find((span) => span.from <= from && to <= span.to);
  if (!known) {
    const span = { from: from - MARGIN, to: to + MARGIN };
    laidOut.push((known = { ...span, stretches: layOut(evidence, span) }));
  }
  return meeting(known.stretches, { from, to });
}
