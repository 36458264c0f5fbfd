import type { RefObject } from 'react';
import type { View } from 'react-native';

/** On a phone the list knows where each of its lines is. */
export function useInView(_view: RefObject<View | null>, saidByList: boolean): boolean {
  return saidByList;
}
