import type { PhotoServices } from '@/lib/saved/photo-services';

import { createPhotoFiles } from './photo-files';
import { photoPicker } from './photo-picker';

export function createPhonePhotos(): PhotoServices {
  return { picker: photoPicker, files: createPhotoFiles() };
}
