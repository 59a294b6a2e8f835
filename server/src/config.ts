import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import * as z from 'zod';
import { billingSettings } from './billing/settings';
import { mailSettings } from './mail/settings';

const PORT_FIX = 'must be a whole number from 0 to 65535, such as 8080';
const LOG_LEVELS = ['silent', 'error', 'warn', 'info', 'debug'] as const;

const settingsSchema = z.object({
  ...billingSettings,
  ...mailSettings,
  PORT: z.coerce.number(PORT_FIX).int(PORT_FIX).min(0, PORT_FIX).max(65535, PORT_FIX).default(8080),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z
    .string()
    .transform((path) => resolve(path))
    .prefault('data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host:5432/database')
    .optional(),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'must look like https://losses.example.com' })
    .transform((url) => url.replace(/\/+$/, ''))
    .optional(),
  WEB_ROOT: z
    .string()
    .transform((path) => resolve(path))
    .prefault(fileURLToPath(new URL('../../client/dist', import.meta.url))),
  LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`).default('warn'),
});

export type Config = z.infer<typeof settingsSchema>;

/** Reads the settings from environment variables. An empty one counts as unset. */
export function readConfig(environment: Record<string, string | undefined>): Config {
  const given = Object.entries(environment).filter(([, value]) => value);
  const { data, error } = settingsSchema.safeParse(Object.fromEntries(given));
  if (data) return data;
  throw new Error(error.issues.map(({ path, message }) => `${path.join()} ${message}.`).join('\n'));
}
