import type { z } from 'zod';

/** Returns the messages that a form shows for `values`, by dot-separated field path. */
export function getFormErrors(schema: z.ZodType, values: unknown) {
  const issues = schema.safeParse(values).error?.issues ?? [];
  return Object.fromEntries(issues.map(({ path, message }) => [path.join('.'), message]));
}
