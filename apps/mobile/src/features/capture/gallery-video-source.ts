import { ANALYSIS_ERROR_MESSAGES } from '@formcoach/contract';
import {
  type ImagePickerAsset,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import { UserFacingError } from '../../api/errors';
import type { VideoSource } from '../../services/services';

/** expo-image-picker reports milliseconds on iOS and Android, but seconds on the web. */
const DURATION_UNITS_PER_SEC = Platform.OS === 'web' ? 1 : 1000;

async function pickAsset(): Promise<ImagePickerAsset | undefined> {
  try {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['videos'],
      // Skips iOS's own transcode; the app compresses the video anyway.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
      shouldDownloadFromNetwork: true,
    });
    return assets?.[0];
  } catch (error) {
    throw new UserFacingError('That file couldn’t be opened. Choose a video of your set.', { cause: error });
  }
}

export const galleryVideoSource: VideoSource = {
  label: 'Import from gallery',
  icon: 'image-multiple-outline',
  async selectVideo() {
    const asset = await pickAsset();
    if (!asset) return null;
    if (asset.type === 'image') throw new UserFacingError(ANALYSIS_ERROR_MESSAGES.video_is_photo);
    if (asset.fileSize === 0) throw new UserFacingError(ANALYSIS_ERROR_MESSAGES.video_empty);

    // The duration is 0 for a codec that the device lacks, and Infinity for a streamed container.
    const { uri, duration } = asset;
    return {
      uri,
      durationSec: duration && Number.isFinite(duration) ? duration / DURATION_UNITS_PER_SEC : null,
    };
  },
};
