import type { ReactNode } from 'react';
import { View } from 'react-native';

import { t } from '@/lib/domain/language';
import { type ColorName, radius, space, themedStyles } from '@/theme';

import { Button, type ButtonProps, IconButton } from './Button';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';

const TONES = {
  info: { icon: 'info-outline', ink: 'sageText' },
  success: { icon: 'check-circle', ink: 'sageText' },
  warning: { icon: 'warning-amber', ink: 'clayText' },
  danger: { icon: 'error-outline', ink: 'danger' },
} satisfies Record<string, { icon: IconName; ink: ColorName }>;

export interface BannerProps {
  tone?: keyof typeof TONES;
  icon?: IconName;
  title?: string;
  message?: string;
  /** Secondary buttons, unless one names its variant. */
  actions?: ButtonProps[];
  onDismiss?(): void;
  children?: ReactNode;
  testID?: string;
}

export function Banner({
  tone = 'info',
  icon,
  title,
  message,
  actions,
  onDismiss,
  children,
  testID,
}: BannerProps): ReactNode {
  const styles = useStyles();
  return (
    <View testID={testID} style={[styles.banner, styles[tone]]}>
      <Row gap="md" align="flex-start">
        <Icon name={icon ?? TONES[tone].icon} size={20} color={TONES[tone].ink} />
        <Stack role={tone === 'danger' ? 'alert' : 'status'} gap="xs" grow>
          {title ? <Text variant="label">{title}</Text> : null}
          {message ? (
            <Text variant="caption" color="ink">
              {message}
            </Text>
          ) : null}
        </Stack>
        {onDismiss && <IconButton icon="close" label={t('Dismiss')} onPress={onDismiss} style={styles.dismiss} />}
      </Row>
      {children}
      {actions?.length ? (
        <Row wrap>
          {actions.map((action) => (
            <Button key={action.label} variant="secondary" {...action} />
          ))}
        </Row>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  banner: { gap: space.md, padding: space.lg - 2, borderRadius: radius.card, borderWidth: 1 },
  info: { backgroundColor: colors.sageTint, borderColor: colors.sageSoft },
  success: { backgroundColor: colors.sageTint, borderColor: colors.sage },
  warning: { backgroundColor: colors.clayTint, borderColor: colors.claySoft },
  danger: { backgroundColor: colors.dangerTint, borderColor: colors.danger },
  dismiss: { margin: -space.md },
}));
