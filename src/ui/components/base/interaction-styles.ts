import { StyleSheet } from 'react-native';

import { opacities } from '@/ui/tokens';

export const interactionStyles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
