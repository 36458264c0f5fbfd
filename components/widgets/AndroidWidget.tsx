// The library calls these components as plain functions, where the hook that React Compiler adds would throw.
'use no memo';

import type { JSX } from 'react';
import { FlexWidget, OverlapWidget, SvgWidget, TextWidget, type WidgetInfo } from 'react-native-android-widget';

import { t } from '@/lib/domain/language';
import type { Glance, WornSoFar } from '@/lib/domain/outside/glance';
import { radius, size, space } from '@/theme/tokens';

import { nothingToShow, type WidgetColors } from './look';

/** From this width the day's wear goes beside the button. A narrower widget must be `TALL` to show it at all. */
const WIDE = 270;
const TALL = 148;
/** The height that one more line needs, for the forecast. */
const LINE = 15;
/** The state above the button, inside the padding. */
const SHORTEST = 108;
/** Any narrower, and the figures need the ring's room. */
const WIDTH_FOR_RING = 146;
const SMALL_RING = 32;
const LARGEST_RING = 132;
const FILL = { width: 'match_parent', height: 'match_parent' } as const;
const ROW = { flexDirection: 'row', alignItems: 'center' } as const;
const CENTRED = { alignItems: 'center', justifyContent: 'center' } as const;

interface PartProps {
  glance: Glance;
  colors: WidgetColors;
}

/** A widget cannot grow or scroll, so its text keeps one size. TalkBack reads all of it. */
function Words(props: { text: string; color: WidgetColors['ink']; fontSize: number; strong?: boolean }): JSX.Element {
  const { text, color, fontSize, strong } = props;
  const style = { color, fontSize, fontFamily: strong ? 'Inter_600SemiBold' : 'Inter_400Regular' };
  return <TextWidget text={text} style={style} maxLines={1} truncate="END" allowFontScaling={false} />;
}

function Ring({ share, across, colors }: { share: number; across: number; colors: WidgetColors }): JSX.Element {
  const around = 2 * Math.PI * 45;
  const circle = '<circle cx="50" cy="50" r="45" fill="none" stroke-width="9"';
  const dash = `stroke-dasharray="${(share * around).toFixed(1)} ${Math.ceil(around)}"`;
  const arc = `${circle} stroke="${colors.ring}" stroke-linecap="round" ${dash} transform="rotate(-90 50 50)"/>`;
  const track = `${circle} stroke="${colors.track}" stroke-opacity="0.5"/>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${track}${share > 0 ? arc : ''}</svg>`;
  return <SvgWidget svg={svg} style={{ width: across, height: across }} />;
}

/** The widget is a picture that Android renews every half hour at best, so the figure says when it was true. */
function Figures({
  worn,
  colors,
  isInRing,
}: {
  worn: WornSoFar;
  colors: WidgetColors;
  isInRing?: boolean;
}): JSX.Element {
  return (
    <FlexWidget style={isInRing ? { ...FILL, ...CENTRED } : undefined}>
      <Words text={worn.text} color={colors.ink} fontSize={15} strong />
      {isInRing && <Words text={worn.goal} color={colors.muted} fontSize={11} />}
      <Words text={worn.asOf} color={colors.muted} fontSize={10} />
    </FlexWidget>
  );
}

function State({ glance, colors }: PartProps): JSX.Element {
  return (
    <FlexWidget>
      <Words text={glance.title} color={colors.state} fontSize={15} strong />
      <Words text={glance.since} color={colors.muted} fontSize={12} />
    </FlexWidget>
  );
}

function NextTap({ glance, colors, userId }: PartProps & { userId: string }): JSX.Element {
  const shape = { width: 'match_parent', height: size.control, borderRadius: size.control / 2 } as const;
  return (
    <FlexWidget
      clickAction={glance.next}
      clickActionData={{ userId }}
      accessibilityLabel={glance.button}
      style={{ ...shape, ...CENTRED, backgroundColor: colors.button }}
    >
      <Words text={glance.button} color={colors.onButton} fontSize={15} strong />
    </FlexWidget>
  );
}

interface AndroidWidgetProps extends Pick<WidgetInfo, 'width' | 'height'> {
  wearer: { userId: string; glance: Required<Glance> } | null;
  colors: WidgetColors;
}

export function AndroidWidget({ wearer, colors, width, height }: AndroidWidgetProps): JSX.Element {
  const card = { ...FILL, padding: space.md, borderRadius: radius.card, backgroundColor: colors.ground };
  if (!wearer) {
    return (
      <FlexWidget clickAction="OPEN_APP" accessibilityLabel={nothingToShow()} style={{ ...card, ...CENTRED }}>
        <TextWidget
          text={nothingToShow()}
          style={{ color: colors.ink, fontSize: 15, fontFamily: 'Inter_600SemiBold', textAlign: 'center' }}
        />
      </FlexWidget>
    );
  }

  const { glance, userId } = wearer;
  const { worn } = glance;
  const { prospect } = worn;
  const spoken = [
    glance.title,
    glance.since,
    [t('Worn {duration}', { duration: worn.text }), worn.goal, worn.asOf].join(', '),
    prospect?.spoken,
  ]
    .filter(Boolean)
    .join('. ');
  const isWide = width >= WIDE;
  const isTall = height >= TALL;
  const hasSpareLine = width >= WIDTH_FOR_RING && height >= (!isWide && isTall ? TALL : SHORTEST) + LINE;
  const across = Math.min(height - 2 * space.md, LARGEST_RING);
  const wear =
    isWide && isTall ? (
      <OverlapWidget style={{ width: across, height: across }}>
        <Ring share={worn.share} across={across} colors={colors} />
        <Figures worn={worn} colors={colors} isInRing />
      </OverlapWidget>
    ) : (
      <FlexWidget style={{ ...ROW, flexGap: space.sm }}>
        {width >= WIDTH_FOR_RING && <Ring share={worn.share} across={SMALL_RING} colors={colors} />}
        <Figures worn={worn} colors={colors} />
      </FlexWidget>
    );
  return (
    <FlexWidget clickAction="OPEN_APP" accessibilityLabel={spoken} style={{ ...card, ...ROW, flexGap: space.md }}>
      {isWide && wear}
      <FlexWidget style={{ flex: 1, height: isWide ? across : 'match_parent', justifyContent: 'space-between' }}>
        <State glance={glance} colors={colors} />
        {!isWide && isTall && wear}
        {prospect && hasSpareLine && <Words text={prospect.text} color={colors[prospect.tone]} fontSize={10} strong />}
        <NextTap glance={glance} colors={colors} userId={userId} />
      </FlexWidget>
    </FlexWidget>
  );
}
