// Middleware that resolves the bearer token to `request.user`.
import { resolveSession } from '../accounts/sessions.js';
import { getUser } from '../accounts/users.js';
import { HttpError } from './HttpError.js';

export function createAuthenticator({ db, clock }) {
  return (request, response, next) => {
    const token = /^Bearer +(\S+)$/i.exec(request.get('Authorization') ?? '')?.[1];
    const userId = token && resolveSession(db, token, clock.now());
    if (!userId) throw new HttpError('unauthenticated', 'Bearer token is missing, unknown or expired');

    request.token = token;
    request.user = getUser(db, userId);
    next();
  };
}
