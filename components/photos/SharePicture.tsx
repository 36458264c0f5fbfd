import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/Button';
import { reportFailure, useMutation } from '@/hooks/useServerCall';
import { shareFile } from '@/lib/device/files/share-file';
import { t } from '@/lib/domain/language';

interface SharePictureProps {
  /** The file's, without its extension. */
  name: string;
  label: string;
  readJpeg(): Promise<Uint8Array>;
}

/** Hands an unencrypted copy to the share sheet, or in a browser downloads it. */
export function SharePicture({ name, label, readJpeg }: SharePictureProps): ReactNode {
  const { mutate } = useMutation({
    mutationFn: async () => shareFile({ name: `${name}.jpg`, mimeType: 'image/jpeg', content: await readJpeg() }),
    onError: (error) => reportFailure(error, t('The picture could not be shared. Try again.')),
  });
  return <IconButton icon="ios-share" label={label} variant="tile" onPress={() => mutate()} testID="share-picture" />;
}
