import { type Href, router } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { Platform, StyleSheet, type TextStyle, useWindowDimensions } from 'react-native';

import { useIsInView } from '@/hooks/useIsInView';
import { t } from '@/lib/domain/language';
import { size, typography } from '@/theme';

import { IconButton } from './Button';
import { Row, Stack } from './Layout';
import { LARGE_TYPE_SCALE, Text } from './Text';

/** Closes the screen. After a direct link no screen lies under it, so `fallback` takes its place. */
export function goBack(fallback: Href): void {
  if (router.canDismiss()) router.back();
  else router.replace(fallback);
}

/** Names the browser's tab. */
export function usePageTitle(pageTitle: string): void {
  const inView = useIsInView();
  useEffect(() => {
    if (Platform.OS === 'web' && inView) document.title = `${pageTitle} · Aligner Tracker`;
  }, [pageTitle, inView]);
}

/** On a narrow phone, a title that shares its line with buttons is set smaller. */
export function useTitleBesideButtons(): TextStyle | undefined {
  return useWindowDimensions().width < 360 ? styles.narrow : undefined;
}

interface TitleBlockProps {
  title: string;
  eyebrow?: string;
  /** Shows a back button, and says where it leads after a direct link. */
  back?: Href;
  trailing?: ReactNode;
  /** Sits beside the eyebrow. For a status whose words could crowd the title. */
  badge?: ReactNode;
  /** The browser tab's title, where the heading would make a poor one. */
  pageTitle?: string;
}

/** About 30 characters of the title's type span this many times its size. */
const SENTENCE_EMS = 11;
const EYEBROW_SCALE = 1.3;

/** A heading that is a sentence. It keeps one height as its words change, so nothing below it moves under a finger. */
export function SentenceTitle({
  title,
  eyebrow,
  trailing,
  pageTitle = title,
}: Omit<TitleBlockProps, 'back' | 'badge'>): ReactNode {
  usePageTitle(pageTitle);
  const { width, fontScale } = useWindowDimensions();
  const room = width - 2 * size.gutter;
  const fontSize = Math.min(typography.title.fontSize, Math.floor(room / SENTENCE_EMS));
  const eyebrowRoom = 2 * typography.eyebrow.lineHeight * Math.min(fontScale, EYEBROW_SCALE);
  // Enlarged, a long sentence takes two lines and a short one does not.
  const minHeight = fontScale > 1 ? 2 * typography.title.lineHeight * Math.min(fontScale, LARGE_TYPE_SCALE) : 0;
  return (
    <Stack gap="xs">
      <Row style={{ minHeight: eyebrowRoom }}>
        <Text variant="eyebrow" grow maxFontSizeMultiplier={EYEBROW_SCALE}>
          {eyebrow}
        </Text>
        {trailing}
      </Row>
      <Text variant="title" level={1} style={{ fontSize, minHeight }}>
        {title}
      </Text>
    </Stack>
  );
}

export function TitleBlock({ title, eyebrow, back, trailing, badge, pageTitle = title }: TitleBlockProps): ReactNode {
  usePageTitle(pageTitle);
  const besideButtons = useTitleBesideButtons();
  return (
    <Row gap="md">
      {back ? (
        <IconButton
          icon="chevron-left"
          label={t('Back', { context: 'go back' })}
          variant="tile"
          onPress={() => goBack(back)}
          testID="back"
        />
      ) : null}
      <Stack gap="none" grow>
        {eyebrow ? (
          <Row>
            <Text variant="eyebrow" grow maxFontSizeMultiplier={EYEBROW_SCALE}>
              {eyebrow}
            </Text>
            {badge}
          </Row>
        ) : null}
        <Text variant={back ? 'title' : 'display'} level={1} style={back ? besideButtons : undefined}>
          {title}
        </Text>
      </Stack>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  narrow: { fontSize: 25, lineHeight: 30 },
});
