// The cache directory for the named copies that the share sheet reads. Signing out deletes it.
import { Directory, Paths } from 'expo-file-system';

export function getSharingDirectory() {
  return new Directory(Paths.cache, 'sharing');
}
