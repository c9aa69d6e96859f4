import { useDeferredValue, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { openLibraryEntry, openNewCompound } from '@/hooks/compounds/library-routes';
import { navigateBack } from '@/hooks/navigation';
import { MAX_NAME_LENGTH } from '@/models/field-schemas';
import { LIBRARY_NOTICE } from '@/models/library/format-library';
import {
  LIBRARY_CATEGORIES,
  type LibraryCategory,
  type LibraryEntry,
} from '@/models/library/library-entry';
import { searchLibrary, type LibraryHit } from '@/models/library/library-search';
import { formatCount } from '@/models/text';
import {
  AppText,
  ChipGroup,
  EmptyState,
  listContentStyle,
  ListGroup,
  ListGroupItem,
  ListRow,
  Screen,
} from '@/ui/components/base';
import { SearchField } from '@/ui/components/form';
import { LibraryRow } from '@/ui/components/library/library-row';
import { spacing } from '@/ui/tokens';

const FIRST_SCREEN_ROW_COUNT = 10;

const CATEGORY_OPTIONS = [
  { value: null, label: 'All' },
  ...LIBRARY_CATEGORIES.map((category) => ({ value: category, label: category })),
];

function handleEntryPress({ id }: LibraryEntry): void {
  openLibraryEntry(id);
}

type CategoryProps = {
  category: LibraryCategory | null;
  onCategoryChange: (category: LibraryCategory | null) => void;
};

function CategoryFilter({ category, onCategoryChange }: CategoryProps): ReactElement {
  return (
    <ChipGroup
      scroll
      label="Category"
      options={CATEGORY_OPTIONS}
      value={category}
      onChange={onCategoryChange}
    />
  );
}

type ResultRowProps = { hit: LibraryHit; index: number; count: number };

/** A row below the first screen updates after a keystroke has been drawn. */
function ResultRow({ hit, index, count }: ResultRowProps): ReactElement {
  const deferredHit = useDeferredValue(hit);
  const { entry, alias } = index < FIRST_SCREEN_ROW_COUNT ? hit : deferredHit;
  return (
    <ListGroupItem index={index} count={count}>
      <LibraryRow entry={entry} alias={alias} onPress={handleEntryPress} />
    </ListGroupItem>
  );
}

function ResultList({
  query,
  category,
  onCategoryChange,
}: CategoryProps & { query: string }): ReactElement {
  const listRef = useRef<FlatList>(null);
  const { hits, isApproximate } = useMemo(() => searchLibrary(query, category), [query, category]);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [hits]);

  const addCustomCompound = (): void => openNewCompound({ name: query });
  const customAction = { label: 'Add as a custom compound', onPress: addCustomCompound };
  const hasHits = hits.length > 0;
  return (
    <FlatList
      ref={listRef}
      data={hits}
      // Keyed by index, so that a keystroke updates the rows instead of remounting them.
      keyExtractor={(_hit, index) => String(index)}
      windowSize={3}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={listContentStyle}
      renderItem={({ item, index }) => <ResultRow hit={item} index={index} count={hits.length} />}
      ListHeaderComponent={
        hasHits ? (
          <AppText aria-live="polite" variant="caption" color="textMuted" style={styles.summary}>
            {isApproximate
              ? 'No exact match. A similar name can be a different compound.'
              : `${formatCount(hits.length, 'entry', 'entries')} · Not reviewed by a clinician`}
          </AppText>
        ) : null
      }
      ListEmptyComponent={
        <EmptyState
          illustration="noMatch"
          title="No match"
          message={`“${query}” isn’t in ${category ?? 'the library'}.`}
          action={
            category
              ? { label: 'Search all categories', onPress: () => onCategoryChange(null) }
              : customAction
          }
        />
      }
      ListFooterComponent={
        hasHits ? (
          <View style={styles.footer}>
            {query !== '' && (
              <ListGroup>
                <ListRow
                  icon="add"
                  title={`Add “${query}”`}
                  subtitle="As a custom compound"
                  onPress={addCustomCompound}
                />
              </ListGroup>
            )}
            <AppText variant="caption" color="textMuted">
              {LIBRARY_NOTICE}
            </AppText>
          </View>
        ) : null
      }
    />
  );
}

export default function LibraryRoute(): ReactElement {
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState<LibraryCategory | null>(null);
  return (
    <Screen title="Library" scroll={false} onBack={() => navigateBack('/compounds')}>
      <View style={styles.filters}>
        <SearchField
          label="Search names and brands"
          maxLength={MAX_NAME_LENGTH}
          value={query}
          onChange={setQuery}
        />
        <CategoryFilter category={category} onCategoryChange={setCategory} />
      </View>
      <ResultList query={query.trim()} category={category} onCategoryChange={setCategory} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.md, paddingHorizontal: spacing.page, paddingVertical: spacing.sm },
  summary: { paddingBottom: spacing.md },
  footer: { gap: spacing.lg, paddingTop: spacing.lg },
});
