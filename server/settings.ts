import { createPrivateKey } from 'node:crypto';
import { resolve } from 'node:path';
import ipaddr from 'ipaddr.js';
import * as z from 'zod';

/** A fault that the operator can mend. It is printed as one line, with no stack. */
export class SetupError extends Error {}

const webUrl = z.url({ protocol: /^https?$/ });
const count = z.coerce.number().int().min(0);

const json = <T extends z.ZodType>(shape: T) =>
  z
    .string()
    .transform((text, context): unknown => {
      try {
        return JSON.parse(text);
      } catch {
        context.addIssue('must be JSON');
        return z.NEVER;
      }
    })
    .pipe(shape);

const isNetwork = (text: string) =>
  text === 'loopback' || (/[.:]/.test(text) && (ipaddr.isValid(text) || ipaddr.isValidCIDR(text)));
const networks = z
  .string()
  .refine(
    (list) => list.split(',').every((network) => isNetwork(network.trim())),
    'must be IP addresses or ranges, separated by commas',
  );

function isPrivateKey(pem: string) {
  try {
    return createPrivateKey(pem).asymmetricKeyType === 'rsa';
  } catch {
    return false;
  }
}

export const masterKey = z
  .string()
  .regex(/^[0-9a-f]{64}$/i, 'must be 64 hex digits; make one with `openssl rand -hex 32`')
  .transform((hex) => Buffer.from(hex, 'hex'));

/** A random key has nearly 32 different bytes, and some outside the range of typed text. */
export const looksRandom = (key: Buffer) =>
  new Set(key).size >= 20 && key.some((byte) => byte > 127);

const storageSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// address'),
  MASTER_KEY: masterKey,
  MEDIA_DIR: z.string().transform((path) => resolve(path)),
});

const serverSchema = storageSchema.extend({
  HOST: z.string().default('127.0.0.1'),
  PORT: count.max(65_535).default(4000),
  PUBLIC_URL: webUrl.transform((url) => new URL(url).origin),
  TRUST_PROXY: networks.default('loopback'),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  OPERATOR_NAME: z.string(),
  OPERATOR_CONTACT: z.string(),
  PRIVACY_URL: webUrl.optional(),
  TERMS_URL: webUrl.optional(),
  TRIAL_DAYS: count.max(3650).default(14),
  CODES_PER_IP_HOUR: count.min(1).default(30),
  INQUIRIES_PER_IP_HOUR: count.min(1).default(10),
  ACCESS_HELP_RU: z.string().optional(),
  ACCESS_HELP_EN: z.string().optional(),
  PRICES: json(z.record(z.string(), z.number().positive())).default({}),
  SPEECH_URL: webUrl.optional(),
  SPEECH_MODEL: z.string().optional(),
  SPEECH_KEY: z.string().optional(),
  ANALYSIS_URL: webUrl.optional(),
  ANALYSIS_MODEL: z.string().optional(),
  ANALYSIS_KEY: z.string().optional(),
  ANALYSIS_HEADERS: json(z.record(z.string(), z.string())).default({}),
  ANALYSIS_TIMEOUT_SECONDS: count.min(1).max(170).default(90),
  APP_STORE_BUNDLE_ID: z.string().optional(),
  APP_STORE_APP_ID: count.optional(),
  GOOGLE_PLAY_PACKAGE: z.string().optional(),
  GOOGLE_PLAY_ACCOUNT: json(
    z.object({
      client_email: z.string(),
      private_key: z.string().refine(isPrivateKey, 'must hold an RSA private_key'),
    }),
  ).optional(),
  ACCEPT_STORE_TEST_PURCHASES: z.stringbool().default(false),
  LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
});

export type StorageSettings = z.infer<typeof storageSchema>;
export type Settings = z.infer<typeof serverSchema>;
type Environment = Record<string, string | undefined>;

const companions = [
  ['ANALYSIS_URL', 'ANALYSIS_MODEL'],
  ['GOOGLE_PLAY_PACKAGE', 'GOOGLE_PLAY_ACCOUNT'],
] as const;

function read<T>(schema: z.ZodType<T>, environment: Environment) {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(given);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path: [name], message }) =>
    given[String(name)] ? `${String(name)}: ${message}` : `${String(name)} is not set`,
  );
  throw new SetupError(`Check the settings:\n  ${problems.join('\n  ')}`);
}

export const readStorageSettings = (environment: Environment) => read(storageSchema, environment);

export function readSettings(environment: Environment) {
  const settings = read(serverSchema, environment);
  for (const [name, needed] of companions) {
    if (settings[name] && !settings[needed]) throw new SetupError(`${name} needs ${needed} too.`);
  }
  return settings;
}
