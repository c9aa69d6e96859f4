import type { z } from 'zod';

import { ApiError } from './errors';

/** @throws ApiError `invalid_request`, whose message names each invalid field. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const messages = result.error.issues.map(
    ({ path, message }) => `${path.join('.') || 'body'}: ${message}`,
  );
  throw new ApiError('invalid_request', { message: messages.join('; ') });
}
