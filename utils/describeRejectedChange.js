// Converts a rejected change to the text that users see.
import { strings } from '../locales/index.js';

const messages = strings.account.rejected;

function findRecordName({ entity, entityId, payload }, box, term) {
  const isTarget = (record) => record.id === entityId;
  if (entity === 'item') return payload.name ?? box?.items.find(isTarget)?.name;
  if (entity === 'attachment') return payload.fileName ?? box?.attachments.find(isTarget)?.fileName;
  return payload.name ?? term?.name;
}

function getTitle(change, box, term) {
  const { entity, op, payload } = change;
  if (entity === 'box' && op === 'update') {
    if (payload.status) return messages.statusDescriptions[payload.status];
    if (payload.name) return messages.formatRename(payload.name);
  }
  if (entity in messages.descriptions) return messages.descriptions[entity][op];
  return messages.formatDescription(
    messages.verbs[op],
    messages.nouns[entity],
    findRecordName(change, box, term),
  );
}

// No other screen shows these values while the change is rejected.
function listEnteredValues({ quantity, note, notes }) {
  const values = [];
  if (quantity) values.push(messages.formatQuantity(quantity));
  if (note || notes) values.push(messages.formatNote(note || notes));
  return values;
}

/** `box` and `term` are the records that `change` refers to, or undefined if the device does not have them. */
export function describeRejectedChange(change, { box, term } = {}) {
  const { errorCode } = change;
  return {
    title: getTitle(change, box, term),
    boxName: box?.name ?? change.boxName,
    details: listEnteredValues(change.payload),
    reason: messages.reasons[errorCode] ?? strings.errors.byCode[errorCode] ?? messages.unknownReason,
  };
}
