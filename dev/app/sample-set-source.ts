import type { VideoSource } from '@formcoach/mobile/src';
import { downloadVideo } from './download-video';

/** Offers the drawn athlete's five air squats on the Capture screen of every exercise. */
export function createSampleSetSource(apiUrl: string): VideoSource {
  return {
    label: 'Sample set',
    icon: 'play-box-outline',
    async selectVideo() {
      const uri = await downloadVideo(`${apiUrl}/dev/sample-set.mp4`);
      return { uri, durationSec: null, exerciseId: 'air-squat' };
    },
  };
}
