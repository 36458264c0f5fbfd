import { t } from '@/lib/domain/language';

import type { LinkSharing } from './share-link';

/** A browser withholds the clipboard from a page that came over plain HTTP. */
export const linkSharing: LinkSharing | null = window.isSecureContext
  ? {
      label: () => t('Copy the link'),
      done: () => t('Link copied'),
      share: (link) => navigator.clipboard.writeText(link),
    }
  : null;
