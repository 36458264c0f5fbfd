// The timeline as a wearer sees it: a spell of wear, or of time out, whatever mix of evidence lies behind it.
import type { Session } from '../../records/history/sessions';
import { meeting, type Span } from '../../time/spans';
import { DAY, type Instant } from '../../time/units';
import type { Zone } from '../../time/zones';
import { type Evidence, type Grounds, isEstimate, type Stretch } from './facts';
import { timelineBetween } from './timeline';

/** Far enough to see the whole of any spell that is not left running. */
const AROUND = 2 * DAY;

/** `to` is Infinity while it is under way. */
export interface Spell extends Span {
  /** Its session's id. A spell that is no stored session goes by its start. */
  id: string;
  side: Stretch['side'];
  zone: Zone;
  /** If any of it is an estimate, that estimate's. */
  grounds: Grounds;
  /** The stored session, if the spell is the whole of one. */
  session: Session | null;
  /** False for an edge that nobody tapped or typed. */
  startIsKnown: boolean;
  endIsKnown: boolean;
}

function edgeIsKnown(stretch: Stretch, edge: 'from' | 'to'): boolean {
  return !stretch.partOf || stretch.grounds === 'typed' || stretch.partOf[edge] === stretch[edge];
}

function spellOf(stretches: Stretch[]): Spell {
  const first = stretches[0];
  const last = stretches[stretches.length - 1];
  const whole = first.partOf ?? first;
  const isWhole = first.side === whole.side && first.from === whole.from && last.to === whole.to;
  const session = isWhole && first.side === 'in' ? whole.session : null;
  return {
    id: session?.id ?? String(first.from),
    side: first.side,
    from: first.from,
    to: last.to,
    zone: first.zone,
    grounds: (stretches.find(({ grounds }) => isEstimate(grounds)) ?? last).grounds,
    session,
    startIsKnown: edgeIsKnown(first, 'from'),
    endIsKnown: edgeIsKnown(last, 'to'),
  };
}

/** The spells that share time with a span, and a few on each side, in order. A tap always begins a new one. */
export function spellsAround(evidence: Evidence, from: Instant, to: Instant): Spell[] {
  const earliest = Math.min(from, Math.max(from - AROUND, evidence.history.loadedFrom));
  const groups: Stretch[][] = [];
  let last: Stretch | undefined;
  for (const stretch of timelineBetween(evidence, earliest, to + AROUND)) {
    if (stretch.partOf && stretch.partOf === last?.partOf && stretch.side === last.side) groups.at(-1)!.push(stretch);
    else groups.push([stretch]);
    last = stretch;
  }
  return groups.map(spellOf);
}

/** The spells of wear that share time with a span. */
export function wearWithin(evidence: Evidence, span: Span): Spell[] {
  return meeting(spellsAround(evidence, span.from, span.to), span).filter(({ side }) => side === 'in');
}
