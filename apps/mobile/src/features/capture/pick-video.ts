import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';
import { UserFacingError } from '../../api/errors';
import type { SelectedVideo } from '../../services/services';

/** Opens the system's picker, which needs no permission. Resolves to null if the user cancels. */
export async function pickVideo(): Promise<SelectedVideo | null> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['videos'],
    // Skips iOS's own transcode; the app compresses the video anyway.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
    shouldDownloadFromNetwork: true,
  }).catch((error) => {
    throw new UserFacingError('That video couldn’t be opened. If it’s in the cloud, connect and try again.', {
      cause: error,
    });
  });

  const asset = assets?.[0];
  return asset ? { uri: asset.uri, durationSec: asset.duration ? asset.duration / 1000 : null } : null;
}
