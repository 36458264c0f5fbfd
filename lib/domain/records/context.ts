import type { Instant } from '../time/units';
import type { Zone } from '../time/zones';
import type { Change } from './entities';
import type { Records } from './table';

/** When, where and on which device something is being done. */
export interface Occasion {
  now: Instant;
  deviceZone: Zone;
  deviceId: string;
  /** How far the server's clock is ahead of this device's, if it has ever synced. */
  clockOffset?: number;
  newId(): string;
}

/** Turns what the wearer did into changed records. It may run again if another tab wrote first, so it has no effects. */
export type Edit = (records: Records, occasion: Occasion) => Change[];

/** An edit that the rules do not allow. The message is for the wearer. */
export class Refusal extends Error {}
