import { type ReactNode, useEffect, useId, useState } from 'react';
import { Modal, Platform } from 'react-native';
import { create } from 'zustand';

const useLayers = create<{ open: string[] }>(() => ({ open: [] }));

/** False while the screen around it is covered. react-native-web's modal lies outside that screen, and would stay. */
function useIsAwake(): boolean {
  const [awake, setAwake] = useState(true);
  useEffect(() => {
    setAwake(true);
    return () => setAwake(false);
  }, []);
  return awake;
}

export interface ModalLayerProps {
  label: string;
  /** Escape, or Android's Back. */
  onRequestClose(): void;
  children: ReactNode;
}

/** A see-through modal over the whole window. Screen readers meet only the topmost. */
export function ModalLayer({ label, onRequestClose, children }: ModalLayerProps): ReactNode {
  const id = useId();
  const awake = useIsAwake();
  const covered = useLayers(({ open }) => open.includes(id) && open.at(-1) !== id);
  useEffect(() => {
    useLayers.setState(({ open }) => ({ open: [...open, id] }));
    return () => useLayers.setState(({ open }) => ({ open: open.filter((other) => other !== id) }));
  }, [id]);
  if (!awake) return null;
  return (
    <Modal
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
