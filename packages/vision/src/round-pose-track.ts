import { decodePoseTrack, encodePoseTrack, type PoseTrack } from '@formcoach/contract';

/** Rounds to the stored precision, so that a fresh track and its stored copy lead to identical results. */
export function roundPoseTrack(track: PoseTrack): PoseTrack {
  return decodePoseTrack(encodePoseTrack(track));
}
