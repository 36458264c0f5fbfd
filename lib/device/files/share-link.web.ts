import type { LinkSharing } from './share-link';

/** A browser withholds the clipboard from a page that came over plain HTTP. */
export const linkSharing: LinkSharing | null = window.isSecureContext
  ? { label: 'Copy the link', done: 'Link copied', share: (link) => navigator.clipboard.writeText(link) }
  : null;
