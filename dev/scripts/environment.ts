import { existsSync } from 'node:fs';
import path from 'node:path';
import { loadEnvFile } from 'node:process';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
export const API_DIRECTORY = path.join(ROOT_DIRECTORY, 'services/api');
export const PYTHON_PATH = path.join(API_DIRECTORY, '.venv/bin/python');

const ENV_FILE_PATH = path.join(ROOT_DIRECTORY, '.env');
if (existsSync(ENV_FILE_PATH)) loadEnvFile(ENV_FILE_PATH);

const PORT_OFFSET = Number(process.env.PORT_OFFSET ?? 0);
const DATABASE_URL = process.env.DATABASE_URL ?? 'mysql://root@127.0.0.1:3306/slatebook_dev';
const REDIS_NAMESPACE = process.env.REDIS_NAMESPACE ?? 'slatebook-dev';
const E2E_PORT_OFFSET = 10;

/** The addresses and settings of one running copy of the server and its development tools. */
export type Stack = ReturnType<typeof describeStack>;

function describeStack(name: string, portOffset: number, overrides: Record<string, string>) {
  const ports = {
    api: 8000 + portOffset,
    smsGateway: 8005 + portOffset,
    preview: 5173 + portOffset,
    smtp: 1025 + portOffset,
    inbox: 1080 + portOffset,
  };
  const urls = {
    api: `http://localhost:${ports.api}`,
    smsGateway: `http://127.0.0.1:${ports.smsGateway}`,
    preview: `http://localhost:${ports.preview}`,
    inbox: `http://127.0.0.1:${ports.inbox}`,
  };
  const dataDirectory = path.join(API_DIRECTORY, 'var', name);
  const environment = {
    DATABASE_URL,
    REDIS_URL: 'redis://127.0.0.1:6379/0',
    REDIS_NAMESPACE,
    SECRET_KEY: 'development-only-secret-key-with-at-least-32-bytes',
    PUBLIC_URL: urls.api,
    // 10.0.2.2 is the host's address inside an Android virtual device.
    ALLOWED_HOSTS: 'localhost,127.0.0.1,10.0.2.2',
    CORS_ALLOWED_ORIGINS: urls.preview,
    PASSKEY_EXTRA_ORIGINS: urls.preview,
    EMAIL_URL: `smtp://127.0.0.1:${ports.smtp}`,
    EMAIL_FROM: 'hello@slatebook.example',
    SMS_GATEWAY_URL: `${urls.smsGateway}/messages`,
    WEBHOOK_SECRET: 'development-only-webhook-secret',
    MEDIA_ROOT: path.join(dataDirectory, 'media'),
    SIGN_IN_RATE_PER_IP: '10000/hour',
    SIGN_IN_CODES_PER_ADDRESS: '10000',
    PUBLIC_FORM_RATE_PER_IP: '10000/hour',
    ...process.env,
    DJANGO_SETTINGS_MODULE: 'config.settings',
    PYTHONPATH: path.join(ROOT_DIRECTORY, 'dev'),
    PYTHONUNBUFFERED: '1',
    VITE_API_URL: urls.api,
    INBOX_URL: urls.inbox,
    ...overrides,
  };
  return { ports, urls, dataDirectory, environment };
}

function appendToDatabaseName(databaseUrl: string, suffix: string): string {
  const url = new URL(databaseUrl);
  url.pathname += suffix;
  return url.href;
}

export const devStack = describeStack('dev', PORT_OFFSET, {});

/** Has its own database, Redis namespace and ports, so it runs beside the development stack. */
export const e2eStack = describeStack('e2e', PORT_OFFSET + E2E_PORT_OFFSET, {
  DATABASE_URL: appendToDatabaseName(DATABASE_URL, '_e2e'),
  REDIS_NAMESPACE: `${REDIS_NAMESPACE}-e2e`,
});
