import { File } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { keyValueStorage } from '../src/platform/key-value-storage';
import { shareFile } from '../src/platform/share-file';
import { videoStorage } from '../src/platform/video-storage';
import { createTemporaryVideo, resetDevice } from './support/device';

beforeEach(resetDevice);

describe('keyValueStorage', () => {
  const entries = [
    { key: 'a/1', value: '{"label":"O’Neil \\"🏋️\\""}' },
    { key: 'a/2', value: '42' },
    { key: 'ab/1', value: 'null' },
  ];
  beforeEach(() => keyValueStorage.write(entries));

  test('reads the unchanged values under a prefix', async () => {
    expect(await keyValueStorage.readByPrefix('a/')).toEqual(entries.slice(0, 2));
  });

  test('applies replacements and deletions in one write', async () => {
    await keyValueStorage.write([
      { key: 'a/1', value: null },
      { key: 'a/2', value: '43' },
    ]);
    expect(await keyValueStorage.readByPrefix('a/')).toEqual([{ key: 'a/2', value: '43' }]);
  });

  test('deletes only the keys under a prefix', async () => {
    await keyValueStorage.deleteByPrefix('a/');
    expect(await keyValueStorage.readByPrefix('')).toEqual([entries[2]]);
  });
});

describe('videoStorage', () => {
  test('keeps a video after its temporary copy is released', async () => {
    const source = createTemporaryVideo(500);
    await videoStorage.save('set.mp4', source.uri);
    videoStorage.releaseTemporaryCopy(source.uri);
    expect(source.exists).toBe(false);
    expect((await videoStorage.open('set.mp4')).sizeBytes).toBe(500);
  });

  test('leaves no truncated file after a failed copy', async () => {
    jest.spyOn(File.prototype, 'copy').mockImplementationOnce(async (targetFile) => {
      targetFile.write(Uint8Array.of(1));
      throw new Error('No space left on device');
    });
    await expect(videoStorage.save('set.mp4', createTemporaryVideo().uri)).rejects.toThrow('No space');
    expect(await videoStorage.open('set.mp4')).toBeNull();
  });

  test('saves to the gallery with write-only permission', async () => {
    await videoStorage.saveToGallery('set.mp4');
    expect(requestPermissionsAsync).toHaveBeenCalledWith(true);
    expect(Asset.create).toHaveBeenCalledWith(expect.stringMatching(/^file:.*\/set\.mp4$/));
  });

  test('explains a denied gallery permission', async () => {
    requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
    await expect(videoStorage.saveToGallery('set.mp4')).rejects.toThrow('in Settings');
  });
});

test('shareFile hands a file with the given bytes to the share sheet', async () => {
  await shareFile({ fileName: 'card.png', mimeType: 'image/png', bytes: Uint8Array.of(1, 2, 3) });
  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/card\.png$/), { mimeType: 'image/png' });
  expect([...new File(shareAsync.mock.calls[0][0]).bytesSync()]).toEqual([1, 2, 3]);
});
