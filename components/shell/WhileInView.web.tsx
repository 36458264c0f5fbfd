import { useIsFocused } from '@react-navigation/native';
import { Activity, type ReactNode, useLayoutEffect, useRef, useState } from 'react';
import { createPortal } from 'react-dom';

const FILL = 'display:flex;flex:1;flex-direction:column;min-height:0';
const TRANSPARENT = { display: 'contents' };

/** A covered screen keeps its state and scroll position, but leaves the page and stops following the store. */
export function WhileInView({ children }: { children: ReactNode }): ReactNode {
  const inView = useIsFocused();
  const [content] = useState(() => Object.assign(document.createElement('div'), { style: FILL }));
  const scrolled = useRef(new Map<Element, number>());

  useLayoutEffect(() => {
    if (!inView) return;
    const offsets = scrolled.current;
    const remember = ({ target }: Event): void => void offsets.set(target as Element, (target as Element).scrollTop);
    for (const [element, top] of offsets) {
      if (element.isConnected) element.scrollTo({ top });
      else offsets.delete(element);
    }
    content.addEventListener('scroll', remember, { capture: true, passive: true });
    return () => content.removeEventListener('scroll', remember, { capture: true });
  }, [inView, content]);

  return (
    <>
      {inView && <div ref={(element) => void element?.append(content)} style={TRANSPARENT} />}
      {createPortal(<Activity mode={inView ? 'visible' : 'hidden'}>{children}</Activity>, content)}
    </>
  );
}
