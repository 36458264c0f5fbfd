/** Keeps the phone's widgets in step with the store. */
import { situationNow, whenSituationChanges } from '@/lib/alerts/scheduler';
import { onForeground } from '@/lib/device/lifecycle/lifecycle';
import type { AlertSituation } from '@/lib/domain/alerts/situation';
import type { Press } from '@/lib/domain/outside/press';
import { coalescing } from '@/lib/domain/serial-queue';
import { MINUTE } from '@/lib/domain/time/units';
import { type WearView, wearViewOf } from '@/lib/domain/wear/view';
import { useTracker } from '@/lib/store/state';

export interface PhoneWidgets {
  /** Null when there is nothing to show: nobody is signed in, there is no plan, or storage cannot be read. */
  draw(wear: { view: WearView; situation: AlertSituation } | null): Promise<void>;
  /** For widgets that run the app themselves: with a press, or with null when they only want drawing. */
  listen?(handler: (press: Press | null) => Promise<void>): void;
}

/** While the app is open, so that the widget is recent when the wearer leaves it. */
const REDRAW_EVERY = 5 * MINUTE;

/** Answers a function that resolves once the widgets match the state as it is now, and never rejects. */
export function runWidgets(widgets: PhoneWidgets): () => Promise<void> {
  async function draw(): Promise<void> {
    if (useTracker.getState().phase === 'starting') return;
    const situation = situationNow();
    const view = situation && wearViewOf(situation.records, situation.now, situation.zone);
    await widgets.draw(situation && view && { view, situation });
  }
  const settle = coalescing(() =>
    draw().catch((error: unknown) => console.warn('The widgets could not be drawn.', error)),
  );

  whenSituationChanges(settle, REDRAW_EVERY);
  onForeground(settle);
  return settle;
}
