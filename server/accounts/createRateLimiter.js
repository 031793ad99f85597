// In-memory counters for the named limits in RATE_LIMITS.
import { RateLimiterMemory } from 'rate-limiter-flexible';

import { HttpError } from '../http/HttpError.js';
import { RATE_LIMITS } from '../limits.js';

function createLimitError(name, state) {
  const { points, duration } = RATE_LIMITS[name];
  return new HttpError('rate_limited', `${name} is limited to ${points} per ${duration} seconds`, {
    retryAfterSeconds: Math.ceil(state.msBeforeNext / 1000),
  });
}

export function createRateLimiter() {
  const limiters = Object.fromEntries(
    Object.entries(RATE_LIMITS).map(([name, options]) => [name, new RateLimiterMemory(options)]),
  );

  return {
    /** Counts one event, and throws `rate_limited` if it exceeds the limit. */
    async countEvent(name, key) {
      await limiters[name].consume(key).catch((state) => {
        throw createLimitError(name, state);
      });
    },

    /** Throws `rate_limited` if the limit has been reached, without counting an event. */
    async assertBelowLimit(name, key) {
      const state = await limiters[name].get(key);
      if (state?.remainingPoints === 0) throw createLimitError(name, state);
    },

    resetCount: (name, key) => limiters[name].delete(key),
  };
}
