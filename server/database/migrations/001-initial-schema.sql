-- Columns are named like the API's JSON fields. Timestamps are epoch milliseconds.
-- `fieldTimestamps` is a JSON object that maps a field to the timestamp of its last update.

CREATE TABLE syncState (revision INTEGER NOT NULL) STRICT;
INSERT INTO syncState (revision) VALUES (1);

CREATE TABLE users (
  id TEXT PRIMARY KEY,
  email TEXT NOT NULL UNIQUE,
  passwordHash TEXT,
  appleSubject TEXT UNIQUE,
  displayName TEXT,
  timeZone TEXT NOT NULL,
  isEmailVerified INTEGER NOT NULL DEFAULT 0,
  isPro INTEGER NOT NULL DEFAULT 0,
  proCheckedAt INTEGER,
  createdAt INTEGER NOT NULL
) STRICT;

CREATE TABLE sessions (
  tokenHash TEXT PRIMARY KEY,
  userId TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  renewedAt INTEGER NOT NULL
) STRICT, WITHOUT ROWID;
CREATE INDEX sessionsByUser ON sessions (userId);

CREATE TABLE emailCodes (
  userId TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  purpose TEXT NOT NULL CHECK (purpose IN ('verification', 'passwordReset')),
  codeHash TEXT NOT NULL,
  expiresAt INTEGER NOT NULL,
  attemptCount INTEGER NOT NULL DEFAULT 0,
  PRIMARY KEY (userId, purpose)
) STRICT, WITHOUT ROWID;

CREATE TABLE appliedChanges (
  userId TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  idempotencyKey TEXT NOT NULL,
  PRIMARY KEY (userId, idempotencyKey)
) STRICT, WITHOUT ROWID;

CREATE TABLE terms (
  id TEXT PRIMARY KEY,
  ownerId TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  kind TEXT NOT NULL CHECK (kind IN ('category', 'location', 'tag')),
  name TEXT NOT NULL,
  nameKey TEXT NOT NULL,
  color TEXT,
  fieldTimestamps TEXT NOT NULL DEFAULT '{}',
  UNIQUE (ownerId, kind, nameKey)
) STRICT;

-- Ids of terms that were created with the name of an existing term.
CREATE TABLE termAliases (
  id TEXT PRIMARY KEY,
  termId TEXT NOT NULL REFERENCES terms ON DELETE CASCADE
) STRICT, WITHOUT ROWID;
CREATE INDEX termAliasesByTerm ON termAliases (termId);

CREATE TABLE deletedTerms (
  ownerId TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  id TEXT NOT NULL,
  PRIMARY KEY (ownerId, id)
) STRICT, WITHOUT ROWID;

CREATE TABLE boxes (
  id TEXT PRIMARY KEY,
  ownerId TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  revision INTEGER NOT NULL,
  number INTEGER NOT NULL,
  name TEXT NOT NULL,
  categoryId TEXT,
  locationId TEXT,
  tagIds TEXT NOT NULL, -- JSON array
  notes TEXT,
  trashedAt INTEGER, -- NULL while the box is active
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL,
  fieldTimestamps TEXT NOT NULL DEFAULT '{}'
) STRICT;
CREATE INDEX boxesByOwner ON boxes (ownerId, revision, id);

-- Every number that an owner's boxes have ever had, deleted boxes included.
CREATE TABLE boxNumbers (
  ownerId TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  number INTEGER NOT NULL,
  PRIMARY KEY (ownerId, number)
) STRICT, WITHOUT ROWID;

CREATE TABLE deletedBoxes (
  id TEXT PRIMARY KEY,
  ownerId TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  revision INTEGER NOT NULL
) STRICT, WITHOUT ROWID;
CREATE INDEX deletedBoxesByOwner ON deletedBoxes (ownerId, revision);

CREATE TABLE items (
  id TEXT PRIMARY KEY,
  boxId TEXT NOT NULL REFERENCES boxes ON DELETE CASCADE,
  name TEXT NOT NULL,
  quantity INTEGER NOT NULL,
  note TEXT,
  source TEXT NOT NULL CHECK (source IN ('manual', 'ai')),
  createdAt INTEGER NOT NULL,
  fieldTimestamps TEXT NOT NULL DEFAULT '{}'
) STRICT;
CREATE INDEX itemsByBox ON items (boxId, createdAt);

