import type { AxiosRequestConfig } from 'axios';
import { fetch, type FetchRequestInit } from 'expo/fetch';

import { joinBytes } from '@/lib/domain/photos/bytes';
import { MB } from '@/lib/domain/sizes';

/**
 * React Native's XMLHttpRequest carries bodies as base64, which it builds on the JavaScript thread and which Android
 * decodes on a Java heap of some 200 MB. Above this size that is too slow, and then too large.
 */
const LARGEST_FOR_XHR = 16 * MB;

/** The library's own `arrayBuffer` holds the reply twice on that heap, and takes a broken one for whole. */
async function fetchInPieces(url: string, init: FetchRequestInit): Promise<Partial<Response>> {
  const reply = await fetch(url, init);
  const reader = reply.body!.getReader();
  const pieces: Uint8Array[] = [];
  for (let next = await reader.read(); !next.done; next = await reader.read()) pieces.push(next.value);
  return { status: reply.status, headers: reply.headers, arrayBuffer: async () => joinBytes(pieces) };
}

// Without a Request class, axios hands the bytes over as they are.
const env = { fetch: fetchInPieces, Request: null, Response: null } as unknown as AxiosRequestConfig['env'];

/** What a call with binary bodies adds to its settings. Expo's client takes plain bytes, but reports no progress. */
export function transportFor(body: ArrayBuffer): AxiosRequestConfig {
  return body.byteLength > LARGEST_FOR_XHR ? { adapter: 'fetch', env } : {};
}
