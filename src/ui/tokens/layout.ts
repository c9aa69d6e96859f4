import type { ColorScheme } from './colors';

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, page: 20, xl: 24, xxl: 32 } as const;

export const cornerRadii = { sm: 8, md: 14, lg: 20, xl: 24, pill: 999 } as const;

export const controlSizes = { small: 44, medium: 48, large: 56 } as const;

export const iconSizes = { small: 16, medium: 20, large: 24 } as const;

export const opacities = { pressed: 0.7, disabled: 0.45 } as const;

/** Animation durations in milliseconds. */
export const motion = { fast: 140, standard: 220 } as const;

export type Shadows = { card: string; floating: string };

/** Values for the `boxShadow` style. */
export const shadows: Record<ColorScheme, Shadows> = {
  light: {
    card: '0 1px 2px rgba(20, 62, 64, 0.05), 0 4px 16px rgba(20, 62, 64, 0.05)',
    floating: '0 8px 28px rgba(20, 62, 64, 0.2)',
  },
  dark: { card: '0 1px 2px rgba(0, 0, 0, 0.2)', floating: '0 8px 28px rgba(0, 0, 0, 0.5)' },
};
