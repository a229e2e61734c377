import { isIP } from 'node:net';
import { fileURLToPath } from 'node:url';
import envSchema from 'env-schema';
import { OperatorError } from './operator-error.js';

const VARIABLES = {
  DATABASE_URL: {
    type: 'string',
    pattern: '^postgres(ql)?://',
    description: 'look like postgres://user:password@host/database',
  },
  SMTP_URL: {
    type: 'string',
    pattern: '^smtps?://(.*@)?([\\w.-]+|\\[[\\da-f:]+\\])(:\\d+)?([/?].*)?$',
    description: 'look like smtp://user:password@host:587',
  },
  MAIL_FROM: {
    type: 'string',
    pattern: '@',
    default: 'Cargo Tracker <cargo-tracker@localhost>',
    description: 'be an email address',
  },
  PUBLIC_URL: {
    type: 'string',
    pattern: '^https?://[^/\\s]\\S*$',
    description: 'look like https://cargo.example.com',
  },
  TRUST_PROXY: { type: 'string', default: 'false' },
  RATE_LIMIT: {
    type: 'integer',
    minimum: 0,
    default: 6000,
    description: 'be a whole number of requests a minute, or 0 for no limit',
  },
};

function readVariables(env) {
  const given = Object.keys(VARIABLES)
    .filter(name => env[name]?.trim())
    .map(name => [name, env[name].trim()]);
  try {
    return envSchema({
      schema: { type: 'object', properties: VARIABLES },
      data: Object.fromEntries(given),
      env: false,
    });
  } catch (error) {
    // The value is not repeated: it may hold a password.
    const name = error.errors[0].instancePath.slice(1);
    throw new OperatorError(`${name} must ${VARIABLES[name].description}.`);
  }
}

function proxyTrustOf(text) {
  if (/^(true|false)$/i.test(text)) {
    return text.toLowerCase() === 'true';
  }
  if (/^\d+$/.test(text)) {
    return (address, hop) => hop < Number(text);
  }
  if (
    !text.split(',').every(range => isIP(range.trim().replace(/\/\d+$/, '')))
  ) {
    throw new OperatorError(
      'TRUST_PROXY must be true, a number of proxies, or their IP addresses with commas.',
    );
  }
  return text;
}

export function readSettings(env, overrides) {
  const variables = readVariables(env);
  return {
    databaseUrl: variables.DATABASE_URL,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    publicUrl: variables.PUBLIC_URL?.replace(/\/+$/, ''),
    trustProxy: proxyTrustOf(variables.TRUST_PROXY),
    rateLimit: variables.RATE_LIMIT,
    emailRetryDelaysMs: [10_000, 60_000, 300_000],
    previewDir: fileURLToPath(new URL('../dist/web', import.meta.url)),
    logLevel: 'warn',
    ...overrides,
  };
}
