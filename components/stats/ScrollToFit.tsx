import { type RefObject, useContext, useEffect, useRef } from 'react';
import { type ScrollView, useWindowDimensions, type View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FootClearance } from '@/components/ui/Screen';
import { useReducedMotion } from '@/hooks/useMotion';
import { space } from '@/theme';

interface ScrollToFitProps {
  /** A direct child of the scroll view. */
  block: RefObject<View | null>;
  scrollRef: RefObject<ScrollView | null>;
  /** Each rise in this count scrolls once. */
  requests: number;
}

/** Brings the foot of a block out from under the tab bar, as far as that leaves its head in view. */
export function ScrollToFit({ block, scrollRef, requests }: ScrollToFitProps): null {
  const animated = !useReducedMotion();
  const { top } = useSafeAreaInsets();
  const room = useWindowDimensions().height - top - useContext(FootClearance) - space.md;
  const answered = useRef(requests);

  useEffect(() => {
    if (answered.current === requests) return;
    answered.current = requests;
    block.current?.measure((_x, y, _width, height, _pageX, pageY) => {
      const offset = y - (pageY - top);
      const wanted = Math.min(y + height - room, y - space.sm);
      if (wanted > offset) scrollRef.current?.scrollTo({ y: wanted, animated });
    });
  }, [requests, block, scrollRef, top, room, animated]);
  return null;
}
