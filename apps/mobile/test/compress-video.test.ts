import { getVideoMetaData, Video } from 'react-native-compressor';
import { compressVideo } from '../src/features/upload/compress-video';
import { videoStorage } from '../src/platform/video-storage';
import { createTemporaryVideo, listStoredVideos, resetDevice } from './support/device';

const ORIGINAL = { width: 1440, height: 1080, duration: 10, size: 20_000_000 };
const COPY = { width: 960, height: 720, duration: 10, size: 3_000_000 };

function compressSource(signal = new AbortController().signal) {
  return compressVideo({
    sourceFileName: 'source.mov',
    targetFileName: 'copy.mp4',
    maxFrameRate: 30,
    signal,
    onProgress: jest.fn(),
  });
}

function getStoredFileNames() {
  return listStoredVideos().map(({ name }) => name);
}

beforeEach(async () => {
  await resetDevice();
  await videoStorage.save('source.mov', createTemporaryVideo().uri);
  Video.compress.mockImplementation(async () => createTemporaryVideo().uri);
});

test('requests a silent copy whose short side is 720 px', async () => {
  getVideoMetaData.mockResolvedValueOnce(ORIGINAL).mockResolvedValueOnce(COPY);
  await compressSource();
  expect(Video.compress.mock.calls[0][1]).toMatchObject({
    compressionMethod: 'manual',
    maxSize: 960,
    stripAudio: true,
  });
});

test('stores the copy beside the original', async () => {
  getVideoMetaData.mockResolvedValueOnce(ORIGINAL).mockResolvedValueOnce(COPY);
  await compressSource();
  expect(getStoredFileNames().sort()).toEqual(['copy.mp4', 'source.mov']);
});

test('does not compress a 720p video', async () => {
  getVideoMetaData.mockResolvedValueOnce(COPY);
  await compressSource();
  expect(Video.compress).not.toHaveBeenCalled();
});

test('discards a truncated copy', async () => {
  getVideoMetaData.mockResolvedValueOnce(ORIGINAL).mockResolvedValueOnce({ ...COPY, duration: 4 });
  await compressSource();
  expect(getStoredFileNames()).toEqual(['source.mov']);
});

test('cancels the native encoder on abort', async () => {
  const controller = new AbortController();
  getVideoMetaData.mockResolvedValueOnce(ORIGINAL);
  Video.compress.mockImplementationOnce(async (_uri, { getCancellationId }) => {
    getCancellationId('encoder-1');
    controller.abort();
    throw new Error('Compression has cancelled');
  });
  await expect(compressSource(controller.signal)).rejects.toThrow();
  expect(Video.cancelCompression).toHaveBeenCalledWith('encoder-1');
});
