import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createStyles } from '@/ui/theme';
import { spacing } from '@/ui/tokens';

export const Divider = memo(function Divider({ inset = false }: { inset?: boolean }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.line, inset && styles.inset]} />;
});

const useStyles = createStyles(({ colors }) => ({
  line: { height: StyleSheet.hairlineWidth, backgroundColor: colors.divider },
  inset: { marginHorizontal: spacing.lg },
}));
