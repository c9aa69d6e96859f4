export type ColorScheme = 'light' | 'dark';

const lightColors = {
  background: '#FAF7F2',
  /** Cards, inputs and the tab bar. */
  surface: '#FFFFFF',
  /** Tracks, pressed rows and neutral badges. */
  surfaceMuted: '#F0EBE2',
  /** An element drawn on `surfaceMuted`, such as the selected segment. */
  surfaceRaised: '#FFFFFF',
  text: '#14282B',
  textMuted: '#546668',
  accent: '#0B6468',
  onAccent: '#FFFFFF',
  accentSoft: '#DFEFED',
  sand: '#F6E9D0',
  success: '#1D6B43',
  successSoft: '#E0F1E4',
  warning: '#7F5008',
  warningSoft: '#FBEED3',
  danger: '#B03228',
  dangerSoft: '#FCE8E4',
  inverseSurface: '#14282B',
  onInverse: '#F4F7F6',
  inverseAccent: '#8ADFD6',
  divider: '#EAE5DC',
  /** Outline of inputs and chips. */
  border: '#D6D1C6',
  /** Outline or track of a control that has no text of its own; 3:1 against `surface`. */
  borderStrong: '#7E8E8F',
  backdrop: 'rgba(10, 28, 31, 0.45)',
  switchThumb: '#FFFFFF',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  background: '#0E1A1C',
  surface: '#18282B',
  surfaceMuted: '#223639',
  surfaceRaised: '#324B4F',
  text: '#EDF3F1',
  textMuted: '#A3B7B6',
  accent: '#6FD3C9',
  onAccent: '#06282A',
  accentSoft: '#173D3F',
  sand: '#373224',
  success: '#7FD6A0',
  successSoft: '#193A2C',
  warning: '#F0C274',
  warningSoft: '#3A301B',
  danger: '#FF9F94',
  dangerSoft: '#432625',
  inverseSurface: '#E6EFED',
  onInverse: '#14282B',
  inverseAccent: '#0B6468',
  divider: '#263A3D',
  border: '#374E51',
  borderStrong: '#708788',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  switchThumb: '#FFFFFF',
};

export const palettes: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

/** Foreground and background pairs of badges, banners and icon marks. */
export const tones = {
  neutral: { foreground: 'textMuted', background: 'surfaceMuted' },
  accent: { foreground: 'accent', background: 'accentSoft' },
  success: { foreground: 'success', background: 'successSoft' },
  warning: { foreground: 'warning', background: 'warningSoft' },
  danger: { foreground: 'danger', background: 'dangerSoft' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;
