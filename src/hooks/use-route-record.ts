import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

/**
 * Resolves the route's optional `id` parameter in `records`. A record that is deleted later is
 * still returned, so that its editor stays visible during the closing transition.
 */
export function useRouteRecord<Item extends { id: string }>(
  records: readonly Item[],
): { record: Item | undefined; isMissing: boolean } {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const storedRecord = records.find((candidate) => candidate.id === id);
  const [initialRecord] = useState(storedRecord);
  const record = storedRecord ?? initialRecord;
  return { record, isMissing: id !== undefined && record === undefined };
}
