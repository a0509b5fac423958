import { Directory, File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

import { createPhonePhotos } from '@/adapters/photo-services';

jest.mock('expo-image-picker');

const picked = (...uris) => ({ canceled: false, assets: uris.map((uri) => ({ uri })) });

beforeEach(() => jest.clearAllMocks());

describe('the picker', () => {
  const { picker } = createPhonePhotos();

  test.each([
    [3, true],
    [1, false],
  ])('asks the library for stills, up to %i, with no permission prompt', async (limit, several) => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue(picked('file:///a.heic'));
    expect(await picker.pick('library', limit)).toEqual(['file:///a.heic']);
    expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
      expect.objectContaining({
        mediaTypes: ['images'],
        allowsMultipleSelection: several,
        selectionLimit: limit,
      }),
    );
    expect(ImagePicker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
    expect(ImagePicker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
  });

  test('gives nothing when the traveller backs out', async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await picker.pick('library', 5)).toEqual([]);
  });

  test('opens the camera only once it has asked and been allowed', async () => {
    ImagePicker.launchCameraAsync.mockResolvedValue(picked('file:///a.jpg'));
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
    expect(await picker.pick('camera', 5)).toBe('refused');
    expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();

    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
    expect(await picker.pick('camera', 5)).toEqual(['file:///a.jpg']);
  });

  test('recovers a pending result, or its error', async () => {
    ImagePicker.getPendingResultAsync
      .mockResolvedValueOnce(null)
      .mockResolvedValueOnce(picked('file:///a.jpg'))
      .mockResolvedValueOnce({ code: 'ERR_FAILED_TO_READ', message: 'Failed to read it.' });
    expect(await picker.recover()).toEqual([]);
    expect(await picker.recover()).toEqual(['file:///a.jpg']);
    await expect(picker.recover()).rejects.toThrow('Failed to read it.');
  });
});

// These run on the in-memory file system that expo-file-system supplies for Jest.
describe('the files', () => {
  const { files } = createPhonePhotos();

  function pickFrom(folder) {
    const file = new File(folder, 'pick.heic');
    file.write('a photo');
    return file;
  }

  afterEach(() => {
    const folder = new Directory(Paths.document, 'photos');
    if (folder.exists) folder.delete();
  });

  test('a pick is copied into documents and taken out of the cache', async () => {
    const pick = pickFrom(Paths.cache);
    await files.copyIn(pick.uri, 'one.heic');
    expect(files.uriOf('one.heic')).toBe(`${Paths.document.uri}photos/one.heic`);
    expect(await new File(files.uriOf('one.heic')).text()).toBe('a photo');
    expect(pick.exists).toBe(false);
  });

  test('a pick from anywhere else is left where it is', async () => {
    const pick = pickFrom(Paths.bundle);
    await files.copyIn(pick.uri, 'one.heic');
    expect(pick.exists).toBe(true);
  });

  test('they are listed and removed by name, and a missing one is no error', async () => {
    expect(await files.list()).toEqual([]);
    await files.copyIn(pickFrom(Paths.cache).uri, 'one.heic');
    await files.copyIn(pickFrom(Paths.cache).uri, 'two.heic');
    await files.remove('one.heic');
    await files.remove('one.heic');
    expect(await files.list()).toEqual(['two.heic']);
  });
});
