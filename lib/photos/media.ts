import { MINUTE } from '@/lib/domain/time/units';
import { sendSignedIn } from '@/lib/sync/signed-in';

/** A photo on a weak signal takes longer than the usual call is given. */
const TRANSFER_TIMEOUT = 2 * MINUTE;

export async function uploadCiphertext(userId: string, id: string, ciphertext: Uint8Array): Promise<void> {
  const headers = { 'Content-Type': 'application/octet-stream' };
  // axios sends the whole buffer behind a view, so the view is copied to one of its own.
  const data = new Uint8Array(ciphertext).buffer;
  const reply = await sendSignedIn<unknown>(
    // A photo's bytes never change, so a copy that differs has decayed here and must not replace the server's.
    { method: 'PUT', url: `/media/${id}`, params: { keep: true }, data, headers, timeout: TRANSFER_TIMEOUT },
    userId,
  );
  // The server's reply is empty. A page in its place is a hotel's sign-in portal, which has stored nothing.
  if (reply) throw new Error('The reply did not come from the server.');
}

export async function downloadCiphertext(userId: string, id: string): Promise<Uint8Array> {
  const request = { url: `/media/${id}`, responseType: 'arraybuffer', timeout: TRANSFER_TIMEOUT } as const;
  return new Uint8Array(await sendSignedIn<ArrayBuffer>(request, userId));
}
