import { type RefObject, useEffect, useState } from 'react';
import type { View } from 'react-native';

/** A browser tells the list when a line changes size but not when it moves, as after a notice above it has gone. */
export function useInView(view: RefObject<View | null>): boolean {
  const [isInView, setInView] = useState(false);
  useEffect(() => {
    const observer = new IntersectionObserver((changes) => setInView(changes.at(-1)!.isIntersecting));
    observer.observe(view.current as unknown as Element);
    return () => observer.disconnect();
  }, [view]);
  return isInView;
}
