import { onlineManager } from '@tanstack/react-query';
import { Directory, File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import { randomBytes, randomUUID } from 'node:crypto';
import { keyValueStorage } from '../../src/platform/key-value-storage';

/** Returns the device to the state of a new, online installation. */
export async function resetDevice() {
  onlineManager.setOnline(true);
  SecureStore.secrets.clear();
  await keyValueStorage.deleteByPrefix('');
  listStoredVideos().forEach((file) => file.delete());
}

export function listStoredVideos() {
  const directory = new Directory(Paths.document, 'unsent-videos');
  return directory.exists ? directory.list() : [];
}

export function createTemporaryVideo(sizeBytes = 1000) {
  const file = new File(Paths.cache, `${randomUUID()}.mp4`);
  file.write(new Uint8Array(randomBytes(sizeBytes)));
  return file;
}
