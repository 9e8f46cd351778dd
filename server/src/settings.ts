import { resolve } from 'node:path';
import { z } from 'zod';
import { liveSettings } from './live/settings';
import { WEB_BUILD_DIR } from './paths';
import { StartupError } from './startupError';

const PORT_RANGE = 'must be a number from 0 to 65535';
const MIN_SECRET_LENGTH = 32;

const listSchema = z.string().transform((list) => list.split(/[\s,]+/).filter(Boolean));

/** Every setting, by the name of its environment variable. A feature adds its own here. */
const environmentSchema = z.object({
  NODE_ENV: z.string().optional(),
  HOST: z.string().optional(),
  PORT: z.coerce.number(PORT_RANGE).int(PORT_RANGE).min(0).max(65535, PORT_RANGE).default(3000),
  DATA_DIR: z.string().default('.data'),
  DATABASE_URL: z
    .url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// address' })
    .optional(),
  TOKEN_SECRET: z.string().optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).optional(),
  WEB_DIR: z.string().default(WEB_BUILD_DIR),
  API_ONLY: z.stringbool('must be true or false').default(false),
  TRUST_PROXY: listSchema.optional(),
  RATE_LIMIT_PER_MINUTE: z.coerce.number('must be a number').int().positive().default(30_000),
  ADMIN_PASSWORD: z.string().min(12, 'must have at least 12 characters').optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp(s):// address' }).optional(),
  MAIL_FROM: z.string().optional(),
  GOOGLE_CLIENT_IDS: listSchema.optional(),
  APPLE_CLIENT_IDS: listSchema.optional(),
  APPLE_TEAM_ID: z.string().optional(),
  APPLE_SIGN_IN_KEY_ID: z.string().optional(),
  APPLE_SIGN_IN_KEY: z.string().optional(),
  APPLE_BUNDLE_ID: z.string().optional(),
  APPLE_APP_ID: z.coerce.number('must be a number').int().positive().optional(),
  APPLE_ISSUER_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_PRIVATE_KEY: z.string().optional(),
  PLAY_PACKAGE_NAME: z.string().optional(),
  PLAY_SERVICE_ACCOUNT: z.string().optional(),
  PLAY_PRIVATE_KEY: z.string().optional(),
  S3_BUCKET: z.string().optional(),
  S3_ENDPOINT: z.url({ protocol: /^https?$/, error: 'must be an http(s):// address' }).optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY: z.string().optional(),
  S3_SECRET_KEY: z.string().optional(),
  ENTRY_QUOTA_MB: z.coerce.number('must be a number').positive().default(500),
  PHOTO_QUOTA_GB: z.coerce.number('must be a number').positive().default(200),
  ...liveSettings,
});

type Environment = z.infer<typeof environmentSchema>;

/** What production refuses to start without, and what each is. */
const REQUIRED_IN_PRODUCTION: Partial<Record<keyof Environment, string>> = {
  DATABASE_URL: 'the postgres:// address of the database',
  TOKEN_SECRET: `at least ${MIN_SECRET_LENGTH} random characters that sign session tokens`,
  SMTP_URL: 'the smtp(s):// address of the mail server that sends confirmation codes',
};

const NO_PLACE_FOR_PHOTOS =
  'Production needs S3_BUCKET or DATA_DIR: a bucket for photos, or a folder that is kept and that every copy shares.';

/** Settings that are of no use without each other. */
const SET_TOGETHER: (keyof Environment)[][] = [
  ['SMTP_URL', 'MAIL_FROM'],
  ['APPLE_TEAM_ID', 'APPLE_SIGN_IN_KEY_ID', 'APPLE_SIGN_IN_KEY'],
  ['APPLE_BUNDLE_ID', 'APPLE_APP_ID', 'APPLE_ISSUER_ID', 'APPLE_KEY_ID', 'APPLE_PRIVATE_KEY'],
  ['PLAY_PACKAGE_NAME', 'PLAY_SERVICE_ACCOUNT', 'PLAY_PRIVATE_KEY'],
  ['S3_BUCKET', 'S3_ACCESS_KEY', 'S3_SECRET_KEY'],
];

export interface Settings extends Environment {
  HOST: string;
  mode: 'local' | 'production';
}

export function readSettings(variables: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(Object.entries(variables).filter(([, value]) => value));
  const isProduction = given.NODE_ENV === 'production';
  if (isProduction && `${given.TOKEN_SECRET}`.length < MIN_SECRET_LENGTH) delete given.TOKEN_SECRET;
  const { data, error } = environmentSchema.safeParse(given);

  const problems = [
    ...(error?.issues ?? []).map(({ path, message }) => `${path.join('.')}: ${message}.`),
    ...Object.entries(isProduction ? REQUIRED_IN_PRODUCTION : {})
      .filter(([name]) => !given[name])
      .map(([name, meaning]) => `Production needs ${name}: ${meaning}.`),
    ...(isProduction && !given.S3_BUCKET && !given.DATA_DIR ? [NO_PLACE_FOR_PHOTOS] : []),
    ...SET_TOGETHER.flatMap((names) => {
      const present = names.find((name) => given[name]);
      const missing = present ? names.filter((name) => !given[name]) : [];
      return missing.map((name) => `${present} is set, so ${name} must be too.`);
    }),
  ];
  if (!data || problems.length > 0) throw new StartupError(problems.join('\n'));

  return {
    ...data,
    mode: isProduction ? 'production' : 'local',
    HOST: data.HOST ?? (isProduction ? '0.0.0.0' : '127.0.0.1'),
    DATA_DIR: resolve(data.DATA_DIR),
    WEB_DIR: resolve(data.WEB_DIR),
  };
}
