import { type NavigationProp, useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { Activity, type ReactNode, useDeferredValue, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { createPortal } from 'react-dom';

const FILL = 'display:flex;flex:1;flex-direction:column;min-height:0';
const TRANSPARENT = { display: 'contents' };

/**
 * A link `withAnchor` leaves its flag among the route's parameters, and a direct link lends its own to the tab's
 * first screen, which takes none. Both would show in the address bar.
 */
function useTidyAddress(): void {
  const navigation = useNavigation<NavigationProp<Record<string, object>>>();
  const { name, params } = useRoute();
  useEffect(() => {
    const stray = Object.entries(params ?? {})
      .filter(([key, value]) => value !== undefined && (key === 'initial' || name === 'index'))
      .map(([key]) => [key, undefined]);
    if (stray.length === 0) return;
    // A stack that has just mounted has yet to store its state, and would drop the change.
    const timer = setTimeout(() => navigation.setParams(Object.fromEntries(stray)));
    return () => clearTimeout(timer);
  }, [name, params, navigation]);
}

/** A covered screen keeps its state and scroll position, but leaves the page and stops following the store. */
export function WhileInView({ children }: { children: ReactNode }): ReactNode {
  useTidyAddress();
  const inView = useIsFocused();
  // A screen leaves the page at once, but React puts it to sleep only after the next one is drawn.
  const isAwake = useDeferredValue(inView) || inView;
  const [content] = useState(() => Object.assign(document.createElement('div'), { style: FILL }));
  const scrolled = useRef(new Map<Element, number>());

  useLayoutEffect(() => {
    if (!inView) return;
    const offsets = scrolled.current;
    const remember = ({ target }: Event): void => void offsets.set(target as Element, (target as Element).scrollTop);
    for (const [element, top] of offsets) {
      if (element.isConnected) Object.assign(element, { scrollTop: top });
      else offsets.delete(element);
    }
    content.addEventListener('scroll', remember, { capture: true, passive: true });
    return () => content.removeEventListener('scroll', remember, { capture: true });
  }, [inView, content]);

  return (
    <>
      {inView && <div ref={(element) => void element?.append(content)} style={TRANSPARENT} />}
      {createPortal(<Activity mode={isAwake ? 'visible' : 'hidden'}>{children}</Activity>, content)}
    </>
  );
}
