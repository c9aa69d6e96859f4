import { sortBy } from '@/models/collections';
import type { DateRange } from '@/models/time/local-date';

import type { Partition } from './partition';

type UnknownFields<Shape> = { [Key in keyof Shape]?: unknown };

function isPositiveInteger(value: unknown): boolean {
  return typeof value === 'number' && Number.isInteger(value) && value > 0;
}

function isDateRange(value: unknown): boolean {
  const { from, to }: UnknownFields<DateRange> = value ?? {};
  return typeof from === 'string' && typeof to === 'string';
}

function isIntegerArray(value: unknown): boolean {
  return Array.isArray(value) && value.every(Number.isInteger);
}

function isPartition(value: unknown): value is Partition {
  const entry: UnknownFields<Partition> = value ?? {};
  return (
    typeof entry.name === 'string' &&
    Number.isInteger(entry.revision) &&
    isPositiveInteger(entry.chunkCount) &&
    isPositiveInteger(entry.recordCount) &&
    (entry.dateRange === null || isDateRange(entry.dateRange)) &&
    isIntegerArray(entry.dailyCounts ?? [])
  );
}

/**
 * Validates a table's list of partitions. Manifests grow with the history and a launch reads
 * several, so type guards check them in place; a zod schema would copy every daily count.
 */
export function parseManifest(entries: unknown[]): Partition[] {
  if (entries.every(isPartition)) return entries;
  throw new Error(
    `Manifest entry ${entries.findIndex((entry) => !isPartition(entry))} is invalid.`,
  );
}

export function findPartition(manifest: readonly Partition[], name: string): Partition | undefined {
  return manifest.find((partition) => partition.name === name);
}

/** Returns `manifest` with `partition` inserted in name order, replacing an entry of that name. */
export function putPartition(manifest: readonly Partition[], partition: Partition): Partition[] {
  return sortBy([...removePartition(manifest, partition.name), partition], ({ name }) => name);
}

export function removePartition(manifest: readonly Partition[], name: string): Partition[] {
  return manifest.filter((partition) => partition.name !== name);
}
