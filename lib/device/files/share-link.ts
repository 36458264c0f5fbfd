import { Share } from 'react-native';

import { type Phrase, t } from '@/lib/domain/language';

export interface LinkSharing {
  label: Phrase;
  /** What to say afterwards, where the system shows nothing itself. */
  done?: Phrase;
  share(link: string): Promise<unknown>;
}

export const linkSharing: LinkSharing | null = {
  label: () => t('Share the link'),
  share: (link) => Share.share({ message: link }),
};
