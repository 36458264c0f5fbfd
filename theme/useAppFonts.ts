import { CormorantGaramond_500Medium_Italic } from '@expo-google-fonts/cormorant-garamond/500Medium_Italic';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { FontDisplay, useFonts } from 'expo-font';
import { Platform } from 'react-native';

const FILES = { Inter_400Regular, Inter_600SemiBold, CormorantGaramond_500Medium_Italic };
const SOURCES = Object.fromEntries(
  Object.entries(FILES).map(([name, uri]) => [name, { uri, display: FontDisplay.SWAP }]),
);

/** Whether text can be drawn. A phone cannot swap a font in later, so it waits; a browser never does. */
export function useAppFonts(): boolean {
  const [loaded, error] = useFonts({ ...SOURCES, ...MaterialIcons.font });
  return Platform.OS === 'web' || loaded || error !== null;
}
