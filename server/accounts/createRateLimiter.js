// In-memory counters for named rate limits.
import { RateLimiterMemory } from 'rate-limiter-flexible';

import { HttpError } from '../http/HttpError.js';

function createLimitError(name, { points, duration }, state) {
  return new HttpError('rate_limited', `${name} is limited to ${points} per ${duration} seconds`, {
    retryAfterSeconds: Math.ceil(state.msBeforeNext / 1000),
  });
}

export function createRateLimiter(rateLimits) {
  const limiters = Object.fromEntries(
    Object.entries(rateLimits).map(([name, options]) => [name, new RateLimiterMemory(options)]),
  );

  return {
    /** Counts one event, and throws `rate_limited` if it exceeds the limit. */
    async countEvent(name, key) {
      await limiters[name].consume(key).catch((state) => {
        throw createLimitError(name, rateLimits[name], state);
      });
    },

    /** Throws `rate_limited` if the limit has been reached, without counting an event. */
    async assertBelowLimit(name, key) {
      const state = await limiters[name].get(key);
      if (state?.remainingPoints === 0) throw createLimitError(name, rateLimits[name], state);
    },

    resetCount: (name, key) => limiters[name].delete(key),
  };
}
