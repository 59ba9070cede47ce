import { File, Paths } from 'expo-file-system';

/** Resolves to the URI of a temporary copy. */
export async function downloadVideo(url: string): Promise<string> {
  return (await File.downloadFileAsync(url, Paths.cache, { idempotent: true })).uri;
}
