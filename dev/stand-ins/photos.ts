import type { PhotoServices } from '@/lib/saved/photo-services';

export function createBrowserPhotos(): PhotoServices {
  return {};
}
