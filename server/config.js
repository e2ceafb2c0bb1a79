import net from 'node:net';
import path from 'node:path';
import envPaths from 'env-paths';
import { z } from 'zod';
import { OperatorError } from './errors.js';

const urlOf = (protocol, example) => z.url({ protocol, error: `must be an address such as ${example}` });
const webUrl = urlOf(/^https?$/, 'https://example.org');
const PORT_MESSAGE = 'must be a whole number from 0 to 65535';

const PROXY_RANGES = ['loopback', 'linklocal', 'uniquelocal'];
const isProxy = (entry) => PROXY_RANGES.includes(entry) || net.isIP(entry.replace(/\/\d+$/, '')) > 0;

const settings = z.object({
  PORT: z.coerce.number(PORT_MESSAGE).int(PORT_MESSAGE).min(0, PORT_MESSAGE).max(65535, PORT_MESSAGE).default(4180),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: webUrl.regex(/^https?:\/\/[^/?#]+\/?$/, 'must be an address with no path').optional(),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(',').map((entry) => entry.trim()))
    .refine((list) => list.every(isProxy), `must list addresses, ranges, or ${PROXY_RANGES.join(', ')}`)
    .optional(),
  DATA_DIR: z.string().default(envPaths('hairline', { suffix: '' }).data),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  S3_BUCKET: z.string().optional(),
  S3_ENDPOINT: webUrl.optional(),
  AWS_REGION: z.string().default('us-east-1'),
  AWS_ACCESS_KEY_ID: z.string().optional(),
  AWS_SECRET_ACCESS_KEY: z.string().optional(),
  AWS_SESSION_TOKEN: z.string().optional(),
  SMTP_URL: urlOf(/^smtps?$/, 'smtps://user:password@mail.example.org').optional(),
  MAIL_FROM: z.string().includes('@', 'must be an e-mail address').optional(),
  WEATHER_URL: webUrl.optional(),
  WEATHER_ARCHIVE_URL: webUrl.optional(),
  WEATHER_FORMAT: z.enum(['record', 'open-meteo'], 'must be record or open-meteo').default('record'),
  SENSOR_NETWORK_URL: webUrl.optional(),
  SENSOR_NETWORK_KEY: z.string().optional(),
  MAPBOX_TOKEN: z.string().startsWith('pk.', 'must be a public token (pk.…), as every user receives it').optional(),
  SIGN_UP: z.enum(['open', 'invited'], 'must be open or invited').default('open'),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

const NEEDS = [
  ['SMTP_URL', 'MAIL_FROM'],
  ['S3_ENDPOINT', 'S3_BUCKET'],
  ['S3_BUCKET', 'AWS_ACCESS_KEY_ID'],
  ['S3_BUCKET', 'AWS_SECRET_ACCESS_KEY'],
  ['SENSOR_NETWORK_URL', 'SENSOR_NETWORK_KEY'],
];

/** Reads the settings from environment variables, where an empty one counts as not set. */
export function readConfig(environment) {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
  const { data: env, error } = settings.safeParse(given);
  const problems = [
    ...(error?.issues ?? []).map(({ path: [name], message }) => `${name} ${message}`),
    ...NEEDS.filter(([name, other]) => given[name] && !given[other]).map(([name, other]) => `${name} needs ${other}`),
  ];
  if (problems.length > 0) throw new OperatorError(`Bad setting: ${problems.join('; ')}`);

  return {
    port: env.PORT,
    host: env.HOST,
    publicUrl: env.PUBLIC_URL?.replace(/\/$/, ''),
    // The server speaks no TLS, so an https address means that a proxy stands in front of it.
    trustProxy: env.TRUST_PROXY ?? (env.PUBLIC_URL?.startsWith('https:') ? ['loopback'] : false),
    dataDir: path.resolve(env.DATA_DIR),
    databaseUrl: env.DATABASE_URL,
    s3: env.S3_BUCKET && {
      bucket: env.S3_BUCKET,
      endpoint: env.S3_ENDPOINT,
      region: env.AWS_REGION,
      credentials: {
        accessKeyId: env.AWS_ACCESS_KEY_ID,
        secretAccessKey: env.AWS_SECRET_ACCESS_KEY,
        sessionToken: env.AWS_SESSION_TOKEN,
      },
    },
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM ?? 'Hairline <hairline@localhost>',
    weather: env.WEATHER_URL && {
      url: env.WEATHER_URL,
      archiveUrl: env.WEATHER_ARCHIVE_URL,
      format: env.WEATHER_FORMAT,
    },
    sensorNetwork: env.SENSOR_NETWORK_URL && { url: env.SENSOR_NETWORK_URL, key: env.SENSOR_NETWORK_KEY },
    mapboxToken: env.MAPBOX_TOKEN ?? null,
    signUp: env.SIGN_UP,
    logLevel: env.LOG_LEVEL,
  };
}
