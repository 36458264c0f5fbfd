import { type ReactNode, useEffect, useState } from 'react';
import Toast from 'react-native-toast-message';

import { Button } from '@/components/ui/Button';
import { SECOND } from '@/lib/domain/time/units';

import type { TapRepairSheetProps } from './TapRepairSheet';

type SheetModule = typeof import('./TapRepairSheet');
type RepairLinkProps = Omit<TapRepairSheetProps, 'onClose'>;

/** Long enough for start-up to pay nothing, and short enough for the code to be here before a thumb is. */
const FETCH_DELAY = 1.5 * SECOND;

function fetchSheet(): Promise<SheetModule> {
  return import('./TapRepairSheet');
}

function reportFailure(): void {
  Toast.show({ type: 'error', text1: 'That could not be opened. Check your connection and try again.' });
}

/** Opens the repair sheet, whose forms and pickers the Dashboard starts without. */
export function RepairLink(props: RepairLinkProps): ReactNode {
  const [opened, setOpened] = useState<SheetModule | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => fetchSheet().catch(() => undefined), FETCH_DELAY);
    return () => clearTimeout(timer);
  }, []);
  return (
    <>
      <Button
        variant="link"
        label={props.state.side === props.first ? 'Change time' : 'I put them in earlier'}
        onPress={() => fetchSheet().then(setOpened, reportFailure)}
        testID="repair-tap"
      />
      {opened && <opened.TapRepairSheet {...props} onClose={() => setOpened(null)} />}
    </>
  );
}
