import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { radius, space, themedStyles, useTheme } from '@/theme';

import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BlankStateProps {
  icon?: IconName;
  /** A spinner in the icon's place. */
  busy?: boolean;
  title: string;
  message?: string;
  action?: ButtonProps;
  children?: ReactNode;
  testID?: string;
}

/** What is missing, and what to do next. It sits as well in a card as on a screen of its own. */
export function BlankState({ icon, busy, title, message, action, children, testID }: BlankStateProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View testID={testID} style={styles.blank}>
      <View style={styles.disc}>
        {busy && <ActivityIndicator aria-hidden color={colors.sageText} />}
        {icon && <Icon name={icon} size={32} color="sageText" />}
      </View>
      <Text variant="title" level={2} align="center">
        {title}
      </Text>
      {message ? (
        <Text color="inkMuted" align="center" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  blank: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xl,
  },
  disc: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.sageSoft,
    backgroundColor: colors.sageTint,
  },
  message: { maxWidth: 320 },
  action: { marginTop: space.md, paddingHorizontal: space.xl },
}));
