import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useConventions } from '@/hooks/useClock';
import { useAllRecords } from '@/hooks/useRecords';
import { saveRepair } from '@/hooks/useRepair';
import { t } from '@/lib/domain/language';
import type { Forgotten } from '@/lib/domain/wear/questions/forgotten';
import { answerForgotten } from '@/lib/domain/wear/questions/answers';
import { wordForgotten } from '@/lib/domain/wear/questions/wording';
import { lastTap, reverseLastTap } from '@/lib/domain/wear/taps/taps';
import { LEFT_RUNNING } from '@/lib/domain/wear/timeline/facts';
import type { WearView } from '@/lib/domain/wear/view';
import { radius, size, space, themedStyles } from '@/theme';

/** With less room than this for each, the answers go one below another. */
const ANSWER_WIDTH = 120;

interface ForgottenQuestionProps {
  view: WearView;
  forgotten: Forgotten;
  /** Offers the log, for a wearer who remembers the times. */
  linksToLog?: boolean;
}

/** One question about a whole stretch without taps. Any of its answers mends the stretch at a tap. */
export function ForgottenQuestion({ view, forgotten, linksToLog }: ForgottenQuestionProps): ReactNode {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const flexBasis = width - 4 * size.gutter < 2 * ANSWER_WIDTH * fontScale ? '100%' : '45%';
  const { title, answers } = wordForgotten(view, forgotten, useConventions());
  const records = useAllRecords();
  const tap = records && lastTap(records);
  // After a forgotten In, a toggle link or a widget's one button records the next Out as an In.
  const mayBeReversed = tap?.side === 'in' && tap.at === forgotten.to && view.now - tap.at < LEFT_RUNNING.out;
  return (
    <Card
      tone={forgotten.parts.every(({ byNight }) => byNight) ? 'sage' : 'clay'}
      role="group"
      aria-label={title}
      testID={forgotten.side === 'in' ? 'long-session' : 'long-gap'}
    >
      <Text variant="label" role="status">
        {title}
      </Text>
      <Row wrap align="stretch">
        {answers.map(({ answer, label, effect, done }, index) => {
          const ink = index === 0 ? 'onPrimary' : undefined;
          return (
            <Tappable
              key={answer}
              onPress={() => saveRepair(answerForgotten(forgotten, answer), done)}
              style={[styles.answer, { flexBasis }, index === 0 && styles.likeliest]}
              testID={`answer-${answer}`}
            >
              <Text variant="caption" strong color={ink ?? 'ink'}>
                {label}
              </Text>
              <Text variant="small" color={ink}>
                {effect}
              </Text>
            </Tappable>
          );
        })}
      </Row>
      {linksToLog && (
        <Row wrap justify="center" gap="lg" style={styles.link}>
          <Button
            variant="link"
            label={t('I know the times')}
            onPress={() => router.push(`/log/${forgotten.parts[0].date}`)}
            testID="enter-times"
          />
          {mayBeReversed && (
            <Button
              variant="link"
              label={t('That In was an Out')}
              onPress={() => saveRepair(reverseLastTap, t('Counted as an Out'))}
              testID="reverse-tap"
            />
          )}
        </Row>
      )}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  answer: {
    flexGrow: 1,
    minHeight: size.control,
    justifyContent: 'center',
    paddingHorizontal: space.md - 2,
    paddingVertical: space.sm - 2,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  likeliest: { backgroundColor: colors.primary, borderColor: colors.primary },
  link: { marginVertical: -space.sm, rowGap: 0 },
}));
