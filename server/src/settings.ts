import {existsSync, readFileSync} from 'node:fs';
import {resolve} from 'node:path';
import {createSecureContext} from 'node:tls';
import * as z from 'zod';
import {StartupError} from './StartupError';

const MIN_TOKEN_SECRET_LENGTH = 32;

export type Environment = Record<string, string | undefined>;

export interface S3Settings {
  endpoint: string;
  bucket: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export interface Settings {
  databaseUrl: string;
  databasePoolSize: number;
  host: string;
  port: number;
  /** An origin, without a trailing slash. */
  publicUrl: string;
  tls: {cert: string; key: string};
  tokenSecret: string;
  smtpUrl: string;
  mailFrom: string;
  media: {directory: string} | S3Settings;
  trustProxy?: string[];
  logLevel: string;
}

function createUrlSchema(protocol: RegExp, example: string): z.ZodString {
  return z
    .string()
    .refine(
      text => URL.canParse(text) && protocol.test(text),
      `expected a URL such as ${example}`,
    );
}

const fileContentSchema = z.string().transform((path, context) => {
  try {
    return readFileSync(path, 'utf8');
  } catch (error) {
    context.addIssue((error as Error).message);
    return z.NEVER;
  }
});

export const variablesSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(
      /^postgres(ql)?:\/\//,
      'expected a URL such as postgres://user:password@host/frondlet',
    ),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8443),
  PUBLIC_URL: createUrlSchema(
    /^https:\/\/[^/?#]+\/?$/,
    'https://frondlet.example.com, with https:// and without a path',
  ).transform(url => new URL(url).origin),
  TLS_CERT_FILE: fileContentSchema,
  TLS_KEY_FILE: fileContentSchema,
  TOKEN_SECRET: z
    .string()
    .min(
      MIN_TOKEN_SECRET_LENGTH,
      `expected at least ${MIN_TOKEN_SECRET_LENGTH} characters`,
    ),
  SMTP_URL: createUrlSchema(
    /^smtps?:\/\/[^/]/,
    'smtp://user:password@mail.example.com:587',
  ),
  MAIL_FROM: z
    .string()
    .regex(/\S@\S/, 'expected an address such as frondlet@example.com'),
  TRUST_PROXY: z
    .string()
    .transform(list => list.split(',').map(address => address.trim()))
    .pipe(
      z.array(
        z.union(
          [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
          'expected comma-separated IP addresses or CIDR ranges',
        ),
      ),
    )
    .optional(),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
});

const diskVariablesSchema = variablesSchema.extend({
  MEDIA_DIRECTORY: z.string(),
});

const s3VariablesSchema = variablesSchema.extend({
  MEDIA_DIRECTORY: z
    .undefined('expected either MEDIA_DIRECTORY or the S3_* variables')
    .optional(),
  S3_ENDPOINT: createUrlSchema(/^https?:\/\//, 'https://s3.example.com'),
  S3_BUCKET: z.string(),
  S3_REGION: z.string(),
  S3_ACCESS_KEY_ID: z.string(),
  S3_SECRET_ACCESS_KEY: z.string(),
});

/** Returns process.env, completed from a .env file in the working directory. */
export function loadEnvironment(): Environment {
  if (existsSync('.env')) {
    process.loadEnvFile('.env');
  }
  return process.env;
}

/** Throws a StartupError that names every missing or invalid variable. An empty value counts as missing. */
export function parseVariables<Schema extends z.ZodType>(
  schema: Schema,
  environment: Environment,
): z.output<Schema> {
  const result = schema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, text]) => text)),
  );
  if (result.success) {
    return result.data;
  }
  const problems = result.error.issues.map(({path, message}) => {
    const name = String(path[0]);
    return environment[name]
      ? `  ${name} is invalid: ${message}`
      : `  ${name} is not set`;
  });
  throw new StartupError(
    ['Correct these settings in the environment or in .env:', ...problems].join(
      '\n',
    ),
  );
}

function validateTlsSettings(tls: Settings['tls']): Settings['tls'] {
  try {
    createSecureContext(tls);
    return tls;
  } catch (error) {
    throw new StartupError(
      `TLS_CERT_FILE and TLS_KEY_FILE are not a PEM certificate and its key: ${(error as Error).message}`,
    );
  }
}

export function parseSettings(environment: Environment): Settings {
  const variables = parseVariables(
    environment.S3_ENDPOINT || environment.S3_BUCKET
      ? s3VariablesSchema
      : diskVariablesSchema,
    environment,
  );
  return {
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    host: variables.HOST,
    port: variables.PORT,
    publicUrl: variables.PUBLIC_URL,
    tls: validateTlsSettings({
      cert: variables.TLS_CERT_FILE,
      key: variables.TLS_KEY_FILE,
    }),
    tokenSecret: variables.TOKEN_SECRET,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    media:
      'S3_ENDPOINT' in variables
        ? {
            endpoint: variables.S3_ENDPOINT,
            bucket: variables.S3_BUCKET,
            region: variables.S3_REGION,
            accessKeyId: variables.S3_ACCESS_KEY_ID,
            secretAccessKey: variables.S3_SECRET_ACCESS_KEY,
          }
        : {directory: resolve(variables.MEDIA_DIRECTORY)},
    trustProxy: variables.TRUST_PROXY,
    logLevel: variables.LOG_LEVEL,
  };
}

export function isLoopbackUrl(url: string): boolean {
  return /^(localhost|127(\.\d+){3}|\[::1\])$/i.test(new URL(url).hostname);
}
