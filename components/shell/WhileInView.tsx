import type { ReactNode } from 'react';

/** On a phone, react-native-screens takes a covered screen out of view and `freezeOnBlur` stops its redraws. */
export function WhileInView({ children }: { children: ReactNode }): ReactNode {
  return children;
}
