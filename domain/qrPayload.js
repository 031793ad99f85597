// The text encoded in a box label: `app-box:v1:<boxId>`.
const PAYLOAD_PATTERN = /^app-box:v1:([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})$/;

export function formatQrPayload(boxId) {
  return `app-box:v1:${boxId}`;
}

/** Returns the box id in `payload`, or null for any other text. Letter case and white space are ignored. */
export function extractBoxId(payload) {
  const match = PAYLOAD_PATTERN.exec(payload.replace(/\s/g, '').toLowerCase());
  return match ? match[1] : null;
}
