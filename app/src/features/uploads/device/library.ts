import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import type { LocalFile } from './files';

/** A file, or the name of one that could not be opened. */
export type Chosen = LocalFile | { unopened: string };

/** No files means that the filmer cancelled. */
export async function chooseFromLibrary(): Promise<Chosen[]> {
  const { assets } = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: 'videos',
    allowsMultipleSelection: true,
    shouldDownloadFromNetwork: true,
    // Anything else makes iOS hand over a smaller re-encoding with its tags dropped.
    allowsEditing: false,
    videoExportPreset: ImagePicker.VideoExportPreset.Passthrough,
    preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Current,
  });
  return (assets ?? []).map(({ uri, fileName }) => {
    try {
      const { name, size } = new File(uri);
      return { uri, name: fileName ?? name, size };
    } catch {
      return { unopened: fileName ?? uri };
    }
  });
}
