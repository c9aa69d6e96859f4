export { expectAccessible } from './expect-accessible';
export { expect, test } from './fixtures';
export { DEFAULT_NOW, openApp } from './open-app';
export { readStoredEntries, readStoredSnapshot } from './read-stored-snapshot';
