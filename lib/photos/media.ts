import { MINUTE } from '@/lib/domain/time/units';
import { BYTES_REPLY, EMPTY_REPLY } from '@/lib/sync/http';
import { sendSignedIn } from '@/lib/sync/signed-in';

const BYTES = 'application/octet-stream';
/** A photo on a weak signal takes longer than the usual call is given. */
const TRANSFER_TIMEOUT = 2 * MINUTE;

/** A photo's bytes never change, so of two copies that differ one is damaged. Only a sound one replaces the server's. */
export async function uploadCiphertext(
  userId: string,
  id: string,
  ciphertext: Uint8Array,
  isSound: boolean,
): Promise<void> {
  const request = {
    method: 'PUT',
    url: `/media/${id}`,
    params: { keep: !isSound },
    headers: { 'Content-Type': BYTES },
    // axios sends the whole buffer behind a view, so the view is copied to one of its own.
    data: new Uint8Array(ciphertext).buffer,
    timeout: TRANSFER_TIMEOUT,
  };
  await sendSignedIn({ ...request, reply: EMPTY_REPLY }, userId);
}

export async function downloadCiphertext(userId: string, id: string, signal?: AbortSignal): Promise<Uint8Array> {
  const request = { url: `/media/${id}`, timeout: TRANSFER_TIMEOUT, signal };
  return new Uint8Array(await sendSignedIn<ArrayBuffer>({ ...request, reply: BYTES_REPLY, download: BYTES }, userId));
}
