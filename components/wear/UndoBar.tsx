import { type ReactNode, useContext, useEffect, useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { Row, Stack } from '@/components/ui/Layout';
import { FootClearance } from '@/components/ui/Screen';
import { Tappable } from '@/components/ui/Tappable';
import { LARGE_TYPE_SCALE, Text, useAnnouncement } from '@/components/ui/Text';
import { DAYS_IN_UNDO_BAR, offerUndo, takeBack, type UndoOffer, useUndoOffer } from '@/hooks/useUndo';
import { t } from '@/lib/domain/language';
import { MINUTE } from '@/lib/domain/time/units';
import { useTracker } from '@/lib/store/state';
import { radius, size, space, themedStyles } from '@/theme';

import { DayChanges } from './DayChanges';

/** Long enough to look at the result on another screen before deciding. */
const SHOWN_FOR = 2 * MINUTE;

/** At double size the bar would cover the toggle on a small phone. */
const WORDS = { color: 'onPrimary', maxFontSizeMultiplier: LARGE_TYPE_SCALE } as const;

const dismiss = (): void => offerUndo(null);

function Bar({ offer }: { offer: UndoOffer }): ReactNode {
  const styles = useStyles();
  const { message, days = [] } = offer;
  const listsDays = days.length > 0 && days.length <= DAYS_IN_UNDO_BAR;
  const detail =
    days.length > DAYS_IN_UNDO_BAR
      ? t('{days, plural, one {# day changed} other {# days changed}}', { days: days.length })
      : offer.detail;
  useAnnouncement([message, detail].filter(Boolean).join('. '));
  useEffect(() => {
    const timer = setTimeout(dismiss, SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [offer]);
  return (
    <View style={styles.bar} testID="undo-bar">
      <Row gap="none">
        <Stack role="status" gap="none" grow style={styles.words}>
          <Text variant="label" {...WORDS}>
            {message}
          </Text>
          {detail ? (
            <Text variant="caption" {...WORDS}>
              {detail}
            </Text>
          ) : null}
        </Stack>
        <Tappable onPress={() => takeBack(offer)} style={styles.undo} testID="undo-edit">
          <Text variant="label" {...WORDS} style={styles.underlined}>
            {t('Undo')}
          </Text>
        </Tappable>
        <IconButton icon="close" label={t('Keep the change')} color="onPrimary" onPress={dismiss} testID="keep-edit" />
      </Row>
      {listsDays && (
        <View style={styles.days}>
          <DayChanges days={days} color="onPrimary" />
        </View>
      )}
    </View>
  );
}

/** Floats the offer to undo above the tab bar, and makes the screens inside leave room for it. */
export function WithUndoBar({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const offer = useUndoOffer((state) => state.offer);
  // An offer is already worded, so it goes when the language changes.
  const language = useTracker((state) => state.language);
  const bottom = useContext(FootClearance);
  const [height, setHeight] = useState(0);
  // An offer must not outlive a sign-out, or it would write one wearer's records into another's.
  useEffect(() => dismiss, [language]);
  return (
    <FootClearance value={offer ? bottom + height : bottom}>
      {children}
      {offer && (
        <View style={[styles.place, { bottom }]} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
          <Bar offer={offer} />
        </View>
      )}
    </FootClearance>
  );
}

const useStyles = themedStyles((colors) => ({
  place: {
    position: 'absolute',
    left: size.gutter,
    right: size.gutter,
    paddingBottom: space.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    width: '100%',
    maxWidth: size.column - 2 * size.gutter,
    paddingLeft: space.lg,
    paddingVertical: 2,
    borderRadius: radius.card,
    backgroundColor: colors.primary,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  words: { paddingVertical: space.xs },
  days: { marginTop: -space.sm, paddingRight: space.md, paddingBottom: space.sm, pointerEvents: 'none' },
  undo: { minHeight: size.target, minWidth: size.target, paddingLeft: space.sm, justifyContent: 'center' },
  underlined: { textDecorationLine: 'underline' },
}));
