// The device's time, time zone and timers.
export function createClock() {
  return {
    now: () => Date.now(),
    getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
    setTimeout: (callback, delayMs) => setTimeout(callback, delayMs),
    clearTimeout: (timer) => clearTimeout(timer),
  };
}
