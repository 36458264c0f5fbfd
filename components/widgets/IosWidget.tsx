/**
 * Babel turns a function marked 'widget' into text, which the widget extension runs by itself. There it can reach only
 * its arguments and what @expo/ui exports, under those very names: no constant, helper or spread from outside it.
 */
import { Gauge, HStack, Link, ProgressView, Spacer, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  accessibilityLabel,
  background,
  clipShape,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  gaugeStyle,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
  progressViewStyle,
  tint,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { JSX } from 'react';

import type { Glance } from '@/lib/domain/outside/glance';
import type { Scheme } from '@/theme/tokens';

import type { WidgetColors } from './look';

/** iOS draws its placeholder with none of these. */
interface IosWidgetProps {
  glance?: Glance;
  /** Shown when there is no glance. */
  message?: string;
  schemes?: Record<Scheme, WidgetColors>;
  /** Before iOS 17 a small widget ignores a link inside it, so there the whole widget is the button. */
  isBeforeIos17?: boolean;
}

export function IosWidget(props: IosWidgetProps, environment: WidgetEnvironment): JSX.Element {
  'widget';
  const { glance, message, schemes, isBeforeIos17 } = props;
  if (!schemes) return <Spacer modifiers={[containerBackground('clear', 'widget')]} />;

  const family = environment.widgetFamily;
  const isOnLockScreen = family.startsWith('accessory');
  const colors = schemes[environment.colorScheme === 'dark' || isOnLockScreen ? 'dark' : 'light'];
  const ground = containerBackground(isOnLockScreen ? 'clear' : colors.ground, 'widget');
  const type = (size: number, color: string, weight?: 'semibold') => [
    font({ size, weight: weight ?? 'regular' }),
    foregroundStyle(color),
    lineLimit(1),
    minimumScaleFactor(0.7),
  ];
  if (!glance) {
    return (
      <VStack modifiers={[padding({ all: 8 }), ground]}>
        <Text modifiers={type(13, colors.ink)}>{message}</Text>
      </VStack>
    );
  }

  const { worn } = glance;
  const prospect = worn && worn.prospect;
  const share = worn ? worn.share : 0;
  const isRunning = glance.next === 'out';
  const isWide = family === 'systemMedium';
  const figureType = type(17, colors.ink, 'semibold').concat(
    monospacedDigit(),
    multilineTextAlignment(isWide ? 'center' : 'leading'),
  );
  // iOS keeps a timer running by itself, so the figure is right between the entries of the timeline.
  const figure = !worn ? null : isRunning ? (
    <Text
      timerInterval={{ lower: new Date(glance.at - worn.ms), upper: new Date(glance.turnsAt) }}
      countsDown={false}
      modifiers={figureType}
    />
  ) : (
    <Text modifiers={figureType}>{worn.text}</Text>
  );

  if (family === 'accessoryInline') return <Text modifiers={[ground]}>{glance.title + '. ' + glance.since}</Text>;
  if (family === 'accessoryCircular') {
    return (
      <ZStack modifiers={[widgetURL(glance.link), ground]}>
        <Gauge value={share} modifiers={[gaugeStyle('circularCapacity')]} />
        <Text modifiers={type(10, colors.ink, 'semibold')}>{glance.button}</Text>
      </ZStack>
    );
  }
  if (family === 'accessoryRectangular') {
    return (
      <VStack alignment="leading" spacing={0} modifiers={[widgetURL(glance.link), ground]}>
        <Text modifiers={type(13, colors.ink, 'semibold')}>{glance.title}</Text>
        {figure}
        <Text modifiers={type(13, colors.ink)}>{glance.prompt}</Text>
      </VStack>
    );
  }

  const across = isWide ? 124 : 32;
  const ring = (
    <ProgressView
      value={share}
      modifiers={[progressViewStyle('circular'), tint(colors.ring), frame({ width: across, height: across })]}
    />
  );
  const figures = worn && (
    <VStack alignment={isWide ? 'center' : 'leading'} spacing={0}>
      {figure}
      <Text modifiers={type(11, colors.muted)}>{worn.goal}</Text>
    </VStack>
  );
  // A tinted Home Screen paints everything opaque in one colour, and would hide a label on a solid button.
  const isTinted = environment.widgetRenderingMode !== 'fullColor';
  const pill = [
    frame({ maxWidth: 1000, minHeight: 44 }),
    background(colors.button + (isTinted ? '33' : '')),
    clipShape('capsule'),
  ];
  const card = [padding({ all: 12 }), ground];
  return (
    <HStack spacing={16} modifiers={isBeforeIos17 && !isWide ? card.concat(widgetURL(glance.link)) : card}>
      {isWide && (
        <ZStack modifiers={[frame({ width: across, height: across })]}>
          {ring}
          {figures}
        </ZStack>
      )}
      <VStack alignment="leading" spacing={0}>
        <Text modifiers={type(15, colors.state, 'semibold')}>{glance.title}</Text>
        <Text modifiers={type(12, colors.muted)}>{glance.since}</Text>
        <Spacer minLength={2} />
        {!isWide && worn && (
          <HStack spacing={8}>
            {ring}
            {figures}
          </HStack>
        )}
        {prospect && (
          <Text modifiers={type(11, colors[prospect.tone], 'semibold').concat(accessibilityLabel(prospect.spoken))}>
            {prospect.text}
          </Text>
        )}
        <Spacer minLength={2} />
        <Link destination={glance.link}>
          <HStack modifiers={pill}>
            <Text modifiers={type(15, isTinted ? colors.ink : colors.onButton, 'semibold')}>{glance.button}</Text>
          </HStack>
        </Link>
      </VStack>
    </HStack>
  );
}
