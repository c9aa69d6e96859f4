import type { CompoundColor } from '@/models/protocol/compound';

import type { ColorScheme } from './colors';

/** `strong` is for lines, icons and text; `soft` is a background for `strong`. */
export type ColorPair = { strong: string; soft: string };
export type CompoundPalette = Record<CompoundColor, ColorPair>;

export const compoundPalettes: Record<ColorScheme, CompoundPalette> = {
  light: {
    teal: { strong: '#00757A', soft: '#D9F1EF' },
    coral: { strong: '#BC3B1C', soft: '#FFE8E0' },
    violet: { strong: '#6A44D0', soft: '#ECE6FD' },
    amber: { strong: '#975C00', soft: '#FDEFCF' },
    blue: { strong: '#1565C0', soft: '#E0EDFD' },
    rose: { strong: '#BF2660', soft: '#FDE5ED' },
    green: { strong: '#15773C', soft: '#DDF3E1' },
    plum: { strong: '#7F2A80', soft: '#F5E3F4' },
    slate: { strong: '#4A596D', soft: '#E6EAF0' },
    olive: { strong: '#646B0C', soft: '#EEF1D2' },
  },
  dark: {
    teal: { strong: '#4FD6D0', soft: '#133D3F' },
    coral: { strong: '#FF9270', soft: '#452A23' },
    violet: { strong: '#AC9BFF', soft: '#2E2C52' },
    amber: { strong: '#F6BB4A', soft: '#3F3419' },
    blue: { strong: '#66B6FF', soft: '#17344F' },
    rose: { strong: '#FF8DAF', soft: '#462735' },
    green: { strong: '#66D787', soft: '#183D29' },
    plum: { strong: '#E68FEA', soft: '#3F2846' },
    slate: { strong: '#B3BFCE', soft: '#2C3742' },
    olive: { strong: '#C3D05C', soft: '#32391C' },
  },
};
