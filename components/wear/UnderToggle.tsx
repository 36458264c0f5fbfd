import type { ReactNode } from 'react';

import { useAddressQuestion } from '@/components/account/NeedsAddress';
import { useReachQuestion } from '@/components/alerts/useReachQuestion';
import { usePhotoQuestion } from '@/components/photos/usePhotoQuestion';
import { useTreatmentQuestion } from '@/components/plan/useTreatmentQuestion';
import { useHomeScreenQuestion } from '@/components/shell/HomeScreen';
import { useBackupQuestion } from '@/components/transfer/useBackupQuestion';
import { alignerProgress } from '@/lib/domain/treatment/progress';
import type { WearView } from '@/lib/domain/wear/view';

import { useWearQuestion } from './useWearQuestion';

/** The one question that matters most just now. The others wait until it is answered. */
export function UnderToggle({ view, isOnBreak }: { view: WearView; isOnBreak: boolean }): ReactNode {
  const aboutWear = useWearQuestion(view);
  const aboutTreatment = useTreatmentQuestion();
  const aboutAlerts = useReachQuestion();
  const aboutAddress = useAddressQuestion();
  const aboutHomeScreen = useHomeScreenQuestion();
  const aboutPassphrase = usePhotoQuestion();
  const aboutBackup = useBackupQuestion();
  // During a break, an alert that cannot reach the wearer is the more pressing.
  const others = isOnBreak
    ? [aboutAlerts, aboutTreatment]
    : [aboutTreatment, aboutAlerts, aboutAddress, aboutHomeScreen, aboutPassphrase, aboutBackup];
  // A question about wear must not hide a late change or a backup for weeks, nor the change that today's alert is about.
  const isChangeDay = !isOnBreak && alignerProgress(view.treatment)?.due?.date === view.today;
  const inOrder = isChangeDay || aboutWear?.isOld ? [...others, aboutWear?.card] : [aboutWear?.card, ...others];
  return inOrder.find(Boolean);
}
