import type { ColorScheme } from './colors';

const lightColors = {
  body: '#F8EEDC',
  outline: '#CDB488',
  contour: '#E2CEA9',
  shadow: '#EDDDBF',
  hair: '#C2A675',
  suggestion: '#C9532C',
  pressed: 'rgba(11, 100, 104, 0.2)',
  markers: {
    dark: { fill: '#0A5256', stroke: '#0A5256', text: '#FFFFFF' },
    medium: { fill: '#6CC1BA', stroke: '#2F8A87', text: '#0A2F32' },
    light: { fill: '#EAF7F4', stroke: '#3F918E', text: '#0A5256' },
    disabled: { fill: '#F8EEDC', stroke: '#857B68', text: '#675E4D' },
  },
};

export type SiteColors = typeof lightColors;

/** The bands keep their order of luminance in both themes, so "dark" always looks darkest. */
export const sitePalettes: Record<ColorScheme, SiteColors> = {
  light: lightColors,
  dark: {
    body: '#3A5154',
    outline: '#6C8889',
    contour: '#557072',
    shadow: '#304548',
    hair: '#6C8889',
    suggestion: '#FFB37E',
    pressed: 'rgba(111, 211, 201, 0.3)',
    markers: {
      dark: { fill: '#062326', stroke: '#5DB5B0', text: '#EDF3F1' },
      medium: { fill: '#4BAAA4', stroke: '#5DB5B0', text: '#041D1F' },
      light: { fill: '#D9EFEB', stroke: '#D9EFEB', text: '#0A3F42' },
      disabled: { fill: '#3A5154', stroke: '#A3B7B6', text: '#C9D7D6' },
    },
  },
};
