import { parseSnapshotText } from '@/models/snapshot/parse-snapshot';
import type { Snapshot } from '@/models/snapshot/snapshot';
import type { KeyValueStore } from '@/services/key-value-store';
import { hasStoredData } from '@/storage/engine/keys';

import { generateSample } from '../samples/generate-sample';
import { parseSampleSize } from '../samples/sample-size';
import { seedStore } from '../seed-store';

async function loadSnapshot(parameters: URLSearchParams): Promise<Snapshot> {
  const seedUrl = parameters.get('seed');
  if (seedUrl === null) {
    return generateSample(parseSampleSize(parameters.get('sample') ?? ''), new Date());
  }
  const response = await fetch(seedUrl);
  if (!response.ok) throw new Error(`GET ${seedUrl} returned status ${response.status}.`);
  return parseSnapshotText(await response.text());
}

/** Loads `?seed=<snapshot URL>` or `?sample=<size>` into `store`, unless it already has data. */
export async function seedFromUrl(store: KeyValueStore): Promise<void> {
  const url = new URL(location.href);
  if (!url.searchParams.has('seed') && !url.searchParams.has('sample')) return;

  if (!(await hasStoredData(store))) await seedStore(store, await loadSnapshot(url.searchParams));

  // Otherwise a reload after "delete all data" would seed the store again.
  url.searchParams.delete('seed');
  url.searchParams.delete('sample');
  history.replaceState(null, '', url);
}

export function showSeedError(error: unknown): void {
  const reason = error instanceof Error ? error.message : String(error);
  const alert = document.createElement('div');
  alert.role = 'alert';
  alert.style.cssText = 'padding: 24px; font: 16px/1.5 system-ui; white-space: pre-line';
  alert.textContent = `The preview could not load its seed.\n\n${reason}`;
  document.body.replaceChildren(alert);
}
