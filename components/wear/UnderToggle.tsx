import type { ReactNode } from 'react';

import { useAddressQuestion } from '@/components/account/NeedsAddress';
import { OutTimerCard } from '@/components/alerts/OutTimerCard';
import { useReachQuestion } from '@/components/alerts/useReachQuestion';
import { usePhotoQuestion } from '@/components/photos/usePhotoQuestion';
import { useTreatmentQuestion } from '@/components/plan/useTreatmentQuestion';
import { useHomeScreenQuestion } from '@/components/shell/HomeScreen';
import { useBackupQuestion } from '@/components/transfer/useBackupQuestion';
import type { RunningBreak } from '@/lib/domain/alerts/overrun';
import { alignerProgress } from '@/lib/domain/treatment/progress';
import type { WearView } from '@/lib/domain/wear/view';

import { useWearQuestion } from './useWearQuestion';

interface UnderToggleProps {
  view: WearView;
  running: RunningBreak | null;
  forecast: ReactNode;
}

/** The running break, and the one question that matters most just now. The others wait until it is answered. */
export function UnderToggle({ view, running, forecast }: UnderToggleProps): ReactNode {
  const aboutWear = useWearQuestion(view);
  const aboutTreatment = useTreatmentQuestion();
  const aboutAlerts = useReachQuestion();
  const aboutAddress = useAddressQuestion();
  const aboutHomeScreen = useHomeScreenQuestion();
  const aboutPassphrase = usePhotoQuestion();
  const aboutBackup = useBackupQuestion();
  // During a break, an alert that cannot reach the wearer is the more pressing.
  const others = running
    ? [aboutAlerts, aboutTreatment]
    : [aboutTreatment, aboutAlerts, aboutAddress, aboutHomeScreen, aboutPassphrase, aboutBackup];
  // A question about wear must not hide a late change or a backup for weeks, nor the change that today's alert is about.
  const isChangeDay = !running && alignerProgress(view.treatment)?.due?.date === view.today;
  const inOrder = isChangeDay || aboutWear?.isOld ? [...others, aboutWear?.card] : [aboutWear?.card, ...others];
  return (
    <>
      {running && <OutTimerCard view={view} running={running} forecast={forecast} />}
      {inOrder.find(Boolean)}
    </>
  );
}
