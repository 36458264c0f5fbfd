/** The Live Activity of a break. Like `IosWidget`, it runs as text in the widget extension, and can share no code. */
import { HStack, Image, Link, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  activityBackgroundTint,
  background,
  clipShape,
  font,
  foregroundStyle,
  frame,
  minimumScaleFactor,
  monospacedDigit,
  padding,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';

import type { BreakGlance } from '@/lib/domain/outside/glance';
import type { Scheme } from '@/theme/tokens';

import type { WidgetColors } from './look';

interface BreakActivityProps {
  glance: BreakGlance;
  schemes: Record<Scheme, WidgetColors>;
}

export function BreakActivity(props: BreakActivityProps, environment: LiveActivityEnvironment): LiveActivityLayout {
  'widget';
  const { glance, schemes } = props;
  const { endsAt, label } = environment.isStale ? glance.second : glance.first;
  const isOver = environment.isStale === true && endsAt === glance.first.endsAt;
  const colors = schemes[environment.colorScheme === 'dark' ? 'dark' : 'light'];

  const timer = (size: number, color: string) => {
    const type = [
      font({ size, weight: 'semibold' }),
      monospacedDigit(),
      foregroundStyle(color),
      minimumScaleFactor(0.7),
    ];
    if (isOver) return <Text date={new Date(endsAt)} dateStyle="timer" modifiers={type} />;
    return <Text timerInterval={{ lower: new Date(glance.outAt), upper: new Date(endsAt) }} modifiers={type} />;
  };
  const lines = (shades: WidgetColors, size: number, timerSize: number) => (
    <VStack alignment="leading" spacing={2}>
      <Text modifiers={[font({ size, weight: 'semibold' }), foregroundStyle(shades.state)]}>{glance.title}</Text>
      {timer(timerSize, shades.ink)}
      <Text modifiers={[font({ size }), foregroundStyle(shades.muted)]}>{label}</Text>
    </VStack>
  );
  const whole = (shades: WidgetColors) => (
    <HStack spacing={12}>
      {lines(shades, 13, 31)}
      <Spacer />
      <Link destination={glance.link}>
        <HStack modifiers={[frame({ width: 108, height: 48 }), background(shades.button), clipShape('capsule')]}>
          <Text modifiers={[font({ size: 15, weight: 'semibold' }), foregroundStyle(shades.onButton)]}>
            {glance.button}
          </Text>
        </HStack>
      </Link>
    </HStack>
  );
  // The Dynamic Island is black in either scheme.
  const symbol = <Image systemName="pause.circle.fill" color={schemes.dark.ring} />;
  return {
    banner: <VStack modifiers={[padding({ all: 16 }), activityBackgroundTint(colors.ground)]}>{whole(colors)}</VStack>,
    // For a watch, which has room for three short lines and cannot follow the button's link.
    bannerSmall: (
      <VStack modifiers={[padding({ horizontal: 10, vertical: 4 }), activityBackgroundTint(schemes.dark.ground)]}>
        {lines(schemes.dark, 12, 22)}
      </VStack>
    ),
    compactLeading: symbol,
    // A timer takes all the width that it is offered.
    compactTrailing: <HStack modifiers={[frame({ width: 54 })]}>{timer(14, schemes.dark.state)}</HStack>,
    minimal: symbol,
    expandedBottom: <VStack modifiers={[padding({ horizontal: 8 })]}>{whole(schemes.dark)}</VStack>,
  };
}
