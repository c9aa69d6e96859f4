import type { ColorScheme } from './colors';

const lightColors = {
  sky: '#DCEEEB',
  seaLight: '#A9DAD4',
  sea: '#5DB5B0',
  seaDark: '#12787A',
  sand: '#F1DDB6',
  sandDark: '#DDBF88',
  sun: '#F5BE62',
  coral: '#EC8669',
  paper: '#FFFFFF',
  cloud: '#FFFFFF',
  outline: '#17454A',
};

export type IllustrationColors = typeof lightColors;

export const illustrationPalettes: Record<ColorScheme, IllustrationColors> = {
  light: lightColors,
  dark: {
    sky: '#1E3B40',
    seaLight: '#33706F',
    sea: '#3F9A96',
    seaDark: '#1F8586',
    sand: '#A8936B',
    sandDark: '#85724F',
    sun: '#F0C274',
    coral: '#E8886D',
    paper: '#E6EFED',
    cloud: '#3E6166',
    outline: '#0F3034',
  },
};
