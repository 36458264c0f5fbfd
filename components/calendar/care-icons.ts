import type { IconName } from '@/components/ui/Icon';
import type { CareType } from '@/lib/domain/records/care';

export const CHANGE_ICON: IconName = 'autorenew';

export const TIME_OFF_ICONS = { pause: 'pause', untracked: 'block' } satisfies Record<string, IconName>;

export const CARE_ICONS: Record<CareType, IconName> = {
  elastics: 'all-inclusive',
  toothbrush: 'brush',
  cleaning: 'auto-awesome',
  checkup: 'medical-services',
  other: 'sticky-note-2',
};
