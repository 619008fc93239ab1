import type { Options as Argon2Options } from '@node-rs/argon2';
import path from 'node:path';
import { number, object, string, ValidationError, type AnyObjectSchema, type InferType } from 'yup';

export interface ServerConfig {
  databaseUrl: string;
  host: string;
  port: number;
  /** The origin that phones reach the server at. Defaults to the loopback address and port. */
  publicUrl?: string;
  photoDirectory: string;
  tokenSecret: string;
  supportEmail: string;
  /** The number of reverse proxies whose X-Forwarded-For entries are trusted. */
  trustedProxyCount: number;
  /** The cron expression on which periodic tasks run. Defaults to every minute. */
  periodicTaskSchedule?: string;
  /** The time after which an unfinished job is run again. Defaults to 10 minutes. */
  jobLockTimeoutSeconds?: number;
  /** Argon2's cost parameters. Defaults to the library's: 19 MiB and two passes. */
  passwordHashOptions?: Argon2Options;
  logLevel: string;
}

interface ProductionConfig extends ServerConfig {
  smtpUrl: string;
  mailFrom: string;
}

const requiredVariable = string().required('${path} must be set');
const integerVariable = number()
  .typeError('${path} must be a number, got ${originalValue}')
  .integer('${path} must be an integer, got ${originalValue}');

const databaseVariables = object({ DATABASE_URL: requiredVariable });
const serverVariables = databaseVariables.shape({
  PUBLIC_URL: requiredVariable.matches(/^https?:\/\/\S+$/, '${path} must be an HTTP or HTTPS URL'),
  PHOTO_DIRECTORY: requiredVariable,
  TOKEN_SECRET: requiredVariable.min(32, '${path} must have at least ${min} characters'),
  SMTP_URL: requiredVariable,
  MAIL_FROM: requiredVariable,
  SUPPORT_EMAIL: requiredVariable,
  HOST: string().default('0.0.0.0'),
  PORT: integerVariable.default(4000),
  TRUSTED_PROXY_COUNT: integerVariable.default(0),
  LOG_LEVEL: string().default('info'),
});

/** Exits the process with one line for each missing or invalid environment variable. */
function readVariables<Schema extends AnyObjectSchema>(schema: Schema): InferType<Schema> {
  try {
    return schema.validateSync({ ...process.env }, { abortEarly: false, stripUnknown: true });
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error;
    console.error(error.errors.join('\n'));
    process.exit(1);
  }
}

export function readDatabaseUrl(): string {
  return readVariables(databaseVariables).DATABASE_URL;
}

export function readProductionConfig(): ProductionConfig {
  const variables = readVariables(serverVariables);
  return {
    databaseUrl: variables.DATABASE_URL,
    host: variables.HOST,
    port: variables.PORT,
    publicUrl: new URL(variables.PUBLIC_URL).origin,
    photoDirectory: path.resolve(variables.PHOTO_DIRECTORY),
    tokenSecret: variables.TOKEN_SECRET,
    supportEmail: variables.SUPPORT_EMAIL,
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    logLevel: variables.LOG_LEVEL,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
  };
}
