/** Checks that the exported phone bundles hold no development code, and prints their sizes. */
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../dist/bundles');

// Source map paths are relative to the repository root and start with a slash.
const ENTRY_SOURCE = '/src/start.tsx';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|bench)\//;

function readJson<Value>(relativePath: string): Value {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function checkBundle(platform: string, bundlePath: string): void {
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`The ${platform} source map does not list ${ENTRY_SOURCE}.`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle includes ${developmentSources.join(', ')}.`);
  }
  const megabytes = statSync(path.join(OUTPUT_DIRECTORY, bundlePath)).size / 1e6;
  console.log(`${platform}: ${megabytes.toFixed(2)} MB of bytecode, ${sources.length} modules`);
}

const { fileMetadata } = readJson<{
  fileMetadata: Record<'ios' | 'android', { bundle: string }>;
}>('metadata.json');
checkBundle('iOS', fileMetadata.ios.bundle);
checkBundle('Android', fileMetadata.android.bundle);
