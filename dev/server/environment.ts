import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

const ENV_FILE_PATH = path.resolve(__dirname, '../../.env');

/** Returns the variables of `.env`, overridden by those of the process. */
export function readEnvironment(): Record<string, string | undefined> {
  const fileText = existsSync(ENV_FILE_PATH) ? readFileSync(ENV_FILE_PATH, 'utf8') : '';
  return { ...parseEnv(fileText), ...process.env };
}
