import {
  ALL_FORMATS,
  BlobSource,
  BufferTarget,
  Conversion,
  Input,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';
import {
  type CompressionPlan,
  type CompressionRequest,
  TARGET_BITS_PER_SECOND,
  type VideoMetadata,
} from './compression-plan';

const FRAME_RATE_SAMPLE_PACKET_COUNT = 120;

function openInput(blob: Blob): Input {
  return new Input({ source: new BlobSource(blob), formats: ALL_FORMATS });
}

export async function readMetadata(blob: Blob): Promise<VideoMetadata> {
  const track = await openInput(blob).getPrimaryVideoTrack();
  if (!track) throw new Error(`The blob of type "${blob.type}" has no video track.`);
  const { averagePacketRate } = await track.computePacketStats(FRAME_RATE_SAMPLE_PACKET_COUNT);
  return {
    widthPx: await track.getDisplayWidth(),
    heightPx: await track.getDisplayHeight(),
    durationSec: (await track.computeDuration()) - Math.max(0, await track.getFirstTimestamp()),
    sizeBytes: blob.size,
    frameRate: averagePacketRate,
  };
}

/** Encodes `source` as silent H.264 with WebCodecs. Rejects if the browser lacks a codec. */
export async function transcodeVideo(
  source: Blob,
  { widthPx, heightPx, frameRate }: CompressionPlan,
  { signal, onProgress }: CompressionRequest,
): Promise<Blob> {
  const target = new BufferTarget();
  const conversion = await Conversion.init({
    input: openInput(source),
    output: new Output({ format: new Mp4OutputFormat(), target }),
    tracks: 'primary',
    video: {
      codec: 'avc',
      width: widthPx,
      height: heightPx,
      fit: 'fill',
      frameRate,
      bitrate: TARGET_BITS_PER_SECOND,
    },
    audio: { discard: true },
    tags: {},
    showWarnings: false,
  });
  signal.throwIfAborted();
  signal.addEventListener('abort', () => void conversion.cancel());
  conversion.onProgress = onProgress;
  await conversion.execute();
  return new Blob(target.buffer ? [target.buffer] : [], { type: 'video/mp4' });
}
