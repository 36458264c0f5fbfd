import { type ReactNode, useEffect, useState } from 'react';
import Toast from 'react-native-toast-message';

import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/confirm';
import { ErrorText } from '@/components/ui/FieldFrame';
import { Row } from '@/components/ui/Layout';
import { useToday } from '@/hooks/useClock';
import { useKeyring, useRecordStore } from '@/hooks/usePhotos';
import { messageOf, useMutation } from '@/hooks/useServerCall';
import { shareFile } from '@/lib/device/files/share-file';
import { t } from '@/lib/domain/language';
import type { GalleryPhoto } from '@/lib/domain/photos/gallery';
import { type ExportProgress, exportTimelapse } from '@/lib/photos/timelapse';

interface TimelapseExportProps {
  photos: GalleryPhoto[];
  frameRate: number;
  onStart(): void;
}

function progressText({ step, done }: ExportProgress): string {
  if (done === undefined) return t('Making the video');
  const percent = Math.floor(done * 100);
  return step === 'decrypting' ? t('Decrypting {percent}%', { percent }) : t('Sending {percent}%', { percent });
}

export function TimelapseExport({ photos, frameRate, onStart }: TimelapseExportProps): ReactNode {
  const store = useRecordStore();
  const { data: keyring = {} } = useKeyring();
  const today = useToday();
  const [progress, onProgress] = useState<ExportProgress>({ step: 'decrypting', done: 0 });

  const job = useMutation({
    async mutationFn({ signal }: AbortController) {
      const content = await exportTimelapse(store!, keyring, { photos, frameRate, signal, onProgress });
      await shareFile({ name: `smile-time-lapse-${today}.mp4`, mimeType: 'video/mp4', content });
    },
    // Leaving the player stops the job too, as when a tapped alert covers it.
    onError(_, { signal }) {
      if (signal.aborted) Toast.show({ type: 'info', text1: t('The export was stopped') });
    },
  });
  const stopper = job.variables;
  useEffect(() => () => stopper?.abort(), [stopper]);

  async function askAndExport(): Promise<void> {
    const agreed = await confirm({
      title: t('Send these photos to the server?'),
      message: t(
        'To make the video, {count, plural, one {# photo is} other {# photos are}} decrypted and sent to the server. It holds them in memory while it works and stores nothing. The video itself is not encrypted.',
        { count: photos.length },
      ),
      confirmLabel: t('Send and export'),
    });
    if (!agreed) return;
    onStart();
    job.mutate(new AbortController());
  }

  return (
    <>
      {job.error && <ErrorText message={messageOf(job.error, t('The video could not be saved. Try again.'))} />}
      <Row wrap>
        <Button
          grow
          icon="ios-share"
          label={job.isPending ? progressText(progress) : t('Export as MP4')}
          busy={job.isPending}
          aria-live="polite"
          onPress={askAndExport}
          testID="export-timelapse"
        />
        {/* Forgetting the job also stops it, through the effect above. */}
        {job.isPending && <Button variant="secondary" label={t('Cancel')} onPress={job.reset} />}
      </Row>
    </>
  );
}
