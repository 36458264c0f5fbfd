import type { ReactNode } from 'react';
import { Path, type PathProps, Text } from 'react-native-svg';

import type { Caption } from '@/lib/domain/stats/chart/layout';

/** A path that is left out when there is nothing to draw. */
export function Shape({ d, paint }: { d: string; paint: PathProps }): ReactNode {
  return d !== '' && <Path d={d} {...paint} />;
}

/** Their font, ink and alignment come from the group around them. */
export function Captions({ captions }: { captions: Caption[] }): ReactNode {
  return captions.map(({ x, y, text }, index) => (
    <Text key={index} x={x} y={y}>
      {text}
    </Text>
  ));
}
