import { Onest_400Regular } from '@expo-google-fonts/onest/400Regular';
import { Onest_500Medium } from '@expo-google-fonts/onest/500Medium';
import { Onest_600SemiBold } from '@expo-google-fonts/onest/600SemiBold';

/** The argument for `useFonts`. Its keys are the values of `fontFamilies`. */
export const fonts = { Onest_400Regular, Onest_500Medium, Onest_600SemiBold };
