import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTheme } from '@/ui/theme';
import { spacing } from '@/ui/tokens';

/** Most reads finish sooner, and a spinner would only flash. */
const SPINNER_DELAY_MS = 250;

export function LoadingState({ label = 'Loading' }: { label?: string }): ReactElement {
  const { colors } = useTheme();
  const [isOverdue, setIsOverdue] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsOverdue(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View style={styles.container}>
      {isOverdue && (
        <ActivityIndicator accessible aria-label={label} size="large" color={colors.accent} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xxl },
});
