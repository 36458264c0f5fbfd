import { create } from 'zustand';

import type { PickedPhoto } from '@/lib/device/photo-picker';

/** Photos that wait in memory for a passphrase or for room. They outlast the screen, but not the sign-in. */
export const useUnsaved = create<{ photos: PickedPhoto[] }>(() => ({ photos: [] }));

export function holdUnsaved(added: PickedPhoto[]): void {
  if (added.length > 0) useUnsaved.setState(({ photos }) => ({ photos: [...photos, ...added] }));
}

export function forgetUnsaved(): void {
  useUnsaved.setState({ photos: [] });
}
