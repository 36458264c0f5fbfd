import { transportFor } from '@/lib/device/network/large-body';
import { newId } from '@/lib/device/crypto/random';
import { t } from '@/lib/domain/language';
import { joinBytes, totalLength } from '@/lib/domain/photos/bytes';
import { framingOf } from '@/lib/domain/photos/framing';
import type { GalleryPhoto } from '@/lib/domain/photos/gallery';
import type { Keyring } from '@/lib/domain/photos/keys';
import { MAX_TIMELAPSE_BYTES } from '@/lib/domain/photos/limits';
import { Refusal } from '@/lib/domain/records/records';
import type { Framing } from '@/lib/domain/records/photos';
import { formatMegabytes } from '@/lib/domain/sizes';
import { MINUTE } from '@/lib/domain/time/units';
import type { RecordStore } from '@/lib/store/record-store';
import { BYTES_REPLY } from '@/lib/sync/http';
import { sendSignedIn } from '@/lib/sync/signed-in';

import { openAsJpeg, PhotoUnavailable } from './vault';

const EXPORT_TIMEOUT = 15 * MINUTE;

export interface ExportProgress {
  step: 'decrypting' | 'sending' | 'encoding';
  /** Of this step, from 0 to 1, where that is known. */
  done?: number;
}

interface TimelapseOrder {
  photos: GalleryPhoto[];
  frameRate: number;
  signal: AbortSignal;
  onProgress(progress: ExportProgress): void;
}

/** The server does the framing, since a phone could do it only by writing the decrypted photo to a file. */
interface Frame {
  jpeg: Uint8Array;
  framing: Framing;
}

/** Built by hand because React Native's FormData takes only files, and a frame must never be one. */
function multipartBody(frames: Frame[], boundary: string): ArrayBuffer {
  const text = (content: string): Uint8Array => new TextEncoder().encode(content);
  const part = `--${boundary}\r\nContent-Disposition: form-data;`;
  const pieces = frames.flatMap(({ jpeg, framing }) => [
    text(`${part} name="framing"\r\n\r\n${JSON.stringify(framing)}\r\n`),
    text(`${part} name="frame"; filename="frame.jpg"\r\nContent-Type: image/jpeg\r\n\r\n`),
    jpeg,
    text('\r\n'),
  ]);
  pieces.push(text(`--${boundary}--\r\n`));
  if (totalLength(pieces) > MAX_TIMELAPSE_BYTES) {
    throw new Refusal(
      t('These photos come to more than {size}. Choose fewer of them.', { size: formatMegabytes(MAX_TIMELAPSE_BYTES) }),
    );
  }
  return joinBytes(pieces);
}

async function decryptAll(store: RecordStore, keyring: Keyring, order: TimelapseOrder): Promise<Frame[]> {
  const frames: Frame[] = [];
  for (const photo of order.photos) {
    if (order.signal.aborted) throw new Refusal(t('The export was cancelled.'));
    order.onProgress({ step: 'decrypting', done: frames.length / order.photos.length });
    try {
      frames.push({ jpeg: await openAsJpeg(store, keyring, photo), framing: framingOf(photo.data) });
    } catch (error) {
      if (!(error instanceof PhotoUnavailable)) throw error;
      throw new Refusal(
        t('Photo {number} ({place}): {reason}', {
          number: frames.length + 1,
          place: photo.placeName,
          reason: error.message,
        }),
      );
    }
  }
  return frames;
}

/** Sends the decrypted frames to the server and answers with its MP4. The caller has asked the wearer first. */
export async function exportTimelapse(
  store: RecordStore,
  keyring: Keyring,
  order: TimelapseOrder,
): Promise<Uint8Array> {
  const boundary = newId();
  const data = multipartBody(await decryptAll(store, keyring, order), boundary);
  order.onProgress({ step: 'sending' });
  const video = await sendSignedIn<ArrayBuffer>(
    {
      method: 'POST',
      url: '/timelapse',
      params: { fps: order.frameRate },
      headers: { 'Content-Type': `multipart/form-data; boundary=${boundary}` },
      data,
      ...transportFor(data),
      reply: BYTES_REPLY,
      download: 'video/mp4',
      timeout: EXPORT_TIMEOUT,
      signal: order.signal,
      onUploadProgress: ({ loaded }) => {
        const done = loaded / data.byteLength;
        order.onProgress(done < 1 ? { step: 'sending', done } : { step: 'encoding' });
      },
    },
    store.snapshot.records.userId,
  );
  return new Uint8Array(video);
}
