import path from 'node:path';
import { z } from 'zod';

const httpUrl = z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// address' });
const list = z.string().transform((text) => text.split(',').map((item) => item.trim()));
const S3_KEYS = ['S3_ENDPOINT', 'S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'] as const;

const environment = z
  .object({
    PORT: z.coerce.number({ error: 'must be a port number' }).int().min(0).max(65535).default(3000),
    HOST: z.string().default('127.0.0.1'),
    DATA_DIR: z.string().default('data'),
    DATABASE_URL: z
      .url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// address' })
      .optional(),
    S3_ENDPOINT: httpUrl.optional(),
    S3_BUCKET: z.string().optional(),
    S3_REGION: z.string().default('us-east-1'),
    S3_ACCESS_KEY_ID: z.string().optional(),
    S3_SECRET_ACCESS_KEY: z.string().optional(),
    RIDER_QUOTA_GB: z.coerce.number({ error: 'must be a number' }).positive().default(200),
    WEATHER_URL: httpUrl.optional(),
    TRUST_PROXY: list.optional(),
    CORS_ORIGINS: list.pipe(z.array(httpUrl)).default([]),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  })
  .superRefine((env, context) => {
    const missing = S3_KEYS.filter((key) => !env[key]);
    if (missing.length === S3_KEYS.length) return;
    for (const key of missing) {
      context.addIssue({ code: 'custom', path: [key], message: 'is needed to store media in S3' });
    }
  });

export interface S3Settings {
  endpoint: string;
  bucket: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export interface Settings {
  port: number;
  host: string;
  dataDir: string;
  databaseUrl?: string;
  s3?: S3Settings;
  riderQuotaBytes: number;
  weatherUrl?: string;
  /** Addresses of the proxies whose `X-Forwarded-For` is believed. */
  trustProxy?: string[];
  corsOrigins: string[];
  logLevel: string;
}

/** Throws one error that names every setting at fault. An empty variable counts as unset. */
export function readSettings(variables: Record<string, string | undefined>): Settings {
  const parsed = environment.safeParse(
    Object.fromEntries(Object.entries(variables).filter(([, value]) => value?.trim())),
  );
  if (!parsed.success) {
    const faults = parsed.error.issues.map((issue) => `${String(issue.path[0])}: ${issue.message}`);
    throw new Error(`Check these settings:\n${faults.join('\n')}`);
  }
  const env = parsed.data;
  const { S3_ENDPOINT: endpoint, S3_BUCKET: bucket, S3_REGION: region } = env;
  const { S3_ACCESS_KEY_ID: accessKeyId, S3_SECRET_ACCESS_KEY: secretAccessKey } = env;
  return {
    port: env.PORT,
    host: env.HOST,
    dataDir: path.resolve(env.DATA_DIR),
    databaseUrl: env.DATABASE_URL,
    s3:
      endpoint && bucket && accessKeyId && secretAccessKey
        ? { endpoint, bucket, region, accessKeyId, secretAccessKey }
        : undefined,
    riderQuotaBytes: env.RIDER_QUOTA_GB * 1024 ** 3,
    weatherUrl: env.WEATHER_URL,
    trustProxy: env.TRUST_PROXY,
    corsOrigins: env.CORS_ORIGINS,
    logLevel: env.LOG_LEVEL,
  };
}

export const SETTINGS_HELP = `  PORT, HOST       where to listen (3000, 127.0.0.1)
  DATA_DIR         where everything is stored (./data)
  DATABASE_URL     keep the records in this PostgreSQL database instead
  S3_ENDPOINT, S3_BUCKET, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY, S3_REGION
                   keep the media in this S3-compatible store instead
  RIDER_QUOTA_GB   space for each rider's media (200)
  WEATHER_URL      your own Open-Meteo server (none)
  TRUST_PROXY      addresses of your proxies, separated by commas (none)
  CORS_ORIGINS     other origins that may call the API from a browser (none)
  LOG_LEVEL        silent, error, warn, info or debug (info)`;
