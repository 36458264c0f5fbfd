import { NavigationContext } from 'expo-router/react-navigation';
import { type ReactNode, useContext, useEffect, useId, useState } from 'react';
import { Modal, Platform } from 'react-native';
import { create } from 'zustand';

import { useIsInView } from '@/hooks/useIsInView';

import { useBrowserBack } from './browser-back';
import { ToastOverModal } from './ToastHost';

const useLayers = create<{ open: string[] }>(() => ({ open: [] }));

const openLayers = (): string[] => useLayers.getState().open;

/** iOS does not present a modal while it is dismissing another, and does not try again. */
const DISMISSAL_MS = 100;

/** False at first: of two modals that mount together, react-native-web would give Escape to the outer one. */
function useIsShown(): boolean {
  const [isShown, setShown] = useState(false);
  const [openBefore] = useState(openLayers);
  useEffect(() => {
    const mustWait = Platform.OS === 'ios' && openBefore.some((other) => !openLayers().includes(other));
    const timer = mustWait ? setTimeout(() => setShown(true), DISMISSAL_MS) : undefined;
    // eslint-disable-next-line react-hooks/set-state-in-effect -- the second render is what puts the modals in order
    setShown(!mustWait);
    return () => clearTimeout(timer);
  }, [openBefore]);
  return isShown;
}

/** Android dismisses a modal whose screen is covered, as by a tapped alert, and shows it again only when a prop changes. */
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

interface ModalLayerProps {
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
  const inView = useIsInView();
  useBrowserBack(inView ? onRequestClose : null);
  const isTopmost = useLayers(({ open }) => open.at(-1) === id);
  useEffect(() => {
    if (!inView) return;
    useLayers.setState(({ open }) => ({ open: [...open, id] }));
    return () => useLayers.setState(({ open }) => ({ open: open.filter((other) => other !== id) }));
  }, [id, inView]);
  if (!isShown) return null;
  return (
    <Modal
      testID={`modal-${returns}`}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      // A phone does this itself, and there an inner sheet would be hidden along with the one that holds it.
      aria-hidden={Platform.OS === 'web' && !isTopmost}
      onRequestClose={inView ? onRequestClose : undefined}
      // A browser's modal lies outside its screen, so public/index.html hides it while that screen is covered.
      {...(!inView && { dataSet: { screenCovered: true } })}
    >
      {children}
      {isTopmost && <ToastOverModal />}
    </Modal>
  );
}
