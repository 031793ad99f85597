// A `notify` implementation that logs each message and passes it to the listeners in this app.
const listeners = new Set();

export function notifyLocally(userId, message) {
  console.log(`notify(${userId}): ${message}`);
  for (const listener of listeners) listener(message);
}

/** Returns the function that removes `listener`. */
export function addNotificationListener(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
