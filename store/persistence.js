// The stored format: every key and value that the app keeps in device storage. See docs/sync.md.
import { wrapStorageErrors } from '../services/StorageError.js';

const FORMAT_VERSION = 1;
const FORMAT_VERSION_KEY = 'underlid/formatVersion';
const SESSION_KEY = 'underlid/session';
const PREFERENCES_KEY = 'underlid/preferences';

function createJsonStorage(deviceStorage) {
  return {
    listKeys: wrapStorageErrors(async (prefix) =>
      (await deviceStorage.listKeys()).filter((key) => key.startsWith(prefix)),
    ),
    readEntries: wrapStorageErrors(async (keys) => {
      const entries = await deviceStorage.readEntries(keys);
      return entries.filter(([, json]) => json !== null).map(([key, json]) => [key, JSON.parse(json)]);
    }),
    writeEntries: wrapStorageErrors(async (entries) => {
      if (entries.length === 0) return;
      await deviceStorage.writeEntries(entries.map(([key, value]) => [key, JSON.stringify(value)]));
    }),
    removeKeys: wrapStorageErrors(async (keys) => {
      if (keys.length > 0) await deviceStorage.removeKeys(keys);
    }),
  };
}

function createUserStorage({ listKeys, readEntries, writeEntries, removeKeys }, userId) {
  const prefix = `underlid/users/${userId}/`;
  const getKey = (collection, id) => `${prefix}${collection}/${id}`;
  const getKeys = (collection, ids) => ids.map((id) => getKey(collection, id));
  const getEntries = (collection, records) =>
    records.map((record) => [getKey(collection, record.id), record]);
  const writeValue = (collection, id, value) => writeEntries([[getKey(collection, id), value]]);

  async function readAll() {
    const collections = { boxes: {}, terms: {}, changes: {}, drafts: {}, renumbered: {}, metadata: {} };
    for (const [key, value] of await readEntries(await listKeys(prefix))) {
      const separatorIndex = key.indexOf('/', prefix.length);
      collections[key.slice(prefix.length, separatorIndex)][key.slice(separatorIndex + 1)] = value;
    }

    const { lastChangeId = 0, checkpoint = null, offlineCachedAt = null } = collections.metadata;
    return {
      boxesById: collections.boxes,
      termsById: collections.terms,
      changes: Object.values(collections.changes)
        .filter((change) => change.id <= lastChangeId)
        .sort((first, second) => first.id - second.id),
      drafts: collections.drafts,
      renumberedBoxes: Object.values(collections.renumbered),
      lastChangeId,
      checkpoint,
      offlineCachedAt,
    };
  }

  // A multi-key write is not atomic on iOS, so `lastChangeId` commits it. Changes with a higher id are
  // ignored on load and overwritten by later appends, because ids are consecutive.
  async function appendChanges(changes) {
    await writeEntries(getEntries('changes', changes));
    await writeValue('metadata', 'lastChangeId', changes.at(-1).id);
  }

  // Changes are removed only after the boxes that include them are written.
  async function writePull({ boxDiff, termDiff, renumberedBoxes, settledChangeIds }) {
    await writeEntries([
      ...renumberedBoxes.map((entry) => [getKey('renumbered', entry.boxId), entry]),
      ...getEntries('terms', termDiff.changed),
      ...getEntries('boxes', boxDiff.changed),
    ]);
    await removeKeys([
      ...getKeys('boxes', boxDiff.removedIds),
      ...getKeys('renumbered', boxDiff.removedIds),
      ...getKeys('terms', termDiff.removedIds),
      ...getKeys('changes', settledChangeIds),
    ]);
  }

  return {
    readAll,
    appendChanges,
    updateChanges: (changes) => writeEntries(getEntries('changes', changes)),
    removeChanges: (changeIds) => removeKeys(getKeys('changes', changeIds)),
    writePull,
    writeCheckpoint: (checkpoint) => writeValue('metadata', 'checkpoint', checkpoint),
    writeOfflineCachedAt: (cachedAt) => writeValue('metadata', 'offlineCachedAt', cachedAt),
    writeDraft: (key, draft) => writeValue('drafts', key, draft),
    removeDraft: (key) => removeKeys([getKey('drafts', key)]),
    removeRenumberedBox: (boxId) => removeKeys([getKey('renumbered', boxId)]),
    removeAll: async () => removeKeys(await listKeys(prefix)),
  };
}

/** Every method rejects with a StorageError on failure; a failed read never looks like an empty one. */
export function createPersistence(deviceStorage) {
  const storage = createJsonStorage(deviceStorage);

  async function readDeviceData() {
    const values = new Map(await storage.readEntries([FORMAT_VERSION_KEY, SESSION_KEY, PREFERENCES_KEY]));
    const formatVersion = values.get(FORMAT_VERSION_KEY);
    if (formatVersion === undefined) {
      await storage.writeEntries([[FORMAT_VERSION_KEY, FORMAT_VERSION]]);
    } else if (formatVersion !== FORMAT_VERSION) {
      throw new Error(`Stored formatVersion ${formatVersion} is not FORMAT_VERSION ${FORMAT_VERSION}`);
    }
    return { storedSession: values.get(SESSION_KEY) ?? {}, preferences: values.get(PREFERENCES_KEY) ?? {} };
  }

  return {
    readDeviceData: wrapStorageErrors(readDeviceData),
    writeSession: (storedSession) => storage.writeEntries([[SESSION_KEY, storedSession]]),
    writePreferences: (preferences) => storage.writeEntries([[PREFERENCES_KEY, preferences]]),
    getUserStorage: (userId) => createUserStorage(storage, userId),
  };
}
