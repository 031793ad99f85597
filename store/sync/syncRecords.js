// One pass over the records: report the device's time zone, push and pull.
import { sendRequest } from '../requests.js';
import { connectionUpdated } from '../slices/connectionSlice.js';
import { selectUser } from '../slices/sessionSlice.js';
import { pullServerChanges } from './pull.js';
import { pushRecordChanges } from './push.js';

// The server validates due dates in this zone, so it precedes the push. It is reported once per session and
// zone, so that two devices in different zones do not overwrite each other on every cycle.
async function reportTimeZone(session) {
  const timeZone = session.services.clock.getTimeZone();
  if (timeZone === session.reportedTimeZone) return;
  if (timeZone !== selectUser(session.getState()).timeZone) {
    try {
      await sendRequest(session, { method: 'PATCH', url: '/account', data: { timeZone } });
    } catch (error) {
      // The next cycle retries, unless the server does not know this zone.
      if (error.code !== 'invalid_request') return;
    }
  }
  session.reportedTimeZone = timeZone;
}

/** Throws if the push or the pull failed. The pull runs even after a failed push. */
export async function syncRecords(session) {
  session.dispatch(connectionUpdated({ isSyncing: true }));
  try {
    await reportTimeZone(session);
    let isDrained = false;
    while (!isDrained) {
      try {
        isDrained = await pushRecordChanges(session);
      } finally {
        await pullServerChanges(session);
      }
    }
  } finally {
    session.dispatch(connectionUpdated({ isSyncing: false }));
  }
}
