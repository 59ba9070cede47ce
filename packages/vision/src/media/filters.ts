import type { FrameSize, VideoInfo } from './video-info';

/** Converts HLG or PQ to BT.709. 203 nits is HDR reference white (ITU-R BT.2408). */
const TONE_MAP_FILTERS = [
  'zscale=transfer=linear:npl=203',
  'format=gbrpf32le',
  'zscale=primaries=bt709',
  'tonemap=mobius:desat=0',
  'zscale=transfer=bt709:matrix=bt709:range=limited',
  'format=yuv420p',
];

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
  video: Pick<VideoInfo, 'isHdr'>,
  size: FrameSize,
  pixelFormat: 'rgb24' | 'gray' | 'yuv420p' | 'yuvj420p',
  scaleAlgorithm: 'bilinear' | 'fast_bilinear' | 'area' | 'bicubic' = 'bilinear',
): string[] {
  return [
    `scale=${size.widthPx}:${size.heightPx}:flags=${scaleAlgorithm}`,
    ...(video.isHdr ? TONE_MAP_FILTERS : []),
    `format=${pixelFormat}`,
    'setsar=1',
  ];
}
