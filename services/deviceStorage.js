// The device's key-value storage. Keys and values are strings; an entry is `[key, value]`.
import AsyncStorage from '@react-native-async-storage/async-storage';

// AsyncStorage.multiGet takes quadratic time in the number of keys.
const READ_BATCH_SIZE = 200;

async function readEntries(keys) {
  const entries = [];
  for (let index = 0; index < keys.length; index += READ_BATCH_SIZE) {
    entries.push(...(await AsyncStorage.multiGet(keys.slice(index, index + READ_BATCH_SIZE))));
  }
  return entries;
}

export function createDeviceStorage() {
  return {
    listKeys: () => AsyncStorage.getAllKeys(),
    readEntries,
    writeEntries: (entries) => AsyncStorage.multiSet(entries),
    removeKeys: (keys) => AsyncStorage.multiRemove(keys),
  };
}
