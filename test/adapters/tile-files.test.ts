import { Directory, File, Paths } from 'expo-file-system';

import { createTileFiles } from '@/adapters/tile-files';
import { enlargeImage } from '@/adapters/tile-images';

jest.mock('@/adapters/tile-images', () => ({ enlargeImage: jest.fn() }));

// These tests run on the in-memory file system that expo-file-system supplies for Jest.
const files = createTileFiles();
const TILE_PATH = 'topo/12/3625/2380';
const TILE_BYTES = Uint8Array.of(1, 2, 3);

const readBytes = (path) => new File(files.uri, path).bytes();

afterEach(() => {
  jest.restoreAllMocks();
  const root = new Directory(files.uri);
  if (root.exists) root.delete();
});

test('the root is `tiles` in the documents directory, which the system does not purge', () => {
  expect(files.uri).toBe(`${Paths.document.uri}tiles`);
});

describe('write', () => {
  test('creates the parent directories', async () => {
    await files.write(TILE_PATH, TILE_BYTES);
    expect(new Directory(files.uri, 'topo/12/3625').exists).toBe(true);
    expect(await readBytes(TILE_PATH)).toEqual(TILE_BYTES);
  });

  test('moves a temporary file over the target', async () => {
    const moveSync = jest.spyOn(File.prototype, 'moveSync');
    await files.write(TILE_PATH, TILE_BYTES);
    expect(moveSync.mock.calls.map(([target, options]) => [target.uri, options])).toEqual([
      [`${files.uri}/${TILE_PATH}`, { overwrite: true }],
    ]);
    expect(await files.list('')).toEqual(['topo']);
  });

  test('replaces an existing tile', async () => {
    await files.write(TILE_PATH, Uint8Array.of(9));
    await files.write(TILE_PATH, TILE_BYTES);
    expect(await readBytes(TILE_PATH)).toEqual(TILE_BYTES);
  });

  test('rejects a short write and keeps the existing tile', async () => {
    await files.write(TILE_PATH, TILE_BYTES);
    const { write } = File.prototype;
    jest.spyOn(File.prototype, 'write').mockImplementation(function (bytes) {
      write.call(this, bytes.slice(0, 1));
    });

    await expect(files.write(TILE_PATH, Uint8Array.of(7, 8))).rejects.toThrow('No space left');
    expect(await readBytes(TILE_PATH)).toEqual(TILE_BYTES);
  });
});

describe('with one tile stored', () => {
  beforeEach(() => files.write(TILE_PATH, TILE_BYTES));

  test('size returns its length', async () => {
    expect(await files.size(TILE_PATH)).toBe(TILE_BYTES.length);
  });

  test('list returns the names in one directory', async () => {
    expect(await files.list('topo')).toEqual(['12']);
    expect(await files.list('topo/12/3625')).toEqual(['2380']);
  });

  test('remove deletes it', async () => {
    await files.remove(TILE_PATH);
    expect(await files.size(TILE_PATH)).toBeNull();
  });

  test('removeFolder deletes a directory recursively', async () => {
    await files.removeFolder('topo');
    expect(await files.list('')).toEqual([]);
  });

  test('renameFolder moves a directory with its contents', async () => {
    await files.renameFolder('topo', 'discarded-1');
    expect(await files.list('')).toEqual(['discarded-1']);
    expect(await readBytes('discarded-1/12/3625/2380')).toEqual(TILE_BYTES);
  });
});

test.each([
  ['size', [TILE_PATH], null],
  ['list', ['topo'], []],
  ['remove', [TILE_PATH], undefined],
  ['removeFolder', ['topo'], undefined],
  ['renameFolder', ['topo', 'discarded-1'], undefined],
])('%s accepts a path that does not exist', async (method, args, expected) => {
  await expect(files[method](...args)).resolves.toEqual(expected);
});

test('freeBytes returns the available disk space', async () => {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(123_456);
  expect(await files.freeBytes()).toBe(123_456);
});

test('enlarge passes the file URI to the image adapter', async () => {
  const crop = { left: 64, top: 128, side: 64 };
  await files.enlarge(TILE_PATH, crop, 256);
  expect(enlargeImage).toHaveBeenCalledWith(`${files.uri}/${TILE_PATH}`, crop, 256);
});
