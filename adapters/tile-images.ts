import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import type { Crop } from '@/lib/tiles/services';

export async function enlargeImage(
  uri: string,
  { left, top, side }: Crop,
  size: number,
): Promise<Uint8Array> {
  const context = ImageManipulator.manipulate(uri);
  let image: ImageRef | undefined;
  let saved: File | undefined;
  try {
    image = await context
      .crop({ originX: left, originY: top, width: side, height: side })
      .resize({ width: size, height: size })
      .renderAsync();
    saved = new File((await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 })).uri);
    return await saved.bytes();
  } finally {
    // Bitmaps are native memory, which the garbage collector is slow to give back.
    context.release();
    image?.release();
    saved?.delete();
  }
}
