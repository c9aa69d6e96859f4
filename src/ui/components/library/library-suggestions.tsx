import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MAX_NAME_LENGTH } from '@/models/field-schemas';
import type { LibraryEntry } from '@/models/library/library-entry';
import { searchLibrary } from '@/models/library/library-search';
import { AppText, Divider, ListRow } from '@/ui/components/base';
import { createStyles } from '@/ui/theme';
import { cornerRadii, spacing } from '@/ui/tokens';

import { LibraryRow } from './library-row';

const MAX_SUGGESTION_COUNT = 4;

type LibrarySuggestionsProps = {
  name: string;
  onSelectEntry: (entry: LibraryEntry) => void;
  onSelectCustom: () => void;
};

/** Offers the library entries that match a typed name, and a custom compound of that name. */
export function LibrarySuggestions({
  name,
  onSelectEntry,
  onSelectCustom,
}: LibrarySuggestionsProps): ReactElement | null {
  const styles = useStyles();
  if (name === '' || name.length > MAX_NAME_LENGTH) return null;
  const { hits, isApproximate } = searchLibrary(name);
  return (
    <View role="group" aria-label="Library matches" style={styles.list}>
      {hits.length > 0 && (
        <>
          <AppText variant="caption" weight="medium" color="textMuted" style={styles.title}>
            {isApproximate ? 'Similar names in the library' : 'In the library'}
          </AppText>
          {/* Index keys let a keystroke update the rows instead of mounting new ones. */}
          {hits.slice(0, MAX_SUGGESTION_COUNT).map((hit, index) => (
            <LibraryRow key={index} {...hit} showChevron={false} onPress={onSelectEntry} />
          ))}
          <Divider />
        </>
      )}
      <ListRow
        icon="add"
        title={`Use “${name}”`}
        subtitle="As a custom compound"
        showChevron={false}
        onPress={onSelectCustom}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  list: { overflow: 'hidden', borderRadius: cornerRadii.md, backgroundColor: colors.background },
  title: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
}));
