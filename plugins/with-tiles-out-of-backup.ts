import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

const EXCLUDE_TILES = `    var tiles = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("tiles", isDirectory: true)
    var noBackup = URLResourceValues()
    noBackup.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: tiles, withIntermediateDirectories: true)
    try? tiles.setResourceValues(noBackup)`;

/** iCloud backs up Documents, and expo-file-system can't exempt a folder, so each launch does it natively. */
export const withTilesOutOfBackup: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: 'tiles-out-of-backup',
      src: mod.modResults.contents,
      newSrc: EXCLUDE_TILES,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });
