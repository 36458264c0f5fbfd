import { ReadableStream } from 'node:stream/web';

/** `reply.pieces` arrive one by one, and an Error among them breaks the connection. */
export const expoFetch = { calls: [], reply: null };

export async function fetch(url, init) {
  if (!(init.body instanceof ArrayBuffer)) throw new TypeError('Unsupported BodyInit type');
  expoFetch.calls.push({ url, ...init });
  if (!expoFetch.reply) throw new Error('fetch failed: The Internet connection appears to be offline.');
  const pieces = [...expoFetch.reply.pieces];
  const body = new ReadableStream({
    pull(controller) {
      const piece = pieces.shift();
      if (piece instanceof Error) controller.error(piece);
      else if (piece) controller.enqueue(Uint8Array.from(piece));
      else controller.close();
    },
  });
  return {
    status: expoFetch.reply.status,
    headers: new Headers({ 'content-type': expoFetch.reply.status === 200 ? 'video/mp4' : 'application/json' }),
    body,
  };
}

export function reset() {
  Object.assign(expoFetch, { calls: [], reply: null });
}
