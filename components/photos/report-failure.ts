import Toast from 'react-native-toast-message';

import { Refusal } from '@/lib/domain/records/context';
import { ApiError } from '@/lib/sync/http';

/** The error's own words if they were written for the wearer, and otherwise `fallback`. */
export function messageOf(error: unknown, fallback: string): string {
  return error instanceof Refusal || error instanceof ApiError ? error.message : fallback;
}

export function reportFailure(error: unknown, fallback: string): void {
  Toast.show({ type: 'error', text1: messageOf(error, fallback) });
}
