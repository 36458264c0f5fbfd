import { NavigationContext } from '@react-navigation/native';
import { type ReactNode, useContext, useEffect, useId, useState } from 'react';
import { Modal, Platform } from 'react-native';

import { sharedState } from '@/lib/device/shared-state';

import { useBrowserBack } from './browser-back';

const useLayers = sharedState<{ open: string[] }>(() => ({ open: [] }));

const openLayers = (): string[] => useLayers.getState().open;

/** iOS does not present a modal while it is dismissing another, and does not try again. */
const DISMISSAL_MS = 100;

/**
 * False while the screen around it is covered, as react-native-web's modal lies outside that screen and would stay.
 * False at first too: of two modals that mount together, react-native-web would give Escape to the outer one.
 */
function useIsShown(): boolean {
  const [isShown, setShown] = useState(false);
  const [openBefore] = useState(openLayers);
  useEffect(() => {
    const mustWait = Platform.OS === 'ios' && openBefore.some((other) => !openLayers().includes(other));
    const timer = mustWait ? setTimeout(() => setShown(true), DISMISSAL_MS) : undefined;
    setShown(!mustWait);
    return () => {
      clearTimeout(timer);
      setShown(false);
    };
  }, [openBefore]);
  return isShown;
}

/** Android dismisses a modal whose screen is covered, as by a tapped alert, and only a new one will show again. */
function useReturnCount(): number {
  const screen = useContext(NavigationContext);
  const [count, setCount] = useState(0);
  useEffect(() => {
    if (Platform.OS === 'android') return screen?.addListener('focus', () => setCount((before) => before + 1));
  }, [screen]);
  return count;
}

/** react-native-web looks for the opener too late when a field inside takes the focus at once. */
function useFocusReturn(): void {
  const [opener] = useState(() => (Platform.OS === 'web' ? (document.activeElement as HTMLElement | null) : null));
  useEffect(() => () => opener?.focus({ preventScroll: true }), [opener]);
}

export interface ModalLayerProps {
  label: string;
  /** Escape, or Back on Android or in a browser. */
  onRequestClose(): void;
  children: ReactNode;
}

/** A see-through modal over the whole window. Screen readers meet only the topmost. */
export function ModalLayer({ label, onRequestClose, children }: ModalLayerProps): ReactNode {
  const id = useId();
  const isShown = useIsShown();
  const returns = useReturnCount();
  useFocusReturn();
  useBrowserBack(onRequestClose);
  const covered = useLayers(({ open }) => open.includes(id) && open.at(-1) !== id);
  useEffect(() => {
    useLayers.setState(({ open }) => ({ open: [...open, id] }));
    return () => useLayers.setState(({ open }) => ({ open: open.filter((other) => other !== id) }));
  }, [id]);
  if (!isShown) return null;
  return (
    <Modal
      key={returns}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      // A phone does this itself, and there an inner sheet would be hidden along with the one that holds it.
      aria-hidden={Platform.OS === 'web' && covered}
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );
}
