import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;
const PORT_MESSAGE = 'must be an integer from 0 to 65535';

const requiredSchema = z.string('is not set');

const configSchema = z.object({
  DATABASE_URL: requiredSchema.regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  SMTP_URL: requiredSchema.regex(/^smtps?:\/\//, 'must be an smtp:// or smtps:// URL'),
  MAIL_FROM: requiredSchema.includes('@', 'must contain an email address'),
  AUTH_SECRET: requiredSchema.min(
    MIN_SECRET_LENGTH,
    `must have at least ${MIN_SECRET_LENGTH} characters`,
  ),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce
    .number(PORT_MESSAGE)
    .refine((port) => Number.isInteger(port) && port >= 0 && port <= 65_535, PORT_MESSAGE)
    .default(3000),
  TRUST_PROXY: z
    .union([z.stringbool({ truthy: ['true'], falsy: ['false'] }), z.string()])
    .refine((value) => !/^\d+$/.test(String(value)), 'must list addresses, not a hop count')
    .default(false),
});
export type Config = z.infer<typeof configSchema>;

/** @throws Error with one line for each missing or invalid variable. An empty value is missing. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = configSchema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => `${path.join()} ${message}.`);
  throw new Error(lines.join('\n'));
}
