const MIN_RECORD_COUNT_TO_COMPILE = 2000;

/**
 * By default, zod compiles a parser for each object schema with `new Function`. That pays off in an
 * export or an import, but not on the few records that a launch or a log validates.
 */
export function getParseOptions(recordCount: number): { jitless: boolean } {
  return { jitless: recordCount < MIN_RECORD_COUNT_TO_COMPILE };
}
