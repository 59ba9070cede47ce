import type { FrameSize, HdrTransfer, VideoInfo } from './video-info';

/**
 * Control points (HDR signal / SDR signal) of the tone curves. Mid-tones keep their brightness relative to HDR
 * reference white (ITU-R BT.2408: 0.75 in HLG, 0.58 in PQ), and highlights are compressed.
 */
const TONE_CURVES: Record<HdrTransfer, string> = {
  hlg: '0/0 0.25/0.28 0.5/0.56 0.75/0.88 1/1',
  pq: '0/0 0.25/0.22 0.4/0.47 0.58/0.85 0.75/0.98 1/1',
};

/** The usual zscale and tonemap chain needs libzimg, which some FFmpeg builds, such as Homebrew's, omit. */
function buildToneMapFilters(transfer: HdrTransfer): string[] {
  return [
    'format=yuv420p10le',
    'colorspace=all=bt709:iall=bt2020:format=yuv420p',
    'format=rgb24',
    `curves=all='${TONE_CURVES[transfer]}'`,
    'scale=out_color_matrix=bt709',
    'format=yuv420p',
    'setparams=colorspace=bt709',
  ];
}

/** Scales `size` down to the given limits, never up. Both sides become even, as 4:2:0 chroma requires. */
export function fitFrameSize(
  { widthPx, heightPx }: FrameSize,
  {
    maxLongSidePx = Infinity,
    maxShortSidePx = Infinity,
  }: { maxLongSidePx?: number; maxShortSidePx?: number },
): FrameSize {
  const scale = Math.min(
    1,
    maxLongSidePx / Math.max(widthPx, heightPx),
    maxShortSidePx / Math.min(widthPx, heightPx),
  );
  const scaleSide = (sidePx: number): number => Math.max(2, 2 * Math.floor(Math.round(sidePx * scale) / 2));
  return { widthPx: scaleSide(widthPx), heightPx: scaleSide(heightPx) };
}

/**
 * Returns the filters that produce SDR frames of `size` with square pixels. FFmpeg itself applies the rotation
 * tag ahead of them. Tone-mapping is costly, so it follows scaling; put frame-dropping filters first.
 */
export function buildPictureFilters(
  video: Pick<VideoInfo, 'hdrTransfer'>,
  size: FrameSize,
  pixelFormat: 'rgb24' | 'gray' | 'yuv420p',
  scaleAlgorithm: 'bilinear' | 'fast_bilinear' | 'area' | 'bicubic' = 'bilinear',
): string[] {
  return [
    `scale=${size.widthPx}:${size.heightPx}:flags=${scaleAlgorithm}`,
    ...(video.hdrTransfer ? buildToneMapFilters(video.hdrTransfer) : []),
    `format=${pixelFormat}`,
    'setsar=1',
  ];
}
