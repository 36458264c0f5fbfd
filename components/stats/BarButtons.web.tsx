import {
  type CSSProperties,
  type KeyboardEvent,
  type PointerEvent,
  type ReactNode,
  useLayoutEffect,
  useRef,
} from 'react';
import { View } from 'react-native';

import { t } from '@/lib/domain/language';
import { radius, useTheme } from '@/theme';

import type { BarButtonsProps } from './BarButtons';
import { DRAG_SLOP, HOLD_MS } from './useChartGestures';

const SLOT: CSSProperties = { flex: 1, minWidth: 0, padding: 0, border: 0, background: 'none' };
const STEPS: Partial<Record<string, number>> = { ArrowLeft: -1, ArrowRight: 1 };

interface Touch {
  x: number;
  y: number;
  hold: ReturnType<typeof setTimeout>;
  /** False once it has been held or dragged. */
  isTap: boolean;
}

/** The browser's own buttons, in a toolbar: they are one stop for the Tab key, and the arrow keys move along them. */
export function BarButtons({ buttons, selectedIndex, style, onPress, onHold, onStep }: BarButtonsProps): ReactNode {
  const { colors } = useTheme();
  const touch = useRef<Touch | null>(null);
  const selected = useRef<HTMLButtonElement>(null);
  const hadKey = useRef(false);
  const look: CSSProperties = {
    ...SLOT,
    borderRadius: radius.sm,
    outlineOffset: -2,
    cursor: 'pointer',
    WebkitTapHighlightColor: colors.track,
  };

  // The focus follows the bar being read, also into an opened week, which may have no bar in the same place.
  useLayoutEffect(() => {
    const { activeElement, body } = document;
    const isFree = activeElement === body || activeElement?.parentElement === selected.current?.parentElement;
    if (hadKey.current && isFree) selected.current?.focus({ preventScroll: true });
    hadKey.current = false;
  }, [buttons, selectedIndex]);

  const stopWaiting = (): void => clearTimeout(touch.current?.hold);
  const endTap = (): void => {
    stopWaiting();
    if (touch.current) touch.current.isTap = false;
  };
  const begin = (index: number, { currentTarget, pageX, pageY, button }: PointerEvent): void => {
    if (button !== 0) return;
    stopWaiting();
    const hold = (): void => {
      endTap();
      onHold(index, currentTarget.getBoundingClientRect().left);
    };
    touch.current = { x: pageX, y: pageY, hold: setTimeout(hold, HOLD_MS), isTap: true };
  };
  const follow = ({ pageX, pageY, buttons: pressed }: PointerEvent): void => {
    const from = touch.current;
    if (from && pressed !== 0 && Math.hypot(pageX - from.x, pageY - from.y) > DRAG_SLOP) endTap();
  };
  const step = (index: number, event: KeyboardEvent): void => {
    hadKey.current = true;
    const next = index + (STEPS[event.key] ?? NaN);
    if (!buttons[next] || event.altKey || event.metaKey) return;
    event.preventDefault();
    onStep(next);
  };

  return (
    <View
      role="toolbar"
      aria-label={t('Bars of the chart')}
      style={style}
      onPointerUp={stopWaiting}
      onPointerLeave={stopWaiting}
    >
      {buttons.map((button, index) =>
        button ? (
          <button
            key={index}
            ref={index === selectedIndex ? selected : null}
            data-testid={button.testID}
            aria-label={button.label}
            aria-current={index === selectedIndex}
            tabIndex={index === selectedIndex ? 0 : -1}
            onPointerDown={(event) => begin(index, event)}
            onPointerMove={follow}
            // A click from a key or a screen reader has no count.
            onClick={({ detail }) => (detail === 0 || touch.current?.isTap !== false) && onPress(index)}
            onKeyDown={(event) => step(index, event)}
            style={look}
          />
        ) : (
          <div key={index} style={SLOT} />
        ),
      )}
    </View>
  );
}
