import { Directory, File, Paths } from 'expo-file-system';

/**
 * Locates a stored video on iOS and Android. The OS never purges the document directory.
 * Only `fileName` is persisted, since the directory's path changes with iOS app updates.
 */
export function getVideoFile(fileName: string): File {
  const directory = new Directory(Paths.document, 'unsent-videos');
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}
