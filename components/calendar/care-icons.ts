import type { IconName } from '@/components/ui/Icon';
import type { CareEvent } from '@/lib/domain/records/care';

export const CHANGE_ICON: IconName = 'autorenew';

export const CARE_ICONS: Record<CareEvent['type'], IconName> = {
  elastics: 'all-inclusive',
  toothbrush: 'brush',
  cleaning: 'auto-awesome',
  checkup: 'medical-services',
  other: 'sticky-note-2',
};
