import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { formatWeekday } from '@/models/time/format-date';
import { AppText, Button, interactionStyles, toggleValue } from '@/ui/components/base';
import { createStyles } from '@/ui/theme';
import { COMPACT_FONT_SCALE_LIMIT, controlSizes, cornerRadii, spacing } from '@/ui/tokens';
import { useWeekOverflow } from '@/ui/use-week-overflow';

import { Field, type FieldProps } from './field';
import { memoizeField } from './memoize-field';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

const PRESETS = [
  { label: 'Mon–Fri', weekdays: [1, 2, 3, 4, 5] },
  { label: 'Weekends', weekdays: [6, 7] },
  { label: 'All days', weekdays: WEEKDAYS },
];

type WeekdayPickerProps = FieldProps & {
  /** ISO weekdays: 1 is Monday and 7 is Sunday. */
  value: readonly number[];
  /** Receives the weekdays in ascending order. */
  onChange: (weekdays: number[]) => void;
};

function WeekdayMark({
  weekday,
  isSelected,
}: {
  weekday: number;
  isSelected: boolean;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.day, isSelected && styles.selectedDay]}>
      <AppText
        variant="label"
        weight="semibold"
        color={isSelected ? 'onAccent' : 'text'}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
      >
        {formatWeekday(weekday, 'narrow')}
      </AppText>
    </View>
  );
}

function WeekdayPresets({ onChange }: Pick<WeekdayPickerProps, 'onChange'>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.presets}>
      {PRESETS.map(({ label, weekdays }) => (
        <Button
          key={label}
          label={label}
          variant="quiet"
          size="small"
          style={styles.preset}
          onPress={() => onChange([...weekdays])}
        />
      ))}
    </View>
  );
}

export const WeekdayPicker = memoizeField(function WeekdayPicker({
  value,
  onChange,
  ...fieldProps
}: WeekdayPickerProps): ReactElement {
  const styles = useStyles();
  // The days may extend into the padding of their card. If that is too narrow, they take two rows.
  const overflow = useWeekOverflow(spacing.lg);
  const isWrapped = overflow > spacing.md;
  return (
    <Field {...fieldProps}>
      <View
        role="group"
        aria-label={fieldProps.label}
        style={[styles.days, isWrapped ? styles.wrappedDays : { marginHorizontal: -overflow }]}
      >
        {WEEKDAYS.map((weekday) => {
          const isSelected = value.includes(weekday);
          return (
            <Pressable
              key={weekday}
              role="checkbox"
              aria-label={formatWeekday(weekday, 'long')}
              aria-checked={isSelected}
              onPress={() => onChange(toggleValue(value, weekday).sort((a, b) => a - b))}
              style={({ pressed }) => [
                styles.target,
                isWrapped ? styles.wrappedTarget : styles.inlineTarget,
                pressed && interactionStyles.pressed,
              ]}
            >
              <WeekdayMark weekday={weekday} isSelected={isSelected} />
            </Pressable>
          );
        })}
      </View>
      <WeekdayPresets onChange={onChange} />
    </Field>
  );
});

const useStyles = createStyles(({ colors }) => ({
  days: { flexDirection: 'row' },
  wrappedDays: { flexWrap: 'wrap', rowGap: spacing.xs },
  inlineTarget: { flex: 1 },
  wrappedTarget: { width: '25%' },
  target: {
    minHeight: controlSizes.small,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xxs,
  },
  day: {
    width: '100%',
    maxWidth: controlSizes.small,
    maxHeight: controlSizes.small,
    aspectRatio: 1,
    borderRadius: cornerRadii.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceMuted,
  },
  selectedDay: { backgroundColor: colors.accent },
  presets: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xs,
    margin: -spacing.sm,
    marginTop: -spacing.xs,
  },
  preset: { paddingHorizontal: spacing.sm },
}));
