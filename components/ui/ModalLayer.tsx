import { NavigationContext } from '@react-navigation/native';
import { type ReactNode, useContext, useEffect, useId, useState } from 'react';
import { Modal, Platform } from 'react-native';

import { sharedState } from '@/lib/device/shared-state';

import { useBrowserBack } from './browser-back';

const useLayers = sharedState<{ open: string[] }>(() => ({ open: [] }));

/** False while the screen around it is covered. react-native-web's modal lies outside that screen, and would stay. */
function useIsAwake(): boolean {
  // Of two modals that mount together, it would give Escape to the outer one, so each waits for the one around it.
  const [awake, setAwake] = useState(Platform.OS !== 'web');
  useEffect(() => {
    setAwake(true);
    return () => setAwake(false);
  }, []);
  return awake;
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

export interface ModalLayerProps {
  label: string;
  /** Escape, or Back on Android or in a browser. */
  onRequestClose(): void;
  children: ReactNode;
}

/** A see-through modal over the whole window. Screen readers meet only the topmost. */
export function ModalLayer({ label, onRequestClose, children }: ModalLayerProps): ReactNode {
  const id = useId();
  const awake = useIsAwake();
  const returns = useReturnCount();
  useBrowserBack(onRequestClose);
  const covered = useLayers(({ open }) => open.includes(id) && open.at(-1) !== id);
  useEffect(() => {
    useLayers.setState(({ open }) => ({ open: [...open, id] }));
    return () => useLayers.setState(({ open }) => ({ open: open.filter((other) => other !== id) }));
  }, [id]);
  if (!awake) return null;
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
