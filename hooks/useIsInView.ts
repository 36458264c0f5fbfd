import { NavigationContext } from 'expo-router/react-navigation';
import { useContext, useSyncExternalStore } from 'react';

/** False while another screen or tab covers this one. What lies outside every screen is always in view. */
export function useIsInView(): boolean {
  const screen = useContext(NavigationContext);
  return useSyncExternalStore(
    (check) => {
      const stops = [screen?.addListener('focus', check), screen?.addListener('blur', check)];
      return () => stops.forEach((stop) => stop?.());
    },
    () => screen?.isFocused() ?? true,
  );
}
