import { Share } from 'react-native';

export interface LinkSharing {
  label: string;
  /** What to say afterwards, where the system shows nothing itself. */
  done?: string;
  share(link: string): Promise<unknown>;
}

export const linkSharing: LinkSharing | null = {
  label: 'Share the link',
  share: (link) => Share.share({ message: link }),
};
