const LIGHT = {
  canvas: '#EFE8D9',
  /** Across the top of inner screens. */
  wash: '#E4E2CE',
  /** Translucent, so that the backdrop tints it. */
  card: 'rgba(255, 252, 244, 0.8)',
  /** Opaque: fields, secondary buttons and dialogs. */
  surface: '#FFFCF4',
  sheet: '#F7F2E6',
  bar: 'rgba(255, 252, 244, 0.92)',
  scrim: 'rgba(20, 27, 19, 0.5)',
  border: 'rgba(44, 54, 42, 0.1)',
  borderStrong: 'rgba(44, 54, 42, 0.18)',
  /** The edge of a control that nothing else marks out. */
  outline: '#828878',
  /** The empty part of a ring, bar or segmented control. */
  track: 'rgba(44, 54, 42, 0.09)',
  ink: '#2C362A',
  inkMuted: '#505A4B',
  primary: '#2C362A',
  onPrimary: '#FFFCF4',
  /** Only on `primary`. */
  highlight: '#C7E86A',
  sage: '#5B7A3E',
  onSage: '#FFFCF4',
  sageText: '#46612E',
  sageSoft: '#C2D0A8',
  sageTint: '#E9EDD9',
  sageGlow: '#9CB08A',
  clay: '#9A5634',
  onClay: '#FFFCF4',
  clayText: '#874828',
  claySoft: '#D9A988',
  clayTint: '#F6E6D6',
  clayGlow: '#D39B79',
  /** Inside a sage or clay outline, for wear that is close to its goal or under it. Ink is readable on both. */
  closeFill: '#D0DDB8',
  underFill: '#E4B595',
  danger: '#A63A33',
  onDanger: '#FFFCF4',
  dangerTint: '#FAE7DF',
  /** Categories in a chart. */
  chart1: '#5B7A3E',
  chart2: '#B8693F',
  chart3: '#3C7A80',
  chart4: '#A8831F',
  chart5: '#7A6390',
  knob: '#FFFCF4',
  shadow: 'rgba(44, 54, 42, 0.08)',
};

export type Colors = typeof LIGHT;
export type ColorName = keyof Colors;

const DARK: Colors = {
  canvas: '#1B241A',
  wash: '#212C1E',
  card: 'rgba(38, 50, 36, 0.88)',
  surface: '#2B3728',
  sheet: '#222D20',
  bar: 'rgba(43, 55, 40, 0.94)',
  scrim: 'rgba(6, 9, 6, 0.66)',
  border: 'rgba(239, 232, 217, 0.1)',
  borderStrong: 'rgba(239, 232, 217, 0.2)',
  outline: '#828A79',
  track: 'rgba(239, 232, 217, 0.11)',
  ink: '#EFE8D9',
  inkMuted: '#BFB8A8',
  primary: '#C7E86A',
  onPrimary: '#1B241A',
  highlight: '#1B241A',
  sage: '#9CBB76',
  onSage: '#1B241A',
  sageText: '#B3CF90',
  sageSoft: '#4A5F39',
  sageTint: '#2C3B25',
  sageGlow: '#4A6338',
  clay: '#E0A37E',
  onClay: '#1B241A',
  clayText: '#E8B493',
  claySoft: '#A56E4C',
  clayTint: '#3B3224',
  clayGlow: '#7A4A2E',
  closeFill: '#435734',
  underFill: '#7A4A2E',
  danger: '#F4A198',
  onDanger: '#1B241A',
  dangerTint: '#402B25',
  chart1: '#9CBB76',
  chart2: '#E0A37E',
  chart3: '#7DBDC0',
  chart4: '#E3CB72',
  chart5: '#B9A3D0',
  knob: '#FFFCF4',
  shadow: 'rgba(0, 0, 0, 0.24)',
};

export const PALETTES = { light: LIGHT, dark: DARK } as const;
export type Scheme = keyof typeof PALETTES;

/** Met, close, under and a short day of travel, wherever they are drawn. `ink` is for a sign or a number on the fill. */
export const TONE_COLORS = {
  met: { fill: 'sage', edge: 'sage', ink: 'onSage' },
  close: { fill: 'closeFill', edge: 'sage', ink: 'ink' },
  under: { fill: 'underFill', edge: 'clay', ink: 'ink' },
  travel: { fill: 'surface', edge: 'outline', ink: 'ink' },
} as const satisfies Record<string, Record<string, ColorName>>;

/** How much of its glow a backdrop disc shows at its strongest. Text stays readable on top. */
export const GLOW_OPACITY = 0.42;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;
export type Space = keyof typeof space;

export const radius = { sm: 8, control: 14, card: 20, bar: 22, sheet: 28, pill: 999 } as const;

export const size = { target: 44, control: 48, gutter: 16, column: 640, tabBar: 68, tabBarInset: 20 } as const;
