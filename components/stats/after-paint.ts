import { type ReactNode, startTransition, useEffect, useState } from 'react';

/** Runs an update once the frame in hand is on screen, and answers a function that calls it off. */
export function afterPaint(update: () => void): () => void {
  let frame = requestAnimationFrame(() => {
    frame = requestAnimationFrame(() => startTransition(update));
  });
  return () => cancelAnimationFrame(frame);
}

/** Follows its children a frame late, so that what is drawn beside it answers first. */
export function FrameLate({ children }: { children: ReactNode }): ReactNode {
  const [shown, setShown] = useState(children);
  useEffect(() => afterPaint(() => setShown(children)), [children]);
  return shown;
}
