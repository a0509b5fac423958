import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';

import { enlargeImage } from '@/adapters/tile-images';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const SOURCE_URI = 'file:///tiles/topo/12/3625/2380';
const CROP = { left: 64, top: 128, side: 64 };
const OUTPUT_BYTES = Uint8Array.of(1, 2, 3);

function mockManipulator() {
  const outputFile = new File(Paths.cache, 'output.jpg');
  const image = {
    release: jest.fn(),
    saveAsync: jest.fn(async () => {
      outputFile.write(OUTPUT_BYTES);
      return { uri: outputFile.uri };
    }),
  };
  const context = {
    crop: jest.fn().mockReturnThis(),
    resize: jest.fn().mockReturnThis(),
    renderAsync: jest.fn().mockResolvedValue(image),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReset().mockReturnValue(context);
  return { context, image, outputFile };
}

test('crops the source, then resizes the crop to the tile size', async () => {
  const { context } = mockManipulator();
  await enlargeImage(SOURCE_URI, CROP, 256);

  expect(ImageManipulator.manipulate).toHaveBeenCalledWith(SOURCE_URI);
  expect(context.crop).toHaveBeenCalledWith({ originX: 64, originY: 128, width: 64, height: 64 });
  expect(context.resize).toHaveBeenCalledWith({ width: 256, height: 256 });
  expect(context.crop.mock.invocationCallOrder[0]).toBeLessThan(context.resize.mock.invocationCallOrder[0]);
});

test('returns the bytes of the result, saved as a JPEG', async () => {
  const { image } = mockManipulator();
  expect(await enlargeImage(SOURCE_URI, CROP, 256)).toEqual(OUTPUT_BYTES);
  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

test('releases the native objects and deletes the temporary file', async () => {
  const { context, image, outputFile } = mockManipulator();
  await enlargeImage(SOURCE_URI, CROP, 256);

  expect(context.release).toHaveBeenCalledTimes(1);
  expect(image.release).toHaveBeenCalledTimes(1);
  expect(outputFile.exists).toBe(false);
});

test('releases the context when the source cannot be decoded', async () => {
  const { context } = mockManipulator();
  context.renderAsync.mockRejectedValue(new Error('Could not load the image'));

  await expect(enlargeImage(SOURCE_URI, CROP, 256)).rejects.toThrow('Could not load the image');
  expect(context.release).toHaveBeenCalledTimes(1);
});

test('releases the image when saving fails', async () => {
  const { image } = mockManipulator();
  image.saveAsync.mockRejectedValue(new Error('ENOSPC'));

  await expect(enlargeImage(SOURCE_URI, CROP, 256)).rejects.toThrow('ENOSPC');
  expect(image.release).toHaveBeenCalledTimes(1);
});
