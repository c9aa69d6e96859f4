import { useFonts } from 'expo-font';

import { iconFonts } from '@/ui/icons';
import { fonts } from '@/ui/tokens/fonts';

/** Returns true once loading has settled. If a font fails to load, the system font is used. */
export function useAppFonts(): boolean {
  const [areLoaded, error] = useFonts({ ...fonts, ...iconFonts });
  return areLoaded || error !== null;
}
