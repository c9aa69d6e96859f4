import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SwitchRow, type ToggleRowProps } from '@/ui/components/base';
import { spacing } from '@/ui/tokens';

import { memoizeField } from './memoize-field';

/** A SwitchRow that aligns with the other fields of a padded Card. */
export const SwitchField = memoizeField(function SwitchField(props: ToggleRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <SwitchRow {...props} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.lg, marginVertical: -spacing.sm },
});
