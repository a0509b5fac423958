import type { TileSources } from './sources';

/** A square within an image, in pixels. */
export interface Crop {
  left: number;
  top: number;
  side: number;
}

/** The cache's folder. Paths are relative to it, with `/` between names. */
export interface TileFiles {
  /** Where the map finds the folder, with no slash at the end. */
  uri: string;
  /** Makes any missing folders. A reader sees the whole file or none of it, even after a kill. */
  write(path: string, bytes: Uint8Array): Promise<void>;
  /** Null when there is no such file. */
  size(path: string): Promise<number | null>;
  /** Part of a stored image, as a new image `size` pixels wide. */
  enlarge(path: string, crop: Crop, size: number): Promise<Uint8Array>;
  /** The room left on the disk. */
  freeBytes(): Promise<number>;
  /** The names in a folder. This and those below do nothing, and don't fail, on a path that isn't there. */
  list(folder: string): Promise<string[]>;
  remove(path: string): Promise<void>;
  removeFolder(folder: string): Promise<void>;
  /** Renames a folder that lies directly in the cache's own. */
  renameFolder(folder: string, name: string): Promise<void>;
}

export interface TileServices {
  sources: TileSources;
  files: TileFiles;
  /** Whether the map may read one level deeper than its zoom, as Google's does on iOS. */
  readsLevelBelow: boolean;
  /** Null where the platform sends its own and allows no other. */
  userAgent: string | null;
}
