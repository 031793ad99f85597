// Reads the server's settings from environment variables. docs/server.md describes each one.
import { hostname } from 'node:os';
import path from 'node:path';

import { z } from 'zod';

import { UsageError } from './commands/runCommand.js';

const environmentSchema = z.object({
  PORT: z.coerce.number({ error: 'must be a port number' }).int().min(0).max(65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  MODEL_URL: z.url({ protocol: /^https?$/, error: 'must be an http(s) URL' }).optional(),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: 'must name the mail server, for example smtps://user:password@smtp.example.com',
  }),
  MAIL_FROM: z.string().default(`Underlid <underlid@${hostname()}>`),
  APPLE_CLIENT_ID: z.string().optional(),
  TRUST_PROXY: z.string().optional(),
});

export function getDataPaths(dataDirectory) {
  return {
    dataDirectory: path.resolve(dataDirectory),
    databasePath: path.resolve(dataDirectory, 'underlid.sqlite'),
    mediaDirectory: path.resolve(dataDirectory, 'media'),
  };
}

export function readDataPaths(environment) {
  return getDataPaths(environment.DATA_DIR || 'data');
}

export function readModelSettings(environment) {
  const defaultDirectory = path.join(readDataPaths(environment).dataDirectory, 'models');
  return {
    modelDirectory: path.resolve(environment.MODEL_DIR || defaultDirectory),
    modelUrl: environment.MODEL_URL || undefined,
  };
}

/** A variable that is set to an empty string counts as unset. */
export function readSettings(environment) {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value);
  const { data: variables, error } = environmentSchema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (error) {
    throw new UsageError(error.issues.map((issue) => `${issue.path[0]} ${issue.message}`).join('\n'));
  }

  return {
    ...readDataPaths(environment),
    ...readModelSettings(environment),
    port: variables.PORT,
    host: variables.HOST,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    appleClientId: variables.APPLE_CLIENT_ID,
    trustedProxies: variables.TRUST_PROXY,
  };
}
