import type { AxiosRequestConfig } from 'axios';

/** A browser's XMLHttpRequest takes bytes of any size. */
export function transportFor(): AxiosRequestConfig {
  return {};
}
