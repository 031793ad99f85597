// Serializes whole boxes inside SQLite, so that a pull creates no JavaScript object per row.
import { formatQrPayload } from '../../domain/qrPayload.js';

const QR_PAYLOAD_PREFIX = formatQrPayload('');

function buildObjectSql(columns) {
  return `json_object(${columns.map((column) => `'${column}', ${column}`).join(', ')})`;
}

function buildChildArraySql(table, columns) {
  return `(
    SELECT json_group_array(${buildObjectSql(columns)})
    FROM (SELECT * FROM ${table} WHERE boxId = boxes.id ORDER BY createdAt, rowid)
  )`;
}

function buildBooleanSql(condition) {
  return `json(iif(${condition}, 'true', 'false'))`;
}

const CHANGED_BOXES_SQL = `
  SELECT CAST(json_group_array(json_object(
    'id', boxes.id,
    'ownerId', ownerId,
    'ownerEmail', users.email,
    'isOwnerPro', ${buildBooleanSql('users.isPro')},
    'role', readableBoxes.role,
    'revision', boxes.revision,
    'number', number,
    'name', name,
    'categoryId', categoryId,
    'locationId', locationId,
    'tagIds', json(tagIds),
    'notes', notes,
    'isFavorite', ${buildBooleanSql('favorites.isFavorite')},
    'status', iif(trashedAt IS NULL, 'active', 'trashed'),
    'trashedAt', trashedAt,
    'createdAt', boxes.createdAt,
    'updatedAt', updatedAt,
    'qrPayload', :qrPayloadPrefix || boxes.id,
    'items', ${buildChildArraySql('items', ['id', 'name', 'quantity', 'note', 'source', 'createdAt'])},
    'photos', ${buildChildArraySql('photos', ['id', 'width', 'height', 'sizeBytes', 'createdAt'])},
    'attachments', ${buildChildArraySql('attachments', ['id', 'fileName', 'mimeType', 'sizeBytes', 'createdAt'])},
    'reminder', (SELECT ${buildObjectSql(['id', 'dueDate', 'note', 'state'])} FROM reminders WHERE boxId = boxes.id),
    'shares', iif(
      readableBoxes.role = 'owner',
      ${buildChildArraySql('shares', ['id', 'inviteeEmail', 'role', 'createdAt'])},
      json_array()
    )
  )) AS BLOB)
  FROM readableBoxes
  JOIN boxes ON boxes.id = readableBoxes.boxId
  JOIN users ON users.id = boxes.ownerId
  LEFT JOIN favorites ON favorites.boxId = boxes.id AND favorites.userId = :userId
  WHERE readableBoxes.userId = :userId AND readableBoxes.revision > :since`;

/** Returns a Buffer with the JSON array of the user's readable boxes whose revision is above `since`. */
export function serializeChangedBoxes(db, userId, since) {
  return db.getValue(CHANGED_BOXES_SQL, { userId, since, qrPayloadPrefix: QR_PAYLOAD_PREFIX });
}
