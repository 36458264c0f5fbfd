import axios, { type AxiosInstance, type AxiosRequestConfig, isAxiosError } from 'axios';

import { SECOND } from '@/lib/domain/time/units';

/** A call that failed. The message is fit to show. */
export class ApiError extends Error {
  constructor(
    /** Null when no reply came. */
    readonly status: number | null,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export type Send = <Reply>(request: AxiosRequestConfig) => Promise<Reply>;

export function createHttp(baseURL: string): AxiosInstance {
  // React Native's client would otherwise wait for ever.
  return axios.create({ baseURL, timeout: 20 * SECOND });
}

/** A download's error arrives as bytes, like its content. */
function errorBody(data: unknown): { code?: unknown; message?: unknown } {
  try {
    return (data instanceof ArrayBuffer ? JSON.parse(new TextDecoder().decode(data)) : data) ?? {};
  } catch {
    return {};
  }
}

export function senderOver(http: AxiosInstance): Send {
  return async (request) => {
    try {
      return (await http.request(request)).data;
    } catch (error) {
      if (!isAxiosError(error)) throw error;
      if (!error.response)
        throw new ApiError(null, 'unreachable', 'The server cannot be reached. Check your connection and try again.');
      const { code, message } = errorBody(error.response.data);
      if (typeof code === 'string' && typeof message === 'string')
        throw new ApiError(error.response.status, code, message);
      throw new ApiError(error.response.status, 'unexpected_reply', 'The server had a problem. Try again in a moment.');
    }
  };
}
