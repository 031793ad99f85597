// A clock with a settable skew and time zone, whose timers fire only when a test runs them.
export function createFakeClock() {
  const timers = new Set();

  const clock = {
    skewMs: 0,
    timeZone: 'UTC',
    now: () => Date.now() + clock.skewMs,
    getTimeZone: () => clock.timeZone,
    clearTimeout: (timer) => timers.delete(timer),

    setTimeout(callback, delayMs) {
      const timer = { callback, delayMs };
      timers.add(timer);
      return timer;
    },

    getTimerDelays: () => [...timers].map((timer) => timer.delayMs).sort((first, second) => first - second),

    /** Fires the current timers whose delay is at most `maxDelayMs`, and waits for their callbacks. */
    async runTimers(maxDelayMs = Infinity) {
      const dueTimers = [...timers].filter((timer) => timer.delayMs <= maxDelayMs);
      for (const timer of dueTimers) timers.delete(timer);
      await Promise.all(dueTimers.map((timer) => timer.callback()));
    },
  };
  return clock;
}
