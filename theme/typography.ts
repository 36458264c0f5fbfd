import { CormorantGaramond_500Medium_Italic } from '@expo-google-fonts/cormorant-garamond/500Medium_Italic';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { FontDisplay, useFonts } from 'expo-font';
import { Platform, type TextStyle } from 'react-native';

const FILES = { Inter_400Regular, Inter_600SemiBold, CormorantGaramond_500Medium_Italic };
const SOURCES = Object.fromEntries(
  Object.entries(FILES).map(([name, uri]) => [name, { uri, display: FontDisplay.SWAP }]),
);

/** Whether text can be drawn. A phone cannot swap a font in later, so it waits; a browser never does. */
export function useAppFonts(): boolean {
  const [loaded, error] = useFonts({ ...SOURCES, ...MaterialIcons.font });
  return Platform.OS === 'web' || loaded || error !== null;
}

/** A browser paints in the fallback until the font has arrived. */
function family(name: string, fallback: string): string {
  return Platform.OS === 'web' ? `${name}, ${fallback}` : name;
}

/** Each weight is a family of its own, so `fontWeight` is never set. */
export const fonts = {
  regular: family('Inter_400Regular', 'system-ui, sans-serif'),
  strong: family('Inter_600SemiBold', 'system-ui, sans-serif'),
  display: family('CormorantGaramond_500Medium_Italic', 'Georgia, serif'),
} as const;

export const typography = {
  display: { fontFamily: fonts.display, fontSize: 38, lineHeight: 44 },
  title: { fontFamily: fonts.display, fontSize: 31, lineHeight: 37 },
  hero: { fontFamily: fonts.strong, fontSize: 31, lineHeight: 38, letterSpacing: -0.6, fontVariant: ['tabular-nums'] },
  figure: {
    fontFamily: fonts.strong,
    fontSize: 25,
    lineHeight: 31,
    letterSpacing: -0.4,
    fontVariant: ['tabular-nums'],
  },
  heading: { fontFamily: fonts.strong, fontSize: 18, lineHeight: 24 },
  label: { fontFamily: fonts.strong, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fonts.regular, fontSize: 11, lineHeight: 15 },
  eyebrow: { fontFamily: fonts.strong, fontSize: 11, lineHeight: 16, letterSpacing: 1.3, textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
