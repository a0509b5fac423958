export type PhotoSource = 'camera' | 'library';

/** Gives photos as temporary URIs. None means that the traveller backed out. */
export interface PhotoPicker {
  /** `refused`: the app may not use the camera. Not every system picker keeps to `limit`. */
  pick(source: PhotoSource, limit: number): Promise<string[] | 'refused'>;
  /** What was picked while Android had closed the app behind the picker. It is given only once. */
  recover(): Promise<string[]>;
}

/** The app's own copies. They go by name alone, because iOS moves their folder when the app is updated. */
export interface PhotoFiles {
  copyIn(pickedUri: string, name: string): Promise<void>;
  /** Does nothing if the file is gone already. */
  remove(name: string): Promise<void>;
  list(): Promise<string[]>;
  uriOf(name: string): string;
}

export interface PhotoServices {
  picker: PhotoPicker;
  files: PhotoFiles;
}