CREATE TABLE photos (
  id TEXT PRIMARY KEY,
  boxId TEXT NOT NULL REFERENCES boxes ON DELETE CASCADE,
  width INTEGER NOT NULL,
  height INTEGER NOT NULL,
  sizeBytes INTEGER NOT NULL,
  createdAt INTEGER NOT NULL
) STRICT;
CREATE INDEX photosByBox ON photos (boxId, createdAt);

CREATE TABLE attachments (
  id TEXT PRIMARY KEY,
  boxId TEXT NOT NULL REFERENCES boxes ON DELETE CASCADE,
  fileName TEXT NOT NULL,
  mimeType TEXT NOT NULL,
  sizeBytes INTEGER NOT NULL,
  createdAt INTEGER NOT NULL
) STRICT;
CREATE INDEX attachmentsByBox ON attachments (boxId, createdAt);

-- Ids of deleted items, photos and attachments.
CREATE TABLE deletedChildren (
  boxId TEXT NOT NULL REFERENCES boxes ON DELETE CASCADE,
  id TEXT NOT NULL,
  PRIMARY KEY (boxId, id)
) STRICT, WITHOUT ROWID;

-- Files to unlink, relative to the media directory. The triggers also fire on cascaded deletes.
CREATE TABLE deletedFiles (path TEXT NOT NULL) STRICT;
CREATE TRIGGER queuePhotoFiles AFTER DELETE ON photos BEGIN
  INSERT INTO deletedFiles (path) VALUES ('photos/' || OLD.id), ('thumbnails/' || OLD.id);
END;
CREATE TRIGGER queueAttachmentFile AFTER DELETE ON attachments BEGIN
  INSERT INTO deletedFiles (path) VALUES ('attachments/' || OLD.id);
END;

CREATE TABLE favorites (
  boxId TEXT NOT NULL REFERENCES boxes ON DELETE CASCADE,
  userId TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  isFavorite INTEGER NOT NULL,
  changedAt INTEGER NOT NULL,
  PRIMARY KEY (boxId, userId)
) STRICT, WITHOUT ROWID;
CREATE INDEX favoritesByUser ON favorites (userId);

CREATE TABLE shares (
  id TEXT PRIMARY KEY,
  boxId TEXT NOT NULL REFERENCES boxes ON DELETE CASCADE,
  inviteeEmail TEXT NOT NULL,
  userId TEXT REFERENCES users ON DELETE CASCADE, -- NULL until an account has verified inviteeEmail
  role TEXT NOT NULL CHECK (role IN ('viewer', 'editor')),
  createdAt INTEGER NOT NULL,
  UNIQUE (boxId, inviteeEmail)
) STRICT;
CREATE INDEX sharesByUser ON shares (userId, boxId);
CREATE INDEX sharesByEmail ON shares (inviteeEmail);

CREATE TABLE invitationMails (
  ownerId TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  inviteeEmail TEXT NOT NULL,
  sentAt INTEGER NOT NULL,
  PRIMARY KEY (ownerId, inviteeEmail)
) STRICT, WITHOUT ROWID;

CREATE TABLE reminders (
  id TEXT PRIMARY KEY,
  boxId TEXT NOT NULL UNIQUE REFERENCES boxes ON DELETE CASCADE,
  dueDate TEXT NOT NULL, -- YYYY-MM-DD in the owner's time zone
  note TEXT,
  state TEXT NOT NULL DEFAULT 'scheduled' CHECK (state IN ('scheduled', 'sent', 'failed')),
  failureCount INTEGER NOT NULL DEFAULT 0,
  nextAttemptAt INTEGER NOT NULL DEFAULT 0
) STRICT;
CREATE INDEX scheduledReminders ON reminders (dueDate) WHERE state = 'scheduled';

-- The boxes that each user may read. A trashed box is readable by its owner only.
CREATE VIEW readableBoxes (userId, boxId, revision, role) AS
  SELECT ownerId, id, revision, 'owner' FROM boxes
  UNION ALL
  SELECT shares.userId, boxes.id, boxes.revision, shares.role
  FROM shares JOIN boxes ON boxes.id = shares.boxId
  WHERE boxes.trashedAt IS NULL;
