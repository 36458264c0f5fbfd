import type { Edit } from '@/lib/domain/records/records';
import type { Instant } from '@/lib/domain/time/units';
import { tapSide } from '@/lib/domain/wear/taps/taps';

export const tapIn = (earlier?: Instant): Edit => tapSide('in', earlier);
export const tapOut = (earlier?: Instant): Edit => tapSide('out', earlier);
