// Assembles the Express application from its injected dependencies.
import cors from 'cors';
import express from 'express';

import { createRateLimiter } from './accounts/createRateLimiter.js';
import { createAuthenticator } from './http/createAuthenticator.js';
import { createErrorHandler } from './http/createErrorHandler.js';
import { createUploadReceiver } from './http/createUploadReceiver.js';
import { HttpError } from './http/HttpError.js';
import { MAX_JSON_BODY_BYTES, RATE_LIMITS } from './limits.js';
import { createAccountRoutes } from './routes/createAccountRoutes.js';
import { createBoxRoutes } from './routes/createBoxRoutes.js';
import { createMediaRoutes } from './routes/createMediaRoutes.js';
import { createScanRoutes } from './routes/createScanRoutes.js';
import { createShareRoutes } from './routes/createShareRoutes.js';
import { createSignInRoutes } from './routes/createSignInRoutes.js';
import { createSyncRoutes } from './routes/createSyncRoutes.js';
import { createTermRoutes } from './routes/createTermRoutes.js';

// Responses hold private data and users' files, which must never be cached or run as a page.
function setSecurityHeaders(request, response, next) {
  response.set({
    'Cache-Control': 'no-store',
    'Content-Security-Policy': "default-src 'none'; sandbox",
    'X-Content-Type-Options': 'nosniff',
  });
  next();
}

// A lone surrogate, such as half of a truncated emoji, would be stored and pulled as invalid UTF-8.
function replaceLoneSurrogates(_key, value) {
  return typeof value === 'string' ? value.toWellFormed() : value;
}

function rejectUnknownRoute(request) {
  throw new HttpError('not_found', `No route matches ${request.method} ${request.path}`);
}

/**
 * `dependencies` holds:
 * - `db`, `mediaStore` and `detector`
 * - `clock`: `{ now() }`
 * - `mailer`: `{ sendMail({ id?, to, subject, text }) }`
 * - `reportError(message, error)`
 * - `purchases` (optional): `{ verifyReceipt({ userId, receipt }) }`, which resolves to `{ isPro }`
 * - `appleVerifier` (optional): see createAppleVerifier
 * - `rateLimits` (optional): replaces RATE_LIMITS
 * - `trustedProxies` (optional): a value for Express's `trust proxy` setting
 */
export function createApi(dependencies) {
  const { detector, reportError, rateLimits = RATE_LIMITS, trustedProxies = false } = dependencies;
  const context = {
    ...dependencies,
    rateLimiter: createRateLimiter(rateLimits),
    receiveUpload: createUploadReceiver(),
  };

  const app = express();
  app.disable('x-powered-by');
  app.disable('etag');
  app.set('trust proxy', trustedProxies);

  // Any origin is allowed because requests are authorized by a bearer token, never by a cookie.
  app.use(cors({ maxAge: 7200, exposedHeaders: ['Content-Disposition', 'Retry-After'] }));
  app.use(setSecurityHeaders);
  app.use(express.json({ limit: MAX_JSON_BODY_BYTES, reviver: replaceLoneSurrogates }));

  app.get('/health', (request, response) => response.json({ ok: true, detector: detector.getStatus() }));
  app.use(createSignInRoutes(context));

  app.use(createAuthenticator(context));
  app.use(createSyncRoutes(context));
  app.use(createBoxRoutes(context));
  app.use(createTermRoutes(context));
  app.use(createShareRoutes(context));
  app.use(createMediaRoutes(context));
  app.use(createScanRoutes(context));
  app.use(createAccountRoutes(context));

  app.use(rejectUnknownRoute);
  app.use(createErrorHandler(reportError));
  return app;
}
