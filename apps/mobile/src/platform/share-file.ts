import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { SharedFile } from './share-file.types';

/** Opens the system share sheet. The file stays in the cache, since the receiving app may read it later. */
export async function shareFile({ fileName, mimeType, bytes }: SharedFile): Promise<void> {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType });
}
