import { Activity, type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

import { afterPaint } from './after-paint';

/** Shows its children a frame after the screen, each time that the screen comes into view. */
export function BelowTheFold({ children }: { children: ReactNode }): ReactNode {
  const [isShown, setIsShown] = useState(false);
  // Holding the last height keeps the scroll position of a screen that is returned to.
  const [height, setHeight] = useState(0);
  useEffect(() => {
    const cancel = afterPaint(() => setIsShown(true));
    return () => {
      cancel();
      setIsShown(false);
    };
  }, []);
  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height || height)}
      style={!isShown && { minHeight: height }}
    >
      <Activity mode={isShown ? 'visible' : 'hidden'}>{children}</Activity>
    </View>
  );
}
