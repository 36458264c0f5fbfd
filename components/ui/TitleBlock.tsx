import { type Href, router } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { Platform } from 'react-native';

import { IconButton } from './Button';
import { Row, Stack } from './Layout';
import { Text } from './Text';

/** After a direct link there is nothing to go back to, so this goes to `fallback`. */
export function goBack(fallback: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

/** Names the browser's tab. */
export function usePageTitle(pageTitle: string): void {
  useEffect(() => {
    if (Platform.OS === 'web') document.title = `${pageTitle} · Aligner Tracker`;
  }, [pageTitle]);
}

export interface TitleBlockProps {
  title: string;
  eyebrow?: string;
  /** Shows a back button, and says where it leads after a direct link. */
  back?: Href;
  /** Replaces what the back button does, to ask first or to step back within the screen. */
  onBack?(): void;
  trailing?: ReactNode;
  /** The browser tab's title, where the heading would make a poor one. */
  pageTitle?: string;
  /** For a heading that is a sentence: smaller, and on a line of its own under the eyebrow and `trailing`. */
  sentence?: boolean;
}

export function TitleBlock({
  title,
  eyebrow,
  back,
  onBack,
  trailing,
  pageTitle = title,
  sentence,
}: TitleBlockProps): ReactNode {
  usePageTitle(pageTitle);

  const leave = onBack ?? (back && (() => goBack(back)));
  const above = eyebrow ? <Text variant="eyebrow">{eyebrow}</Text> : null;
  const heading = (
    <Text variant={leave || sentence ? 'title' : 'display'} level={1}>
      {title}
    </Text>
  );

  if (sentence)
    return (
      <Stack gap="xs">
        <Row justify="space-between" wrap>
          {above}
          {trailing}
        </Row>
        {heading}
      </Stack>
    );
  return (
    <Row gap="md">
      {leave ? <IconButton icon="chevron-left" label="Back" variant="tile" onPress={leave} testID="back" /> : null}
      <Stack gap="none" grow>
        {above}
        {heading}
      </Stack>
      {trailing}
    </Row>
  );
}
