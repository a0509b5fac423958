import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';

import type { PhotoPicker } from '@/lib/saved/photo-services';

const STILLS: ImagePickerOptions = { mediaTypes: ['images'] };

const urisOf = ({ assets }: ImagePickerResult): string[] => assets?.map(({ uri }) => uri) ?? [];

export const photoPicker: PhotoPicker = {
  async pick(source, limit) {
    // The system's library picker needs no permission.
    if (source === 'library') {
      const several = { allowsMultipleSelection: limit > 1, selectionLimit: limit };
      return urisOf(await launchImageLibraryAsync({ ...STILLS, ...several }));
    }
    // Unless it is asked first, iOS rejects without a prompt.
    const { granted } = await requestCameraPermissionsAsync();
    return granted ? urisOf(await launchCameraAsync(STILLS)) : 'refused';
  },
  async recover() {
    const pending = await getPendingResultAsync();
    if (pending && 'code' in pending) throw new Error(pending.message);
    return pending ? urisOf(pending) : [];
  },
};
