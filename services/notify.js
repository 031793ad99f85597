// The push interface, `notify(userId, message)`. The release build has no push vendor, so it sends nothing.
export function discardNotification() {}
