import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatQuantity } from '@/models/amounts/dose-unit';
import type { AgendaDose } from '@/models/doses/agenda';
import {
  canLogAll,
  formatLogAllEntry,
  type LogAllEntry,
  type LogAllRequest,
} from '@/models/doses/log-all';
import { formatCount } from '@/models/text';
import {
  AppText,
  Banner,
  Button,
  CheckboxRow,
  CompoundMark,
  ListGroup,
  toggleValue,
  type ButtonAction,
} from '@/ui/components/base';
import { Sheet } from '@/ui/components/overlay';
import { spacing } from '@/ui/tokens';

type LogAllSheetProps = {
  isOpen: boolean;
  title: string;
  entries: readonly LogAllEntry[];
  errorMessage: string | null;
  onSubmit: (checkedEntries: LogAllEntry[]) => void;
  onClose: () => void;
};

/** Returns the header action of the section `title`, if enough of its `doses` are open. */
export function getLogAllAction(
  title: string,
  doses: readonly AgendaDose[],
  onLogAll: (request: LogAllRequest) => void,
): ButtonAction | undefined {
  if (!canLogAll(doses)) return undefined;
  return {
    label: 'Log all',
    'aria-label': `Log all: ${title}`,
    onPress: () => onLogAll({ title, doses }),
  };
}

/** Unchecking an entry leaves the other entries' sites as shown: the user may have used them. */
export function LogAllSheet({
  entries,
  errorMessage,
  onSubmit,
  ...sheetProps
}: LogAllSheetProps): ReactElement {
  const [uncheckedKeys, setUncheckedKeys] = useState<string[]>([]);
  const checkedEntries = entries.filter(({ dose }) => !uncheckedKeys.includes(dose.key));
  const footer = (
    <View style={styles.footer}>
      {errorMessage && <Banner tone="danger" message={errorMessage} />}
      <Button
        size="large"
        label={`Log ${formatCount(checkedEntries.length, 'dose')}`}
        disabled={checkedEntries.length === 0}
        onPress={() => onSubmit(checkedEntries)}
      />
    </View>
  );
  return (
    <Sheet {...sheetProps} subtitle="Ticked doses are logged as taken now." footer={footer}>
      <ListGroup>
        {entries.map((entry) => {
          const { key, compound, schedule } = entry.dose;
          const amount = formatQuantity(schedule.doseAmount, compound.doseUnit);
          const details = formatLogAllEntry(entry);
          return (
            <CheckboxRow
              key={key}
              leading={<CompoundMark color={compound.color} route={compound.route} size="small" />}
              title={compound.name}
              subtitle={details}
              trailing={
                <AppText weight="semibold" tabular>
                  {amount}
                </AppText>
              }
              aria-label={`${compound.name}, ${amount}, ${details}`}
              value={checkedEntries.includes(entry)}
              onChange={() => setUncheckedKeys((keys) => toggleValue(keys, key))}
            />
          );
        })}
      </ListGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({ footer: { gap: spacing.md } });
