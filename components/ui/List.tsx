import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { haptic } from '@/lib/device/alerts/haptics';
import { radius, size, space, themedStyles } from '@/theme';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Divider, Row, Stack } from './Layout';
import { Sentence } from './Sentence';
import { SwitchMark } from './SwitchMark';
import { Tappable } from './Tappable';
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

interface RowContent {
  title: string;
  subtitle?: string;
  icon?: IconName;
  danger?: boolean;
  disabled?: boolean;
  testID?: string;
}

/** Past this, a row has no room for its icon, and its value moves under the title. */
const LARGE_TEXT = 1.3;
/** A value also moves under the title when it would leave less than this, which is one long German word. */
const LONG_WORD_WIDTH = 124;

function RowWords({ title, subtitle, icon, danger, value }: RowContent & { value?: string }): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const large = fontScale > LARGE_TEXT;
  const ink = danger ? 'danger' : 'ink';
  return (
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
    </>
  );
}

export interface ListRowProps extends RowContent {
  /** A figure or a short state at the end of the row. */
  value?: string;
  /** Takes the chevron's place. False leaves it empty. */
  trailing?: ReactNode;
  onPress?(): void;
  'aria-label'?: string;
}

export function ListRow({
  trailing,
  onPress,
  testID,
  disabled,
  'aria-label': label,
  ...lead
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const content = (
    <>
      <RowWords {...lead} />
      {trailing ?? (onPress && <Icon name="chevron-right" size={20} color="inkMuted" />)}
    </>
  );
  return onPress ? (
    <Tappable onPress={onPress} disabled={disabled} aria-label={label} testID={testID} style={styles.row}>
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

export interface SwitchRowProps extends RowContent {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch. */
export function SwitchRow({ value, onChange, testID, disabled, ...lead }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const flip = (): void => {
    haptic('select');
    onChange(!value);
  };
  return (
    <Tappable role="switch" aria-checked={value} onPress={flip} disabled={disabled} testID={testID} style={styles.row}>
      <RowWords {...lead} />
      <SwitchMark on={value} />
    </Tappable>
  );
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
}));
