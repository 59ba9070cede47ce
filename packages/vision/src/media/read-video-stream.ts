import { z } from 'zod';
import { runFfprobe } from './ffmpeg';

/** Bounds the probe's time and output; about twice the frame count of the longest video at 240 fps. */
export const MAX_PACKET_COUNT = 60_000;

// ffprobe prints most numbers as strings, and omits unknown values.
const optionalNumberSchema = z.coerce.number().optional();

const packetSchema = z.object({
  pts_time: optionalNumberSchema,
  dts_time: optionalNumberSchema,
  duration_time: optionalNumberSchema,
  /** Contains K for a keyframe, and D for a frame that an edit list discards. */
  flags: z.string(),
});
export type Packet = z.infer<typeof packetSchema>;

const streamFieldsSchema = z.object({
  codec_name: z.string().optional(),
  profile: z.string().optional(),
  width: z.number().default(0),
  height: z.number().default(0),
  sample_aspect_ratio: z.string().default('1:1'),
  pix_fmt: z.string().optional(),
  color_transfer: z.string().optional(),
  field_order: z.string().default('progressive'),
  has_b_frames: z.number().default(0),
  duration: optionalNumberSchema,
  nb_frames: optionalNumberSchema,
});
const streamSchema = streamFieldsSchema.extend({
  side_data_list: z.array(z.object({ rotation: z.number().optional() })).default([]),
});
export type VideoStream = z.infer<typeof streamSchema>;

const probeOutputSchema = z.object({
  packets: z.array(packetSchema).default([]),
  streams: z.array(streamSchema).default([]),
  format: z.object({ start_time: optionalNumberSchema }),
});

export interface VideoStreamProbe {
  /** Undefined if the file has no video stream. */
  stream: VideoStream | undefined;
  /** In decoding order. */
  packets: Packet[];
  containerStartSec: number;
  warnings: string;
}

/** Reads the header and packet list of the first video stream. Packets are demuxed but not decoded. */
export async function readVideoStream(path: string, signal?: AbortSignal): Promise<VideoStreamProbe> {
  const entries = [
    `packet=${Object.keys(packetSchema.shape).join(',')}`,
    `stream=${Object.keys(streamFieldsSchema.shape).join(',')}`,
    'stream_side_data=rotation',
    'format=start_time',
  ];
  const args = [
    ['-select_streams', 'V:0'],
    ['-read_intervals', `%+#${MAX_PACKET_COUNT}`],
    ['-show_entries', entries.join(':')],
    ['-of', 'json=compact=1'],
  ].flat();
  const { stdout, stderr } = await runFfprobe(path, args, signal);
  const { streams, packets, format } = probeOutputSchema.parse(JSON.parse(stdout));
  return { stream: streams[0], packets, containerStartSec: format.start_time ?? 0, warnings: stderr };
}

export async function hasAudioStream(path: string, signal?: AbortSignal): Promise<boolean> {
  const args = ['-select_streams', 'a', '-show_entries', 'stream=index', '-of', 'csv'];
  const { stdout } = await runFfprobe(path, args, signal);
  return stdout.trim() !== '';
}
