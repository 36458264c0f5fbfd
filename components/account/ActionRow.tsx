import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import Toast from 'react-native-toast-message';

import { ListRow, type ListRowProps } from '@/components/ui/List';
import { useMutation } from '@/hooks/useServerCall';
import { useTheme } from '@/theme';

interface ActionRowProps extends Pick<ListRowProps, 'icon' | 'title' | 'subtitle' | 'danger' | 'testID'> {
  action(): Promise<void>;
  /** Takes the subtitle's place while the action runs. */
  busyText: string;
  failureTitle: string;
}

/** A row for something that waits on the server. */
export function ActionRow({ action, busyText, failureTitle, subtitle, ...row }: ActionRowProps): ReactNode {
  const { mutate, isPending } = useMutation({
    mutationFn: action,
    onError: ({ message }) => Toast.show({ type: 'error', text1: failureTitle, text2: message }),
  });
  const { colors } = useTheme();
  const spinner = isPending && <ActivityIndicator aria-hidden color={colors.inkMuted} />;
  return <ListRow {...row} trailing={spinner} subtitle={isPending ? busyText : subtitle} onPress={() => mutate()} />;
}
