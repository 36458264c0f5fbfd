import type { LinkAction } from '@/lib/domain/outside/links';
import type { Instant } from '@/lib/domain/time/units';

export interface FollowedLink {
  action: LinkAction;
  at: Instant;
  /** Another site sent the wearer here, so they may not have meant it. */
  isForeign: boolean;
}

export interface TapLinks {
  /** What goes before `in`, `out` or `toggle`. */
  readonly root: string;
  /** For the life of the process. */
  listen(handler: (link: FollowedLink) => void): void;
  /** Hands over the link that opened the app's screen, if one did. */
  takeOpeningLink(): Promise<void>;
}
