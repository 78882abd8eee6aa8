import { readFileSync } from 'node:fs';
import { isIP, isIPv4 } from 'node:net';
import path from 'node:path';
import { createSecureContext } from 'node:tls';
import { fileURLToPath } from 'node:url';

const DEFAULT_DATA_DIRECTORY = fileURLToPath(new URL('../data', import.meta.url));
const DEFAULT_PORT = 3000;
const DEFAULT_RATE_LIMIT_PER_MINUTE = 3000;
const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'];
const NAMED_SUBNETS = ['loopback', 'linklocal', 'uniquelocal'];

export class ConfigError extends Error {}

function readInteger(env, name, { defaultValue, minimum, maximum }) {
  if (!env[name]) return defaultValue;
  const value = Number(env[name]);
  if (!/^\d+$/.test(env[name]) || value < minimum || value > maximum) {
    throw new ConfigError(`${name}=${env[name]} is not an integer from ${minimum} to ${maximum}`);
  }
  return value;
}

function readPemFile(env, name) {
  if (!env[name]) {
    throw new ConfigError(`${name} is not set; TLS needs both TLS_CERT_PATH and TLS_KEY_PATH`);
  }
  try {
    return readFileSync(env[name]);
  } catch (error) {
    throw new ConfigError(`${name}=${env[name]} cannot be read (${error.code})`);
  }
}

function readTls(env) {
  if (!env.TLS_CERT_PATH && !env.TLS_KEY_PATH) return null;
  const tls = { cert: readPemFile(env, 'TLS_CERT_PATH'), key: readPemFile(env, 'TLS_KEY_PATH') };
  try {
    createSecureContext(tls);
  } catch (error) {
    throw new ConfigError(
      `TLS_CERT_PATH=${env.TLS_CERT_PATH} and TLS_KEY_PATH=${env.TLS_KEY_PATH} are not a PEM certificate and its key (${error.message})`,
    );
  }
  return tls;
}

function isSubnet(text) {
  const [, address = '', prefixLength = 1] = /^([^/]+)(?:\/([1-9]\d*))?$/.exec(text) ?? [];
  const maxPrefixLength = isIPv4(address) ? 32 : 128;
  return NAMED_SUBNETS.includes(text) || (isIP(address) > 0 && prefixLength <= maxPrefixLength);
}

/** Returns a value for Express's `trust proxy` setting. */
function readTrustProxy({ TRUST_PROXY }) {
  if (!TRUST_PROXY) return false;
  if (/^[1-9]$/.test(TRUST_PROXY)) return Number(TRUST_PROXY);

  const subnets = TRUST_PROXY.split(',').map(subnet => subnet.trim());
  if (!subnets.every(isSubnet)) {
    throw new ConfigError(
      `TRUST_PROXY=${TRUST_PROXY} is not a hop count or a comma-separated list of IP addresses, CIDR subnets and the names ${NAMED_SUBNETS.join(', ')}`,
    );
  }
  return subnets;
}

function isLoopback(host) {
  return host === 'localhost' || host === '::1' || (isIPv4(host) && host.startsWith('127.'));
}

function readHost({ HOST }, { tls, trustProxy }) {
  if (!HOST) return tls ? '0.0.0.0' : '127.0.0.1';
  if (!tls && !trustProxy && !isLoopback(HOST)) {
    throw new ConfigError(
      `HOST=${HOST} is not a loopback address; set TLS_CERT_PATH and TLS_KEY_PATH, or set TRUST_PROXY to the proxy that terminates TLS`,
    );
  }
  return HOST;
}

function readPublicUrl({ PUBLIC_URL }, { tls, port }) {
  if (!PUBLIC_URL) return `${tls ? 'https' : 'http'}://localhost:${port}`;
  const url = URL.parse(PUBLIC_URL);
  if (!['http:', 'https:'].includes(url?.protocol) || url.href !== `${url.origin}/`) {
    throw new ConfigError(
      `PUBLIC_URL=${PUBLIC_URL} is not an origin without a path, such as https://parafa.example.com`,
    );
  }
  return url.origin;
}

function readLogLevel({ LOG_LEVEL }) {
  if (LOG_LEVEL && !LOG_LEVELS.includes(LOG_LEVEL)) {
    throw new ConfigError(`LOG_LEVEL=${LOG_LEVEL} is not one of ${LOG_LEVELS.join(', ')}`);
  }
  return LOG_LEVEL || 'info';
}

/** @param {Record<string, string | undefined>} env An empty variable counts as unset. */
export function loadConfig(env) {
  const tls = readTls(env);
  const trustProxy = readTrustProxy(env);
  const port = readInteger(env, 'PORT', { defaultValue: DEFAULT_PORT, minimum: 0, maximum: 65535 });
  return {
    host: readHost(env, { tls, trustProxy }),
    port,
    tls,
    trustProxy,
    publicUrl: readPublicUrl(env, { tls, port }),
    dataDirectory: path.resolve(env.DATA_DIRECTORY || DEFAULT_DATA_DIRECTORY),
    rateLimitPerMinute: readInteger(env, 'RATE_LIMIT_PER_MINUTE', {
      defaultValue: DEFAULT_RATE_LIMIT_PER_MINUTE,
      minimum: 1,
      maximum: Number.MAX_SAFE_INTEGER,
    }),
    logLevel: readLogLevel(env),
    redirectUris: ['app.parafa.mobile:/auth/callback'],
  };
}
