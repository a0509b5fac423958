import { File, Paths } from 'expo-file-system';
import { useState, type ReactNode } from 'react';
import { UrlTile } from 'react-native-maps';

/** A 256-pixel PNG in `COLOR.unmapped`. A bundled image is an Android resource, which a tile layer can't open. */
const GREY_TILE =
  'iVBORw0KGgoAAAANSUhEUgAAAQAAAAEAAQMAAABmvDolAAAAA1BMVEXEx8wntcxUAAAAH0lEQVR42u3BAQ0AAADCoPdPbQ43oAAAAAAAAAAAvg0hAAABYOSdlwAAAABJRU5ErkJggg==';

/** Null on a full disk, which leaves Google's own pale backdrop. */
function writeGreyTile(): string | null {
  try {
    const file = new File(Paths.cache, 'unmapped.png');
    file.write(GREY_TILE, { encoding: 'base64' });
    return file.uri;
  } catch {
    return null;
  }
}

/** Android has no setting for the colour behind tiles, so a lowest layer repeats one grey tile. */
export function GreyBackdrop(): ReactNode {
  const [uri] = useState(writeGreyTile);
  // Setting `maximumNativeZ` selects the library's own tile reader, which opens `file://` addresses.
  return uri && <UrlTile urlTemplate={uri} maximumNativeZ={30} zIndex={-2} />;
}
