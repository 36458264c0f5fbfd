import type { ReactNode } from 'react';
import { Text } from 'react-native-svg';

export interface ChartLabelProps {
  x: number;
  y: number;
  children?: string;
}

/** Its font, ink and alignment come from the group around it. */
export function ChartLabel(props: ChartLabelProps): ReactNode {
  return <Text {...props} />;
}
