import * as ImagePicker from 'expo-image-picker';

export type PhotoSource = 'camera' | 'gallery';

const urisOf = (result: ImagePicker.ImagePickerResult): string[] =>
  result.assets?.map((asset) => asset.uri) ?? [];

/** The images as taken or chosen; none if the technician backs out. */
export async function pickImages(source: PhotoSource, most: number): Promise<string[]> {
  return urisOf(
    source === 'camera'
      ? await ImagePicker.launchCameraAsync({ mediaTypes: ['images'] })
      : await ImagePicker.launchImageLibraryAsync({
          mediaTypes: ['images'],
          allowsMultipleSelection: most > 1,
          selectionLimit: most,
        }),
  );
}

/** What the picker returned after Android had killed the app behind it. The picker gives it only once. */
export async function imagesPickedBeforeRestart(): Promise<string[]> {
  const result = await ImagePicker.getPendingResultAsync();
  return result && 'canceled' in result ? urisOf(result) : [];
}
