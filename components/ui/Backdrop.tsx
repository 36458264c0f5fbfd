import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useTheme } from '@/theme';
import { GLOW_OPACITY } from '@/theme/tokens';

import { FadingLayer } from './FadingLayer';

/** `flushed` is clay on a tinted ground, for a state that should be plain from across a room. */
export type BackdropTone = 'sage' | 'clay' | 'flushed';

const CROSS_FADE = 500;
/** The discs are drawn for a screen of this width, and grow with a wider one. */
const DRAWN_WIDTH = 440;

function Discs({ tone, shown }: { tone: 'sage' | 'clay'; shown: boolean }): ReactNode {
  const glow = useTheme().colors[`${tone}Glow`];
  const scale = Math.max(1, useWindowDimensions().width / DRAWN_WIDTH) ** 0.75;
  const disc = { transform: [{ scale }] };
  const colors = [glow, `${glow}40`] as const;
  return (
    <FadingLayer opacity={shown ? GLOW_OPACITY : 0} duration={CROSS_FADE}>
      <LinearGradient
        colors={colors}
        start={{ x: 0.2, y: 0 }}
        end={{ x: 0.8, y: 1 }}
        style={[styles.upperDisc, disc]}
      />
      <LinearGradient
        colors={colors}
        start={{ x: 0.3, y: 0.9 }}
        end={{ x: 0.9, y: 0 }}
        style={[styles.lowerDisc, disc, { top: 210 * scale }]}
      />
    </FadingLayer>
  );
}

/** Soft discs in a tone, or without one the wash of an inner screen. */
export function Backdrop({ tone }: { tone?: BackdropTone }): ReactNode {
  const { wash, canvas, dangerTint } = useTheme().colors;
  return (
    <View aria-hidden style={[styles.backdrop, tone === 'flushed' && { backgroundColor: dangerTint }]}>
      {tone ? (
        <>
          <Discs tone="sage" shown={tone === 'sage'} />
          <Discs tone="clay" shown={tone !== 'sage'} />
        </>
      ) : (
        <LinearGradient colors={[wash, wash, canvas]} style={styles.wash} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
  wash: { height: 340 },
  upperDisc: { position: 'absolute', top: -170, right: -130, width: 400, height: 400, borderRadius: 200 },
  lowerDisc: { position: 'absolute', left: -170, width: 370, height: 370, borderRadius: 185 },
});
