import { type ReactNode, useEffect } from 'react';

import type { Choosing } from '@/lib/domain/photos/choosing';
import type { GalleryPhoto } from '@/lib/domain/photos/gallery';

import { Comparison } from './Comparison';
import { PhotoViewer } from './PhotoViewer';
import { Timelapse } from './Timelapse';

export type Showing = Choosing | { purpose: 'browse'; ids: [first: string] };

interface PhotoStageProps {
  showing: Showing;
  /** Every photo, in treatment order. */
  photos: GalleryPhoto[];
  onClose(): void;
}

/** The three full-screen views. */
export function PhotoStage({ showing: { purpose, ids }, photos, onClose }: PhotoStageProps): ReactNode {
  const shown = purpose === 'browse' ? [...photos].reverse() : photos.filter(({ id }) => ids.includes(id));
  const nothingLeft = shown.length < (purpose === 'browse' ? 1 : 2);
  useEffect(() => {
    if (nothingLeft) onClose();
  }, [nothingLeft, onClose]);
  if (nothingLeft) return null;
  if (purpose === 'browse') return <PhotoViewer photos={shown} firstId={ids[0]} onClose={onClose} />;
  if (purpose === 'compare') return <Comparison before={shown[0]} after={shown[1]} onClose={onClose} />;
  return <Timelapse photos={shown} onClose={onClose} />;
}
