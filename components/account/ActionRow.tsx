import type { ReactNode } from 'react';
import Toast from 'react-native-toast-message';

import { ListRow, type ListRowProps } from '@/components/ui/List';
import { useMutation } from '@/hooks/useServerCall';

interface ActionRowProps extends Pick<ListRowProps, 'icon' | 'title' | 'subtitle' | 'danger' | 'testID'> {
  action(): Promise<void>;
  /** Takes the subtitle's place while the action runs. */
  busyText: string;
  failureTitle: string;
}

/** A row for something that waits on the server. A second press meanwhile does nothing. */
export function ActionRow({ action, busyText, failureTitle, subtitle, ...row }: ActionRowProps): ReactNode {
  const { mutate, isPending } = useMutation({
    mutationFn: action,
    onError: ({ message }) => Toast.show({ type: 'error', text1: failureTitle, text2: message }),
  });
  return <ListRow {...row} subtitle={isPending ? busyText : subtitle} onPress={() => isPending || mutate()} />;
}
