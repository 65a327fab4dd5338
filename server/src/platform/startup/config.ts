import { homedir } from 'node:os';
import path from 'node:path';
import { Currency } from '@vitrine/domain/core/common';
import type { ServerInfo } from '@vitrine/domain/core/server_info';
import { z } from 'zod';
import { StartupError } from './startup_error.ts';

const webUrl = z.url({ protocol: /^https?$/, error: 'must be an http or https URL' });
const port = z.coerce.number('must be a number').int().min(0).max(65535);

const Settings = z.object({
  PORT: port.default(4600),
  DATA_DIR: z.string().optional(),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(4).default(16),
  ACCOUNT_STORAGE_GB: z.coerce.number('must be a number').positive().default(1000),
  PUBLIC_URL: webUrl
    .transform((url) => new URL(url))
    .refine((url) => url.pathname === '/', 'must have no path')
    .transform((url) => url.origin)
    .optional(),
  HOST: z.string().optional(),
  TRUST_PROXY: z.string().default('loopback'),
  TEST_CLOCK: z.stringbool().default(false),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).optional(),
  CURRENCY: Currency.default('USD'),
  SMTP_URL: z
    .string()
    .regex(/^smtps?:\/\//, 'must start with smtp:// or smtps://')
    .optional(),
  MAIL_FROM: z.string().optional(),
  SMS_GATEWAY_URL: webUrl.optional(),
  SMS_GATEWAY_TOKEN: z.string().optional(),
  STRIPE_SECRET_KEY: z.string().optional(),
  STRIPE_PUBLISHABLE_KEY: z.string().optional(),
  STRIPE_WEBHOOK_SECRET: z.string().optional(),
  STRIPE_ACCOUNT_WEBHOOK_SECRET: z.string().optional(),
  STRIPE_PAYOUT_WEBHOOK_SECRET: z.string().optional(),
  S3_BUCKET: z.string().optional(),
  S3_ENDPOINT: webUrl.optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  FROM_S3_BUCKET: z.string().optional(),
  FROM_S3_ENDPOINT: webUrl.optional(),
  FROM_S3_REGION: z.string().optional(),
  FROM_S3_ACCESS_KEY_ID: z.string().optional(),
  FROM_S3_SECRET_ACCESS_KEY: z.string().optional(),
  FROM_DATA_DIR: z.string().optional(),
  BACKUP_PASSPHRASE: z.string().min(12, 'must have at least 12 characters').optional(),
  LIVE_UDP_PORT: port.optional(),
  LIVE_PUBLIC_HOST: z.string().optional(),
  APP_ID: z.string().default('app.vitrine'),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}$/, 'must be 10 capital letters or digits')
    .optional(),
  ANDROID_CERT_SHA256: z
    .string()
    .transform((list) =>
      list
        .toUpperCase()
        .trim()
        .split(/[\s,]+/),
    )
    .pipe(z.array(z.string().regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, 'must be 32 hex pairs with colons')))
    .optional(),
});
export type Settings = z.output<typeof Settings>;

export interface Config extends Settings {
  DATA_DIR: string;
  mode: ServerInfo['mode'];
  sampleData: boolean;
  /** The address that other devices on the network use, in `lan` mode. */
  lanAddress?: string;
}

export type StartOptions = Partial<Pick<Config, 'lanAddress' | 'sampleData'>>;

export function isRoot(): boolean {
  return process.getuid?.() === 0;
}

/** PostgreSQL's unprivileged user cannot enter root's home. */
function defaultDataDir(): string {
  return isRoot() ? '/var/lib/vitrine' : path.join(homedir(), '.local/share/vitrine');
}

/** For commands that work on the data and serve nobody. */
export function readStorageConfig(environment: NodeJS.ProcessEnv): Config {
  return parseConfig(environment, {});
}

export function readConfig(environment: NodeJS.ProcessEnv, options: StartOptions = {}): Config {
  const config = parseConfig(environment, options);
  if (config.PUBLIC_URL) checkDeployment(config, options);
  return config;
}

function parseConfig(environment: NodeJS.ProcessEnv, options: StartOptions): Config {
  const parsed = Settings.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
  );
  if (!parsed.success) {
    throw new StartupError(
      parsed.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`).join('; '),
    );
  }
  const settings = parsed.data;
  checkBucket(settings);
  return {
    ...settings,
    DATA_DIR: path.resolve(settings.DATA_DIR ?? defaultDataDir()),
    mode: settings.PUBLIC_URL ? 'deployment' : options.lanAddress ? 'lan' : 'local',
    sampleData: options.sampleData ?? false,
    lanAddress: options.lanAddress,
  };
}

function checkBucket({ S3_BUCKET, S3_ENDPOINT, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY }: Settings): void {
  const needed = [S3_BUCKET, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY];
  if ([...needed, S3_ENDPOINT].some(Boolean) && !needed.every(Boolean))
    throw new StartupError('To keep files in S3, set S3_BUCKET, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY.');
}

function checkDeployment(settings: Settings, options: StartOptions): void {
  if (!settings.SMTP_URL && !settings.SMS_GATEWAY_URL) {
    throw new StartupError(
      'With PUBLIC_URL set, sign-in codes need a sender: set SMTP_URL or SMS_GATEWAY_URL.',
    );
  }
  if (settings.TEST_CLOCK) throw new StartupError('TEST_CLOCK cannot be used with PUBLIC_URL.');
  if (options.lanAddress) throw new StartupError('--lan cannot be used with PUBLIC_URL.');
}
