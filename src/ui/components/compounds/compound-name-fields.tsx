import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import type { CompoundFormValues } from '@/models/compounds/compound-form';
import { findLibraryEntry } from '@/models/library/library';
import type { LibraryEntry } from '@/models/library/library-entry';
import {
  bindField,
  FieldRow,
  NumberField,
  SegmentedField,
  TextField,
  useLatestHandler,
  type FormFields,
} from '@/ui/components/form';
import { LibrarySourceNote } from '@/ui/components/library/library-source-note';
import { LibrarySuggestions } from '@/ui/components/library/library-suggestions';

export const HALF_LIFE_UNIT_OPTIONS = [
  { value: 'hours', label: 'Hours' },
  { value: 'days', label: 'Days' },
] as const;

type CompoundNameFieldsProps = {
  fields: FormFields<CompoundFormValues>;
  onSelectEntry: (entry: LibraryEntry) => void;
};

/** The name and the half-life. Typing a name searches the library. */
export function CompoundNameFields({
  fields,
  onSelectEntry,
}: CompoundNameFieldsProps): ReactElement {
  const { name, libraryRef, halfLifeUnit, prefilledHalfLife } = fields.values;
  const [isSearching, setIsSearching] = useState(false);
  const linkedEntry = findLibraryEntry(libraryRef);

  function changeName(text: string): void {
    fields.setValues({ name: text });
    setIsSearching(true);
  }

  // Stable handlers keep a change to another field from repeating the search.
  const selectEntry = useLatestHandler((entry: LibraryEntry) => {
    onSelectEntry(entry);
    setIsSearching(false);
    // The keyboard would cover the entry's cautions.
    Keyboard.dismiss();
  });

  const selectCustom = useLatestHandler(() => {
    fields.setValues({ libraryRef: null });
    setIsSearching(false);
  });

  return (
    <>
      <TextField
        label="Name"
        autoCorrect={false}
        autoCapitalize="words"
        {...bindField(fields, 'name')}
        placeholder="Search the library or type your own"
        onChange={changeName}
      />
      {isSearching && (
        <LibrarySuggestions
          name={name.trim()}
          onSelectEntry={selectEntry}
          onSelectCustom={selectCustom}
        />
      )}
      <FieldRow>
        <NumberField
          label="Half-life"
          unit={halfLifeUnit}
          prefilledText={prefilledHalfLife}
          {...bindField(fields, 'halfLife')}
        />
        <SegmentedField
          label="Half-life in"
          options={HALF_LIFE_UNIT_OPTIONS}
          {...bindField(fields, 'halfLifeUnit')}
        />
      </FieldRow>
      {linkedEntry && <LibrarySourceNote entry={linkedEntry} onUnlink={selectCustom} />}
    </>
  );
}
