import type { ReactNode } from 'react';

import type { ChartLabelProps } from './ChartLabel';

/** The bare element that react-native-svg would make. A page has some forty, and the library's wrapper is slow. */
export function ChartLabel(props: ChartLabelProps): ReactNode {
  return <text {...props} />;
}
