// The one place where requests leave the app, and where every reply is checked before anything uses it.
import type { AxiosRequestConfig, AxiosResponse } from 'axios';
import { z } from 'zod';

import { currentLanguage, t } from '@/lib/domain/language';
import { SECOND } from '@/lib/domain/time/units';

/** A call that failed. The message is fit to show. */
export class ApiError extends Error {
  constructor(
    /** Null when no reply came from the server. */
    readonly status: number | null,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export interface ApiRequest<Reply> extends AxiosRequestConfig {
  /** What the server answers. Anything else, such as a hotel's sign-in page, fails the call. */
  reply: z.ZodType<Reply>;
  /** For a download: the content type that it must have. Its `reply` is `BYTES_REPLY`. */
  download?: string;
}

export type Send = <Reply>(request: ApiRequest<Reply>) => Promise<Reply>;

export function posting<Reply>(url: string, data: object, reply: z.ZodType<Reply>): ApiRequest<Reply> {
  return { method: 'POST', url, data, reply };
}

/** Only the server's own word that an account was deleted counts. Any other failure leaves its records alone. */
export function saysDeleted(error: unknown): boolean {
  return error instanceof ApiError && error.status === 410 && error.code === 'account_deleted';
}

/** A 204. A proxy's blank 200 is no receipt. */
export const EMPTY_REPLY = z.undefined();
export const BYTES_REPLY = z.custom<ArrayBuffer>((data) => Boolean((data as ArrayBuffer | null)?.byteLength));

/** React Native's client would otherwise wait for ever. */
const TIMEOUT = 20 * SECOND;

const errorReplySchema = z.object({ code: z.string(), message: z.string() });

/** A download's error arrives as bytes, like its content. */
function errorBody(data: unknown): unknown {
  try {
    return data instanceof ArrayBuffer ? JSON.parse(new TextDecoder().decode(data)) : data;
  } catch {
    return null;
  }
}

function failureOf(response: AxiosResponse | undefined): ApiError {
  if (!response)
    return new ApiError(null, 'unreachable', t('The server cannot be reached. Check your connection and try again.'));
  const { data: refusal } = errorReplySchema.safeParse(errorBody(response.data));
  return refusal
    ? new ApiError(response.status, refusal.code, refusal.message)
    : new ApiError(response.status, 'unexpected_reply', t('The server had a problem. Try again in a moment.'));
}

export function unexpectedReply(): ApiError {
  const message = t('The reply did not come from the server. Check your connection and try again.');
  return new ApiError(null, 'unexpected_reply', message);
}

export function senderOver(baseURL: string): Send {
  return async ({ reply, download, ...request }) => {
    // Loaded by the first call, so that a start does not wait for it. Offline, a browser may fail to fetch it.
    const { default: axios, isAxiosError } = await import('axios').catch(() => Promise.reject(failureOf(undefined)));
    const { status, data, headers } = await axios
      .request({
        baseURL,
        timeout: TIMEOUT,
        ...request,
        ...(download && { responseType: 'arraybuffer' }),
        headers: { ...request.headers, 'Accept-Language': currentLanguage() },
      })
      .catch((error: unknown) => Promise.reject(isAxiosError(error) ? failureOf(error.response) : error));
    const checked = reply.safeParse(status === 204 ? undefined : data);
    if (checked.success && (!download || String(headers['content-type']).startsWith(download))) return checked.data;
    throw unexpectedReply();
  };
}
