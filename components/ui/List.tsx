import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { Animated, Platform, Switch, useWindowDimensions, View } from 'react-native';

import { useEased } from '@/hooks/useMotion';
import { haptic } from '@/lib/device/alerts/haptics';
import { radius, size, space, themedStyles, useTheme } from '@/theme';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Divider, Row, Stack } from './Layout';
import { Sentence } from './Sentence';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

interface ListGroupProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

/** Rows in one card, with a line between them. */
export function ListGroup({ title, footer, children }: ListGroupProps): ReactNode {
  const styles = useStyles();
  return (
    <Stack gap="sm">
      {title ? (
        <Text variant="eyebrow" level={2} style={styles.title}>
          {title}
        </Text>
      ) : null}
      <Card flush gap="none" style={styles.group}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={isValidElement(row) ? row.key : index}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footer ? (
        <Text variant="caption" style={styles.footer}>
          {footer}
        </Text>
      ) : null}
    </Stack>
  );
}

export interface ListRowProps extends Pick<TappableProps, 'onPress' | 'disabled' | 'role' | 'aria-checked' | 'testID'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  danger?: boolean;
  /** A figure or a short state at the end of the row. */
  value?: string;
  /** Takes the chevron's place. False leaves it empty. */
  trailing?: ReactNode;
  'aria-label'?: string;
}

/** Past this, a row has no room for its icon, and its value moves under the title. */
const LARGE_TEXT = 1.3;
/** A value also moves under the title when it would leave less than this, which is one long German word. */
const LONG_WORD_WIDTH = 124;

export function ListRow({ title, subtitle, icon, danger, value, trailing, ...row }: ListRowProps): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const large = fontScale > LARGE_TEXT;
  const ink = danger ? 'danger' : 'ink';
  const { onPress, 'aria-label': label, testID } = row;
  const content = (
    <>
      {icon && !large && (
        <View style={styles.iconTile}>
          <Icon name={icon} size={20} color={ink} />
        </View>
      )}
      <Row gap="md" grow wrap style={{ rowGap: 0 }}>
        <Stack gap="none" style={[styles.words, { flexBasis: large ? '100%' : LONG_WORD_WIDTH * fontScale }]}>
          <Text variant="label" color={ink}>
            {title}
          </Text>
          {subtitle ? <Sentence>{subtitle}</Sentence> : null}
        </Stack>
        {value ? (
          <Text variant="label" tabular>
            {value}
          </Text>
        ) : null}
      </Row>
      {trailing ?? (onPress && <Icon name="chevron-right" size={20} color="inkMuted" />)}
    </>
  );
  return onPress ? (
    <Tappable {...row} style={styles.row}>
      {content}
    </Tappable>
  ) : (
    <View
      accessible={!trailing}
      accessibilityLabel={label}
      role={label ? 'group' : undefined}
      testID={testID}
      style={styles.row}
    >
      {content}
    </View>
  );
}

const KNOB_TRAVEL = 20;

/** react-native-web's switch is a checkbox input, which may not sit inside the row that is the real control. */
function DrawnSwitch({ on }: { on: boolean }): ReactNode {
  const styles = useStyles();
  const translateX = useEased(on ? KNOB_TRAVEL : 0, 150);
  return (
    <View style={[styles.track, on && styles.trackOn]}>
      <Animated.View style={[styles.knob, { transform: [{ translateX }] }]} />
    </View>
  );
}

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'disabled' | 'testID'> {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch. The one at its end is only a picture. */
export function SwitchRow({ value, onChange, ...row }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const flip = (): void => {
    haptic('select');
    onChange(!value);
  };
  const picture = (
    <View aria-hidden style={styles.inert}>
      {Platform.OS === 'web' ? (
        <DrawnSwitch on={value} />
      ) : (
        <Switch value={value} trackColor={{ true: colors.sage, false: colors.outline }} thumbColor={colors.knob} />
      )}
    </View>
  );
  return <ListRow {...row} role="switch" aria-checked={value} onPress={flip} trailing={picture} />;
}

const useStyles = themedStyles((colors) => ({
  title: { marginTop: space.sm, paddingHorizontal: space.xs },
  footer: { paddingHorizontal: space.xs },
  group: { paddingHorizontal: space.lg - 1, paddingVertical: 2 },
  row: {
    minHeight: size.control + space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md - 2,
    borderRadius: radius.sm,
  },
  words: { flexGrow: 1, flexShrink: 1 },
  iconTile: { padding: space.sm, borderRadius: radius.control - 2, backgroundColor: colors.track },
  inert: { pointerEvents: 'none' },
  track: { width: 50, padding: 3, borderRadius: radius.pill, backgroundColor: colors.outline },
  trackOn: { backgroundColor: colors.sage },
  knob: { width: 24, height: 24, borderRadius: radius.pill, backgroundColor: colors.knob },
}));
