import { t } from '@/lib/domain/language';
import type { GoalTone } from '@/lib/domain/wear/days/goal';
import { PALETTES, type Scheme } from '@/theme/tokens';

export const nothingToShow = (): string => t('Open Aligner Tracker');

export type WidgetColors = Record<
  'ground' | 'ink' | 'muted' | 'state' | 'ring' | 'track' | 'button' | 'onButton' | GoalTone,
  `#${string}`
>;

/** As on Today: sage while the aligners are in, and clay while they are out. */
function colorsIn(scheme: Scheme, isOut: boolean): WidgetColors {
  const colors = PALETTES[scheme];
  const ofSide = isOut
    ? { ground: colors.clayTint, state: colors.clayText, ring: colors.clay, track: colors.claySoft }
    : { ground: colors.sageTint, state: colors.sageText, ring: colors.sage, track: colors.sageSoft };
  const { ink, inkMuted: muted, primary: button, highlight: onButton } = colors;
  const ofTone = { met: colors.sageText, close: ink, under: colors.clayText };
  return { ...ofSide, ...ofTone, ink, muted, button, onButton } as WidgetColors;
}

/** The system changes scheme without running the app, so a widget is given both. */
export function widgetColors(isOut = false): Record<Scheme, WidgetColors> {
  return { light: colorsIn('light', isOut), dark: colorsIn('dark', isOut) };
}
