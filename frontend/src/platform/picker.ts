import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import type { PickedFile } from '@/core/uploads/ports';

/** The file as it was filmed: nothing is edited or encoded again. */
const ORIGINAL: ImagePicker.ImagePickerOptions = {
  mediaTypes: 'videos',
  videoQuality: ImagePicker.UIImagePickerControllerQualityType.High,
  videoExportPreset: ImagePicker.VideoExportPreset.Passthrough,
  preferredAssetRepresentationMode:
    ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Current,
  // Without this, a video that is only in iCloud cannot be picked.
  shouldDownloadFromNetwork: true,
};

function filesOf(assets: ImagePicker.ImagePickerAsset[] | null): PickedFile[] {
  return (assets ?? []).map(({ uri, fileName }) => {
    const file = new File(uri);
    return { uri, name: fileName ?? file.name, size: file.size ?? 0 };
  });
}

/** Empty if the rider backed out. The system's picker needs no permission. */
export async function pickVideos(): Promise<PickedFile[]> {
  const options = { ...ORIGINAL, allowsMultipleSelection: true, orderedSelection: true };
  return filesOf((await ImagePicker.launchImageLibraryAsync(options)).assets);
}

/** Empty if the rider backed out. The recording is in no camera roll: this is its only copy. */
export async function recordVideo(): Promise<PickedFile[]> {
  if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    throw new Error('Allow the camera for this app in the phone’s Settings to record a video.');
  }
  return filesOf((await ImagePicker.launchCameraAsync(ORIGINAL)).assets);
}

/** The videos that the camera or the picker gave after Android had killed the app behind it. */
export async function interruptedPick(): Promise<PickedFile[]> {
  const result = await ImagePicker.getPendingResultAsync();
  const assets = result && 'assets' in result ? result.assets : null;
  return filesOf(assets).filter((_, index) => assets?.[index]?.type !== 'image');
}
