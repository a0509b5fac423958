import { useFocusEffect } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Notice } from '@/components/ui/notice';
import { MAP_STYLES } from '@/constants/map-styles';
import { useRuntime } from '@/hooks/use-runtime';

import { SavingNotice } from './saving-notice';
import { ShadingKey } from './shading-key';

const HINTS = {
  'lower-detail': { icon: 'blur', text: 'Lower detail' },
  'not-saved': { icon: 'cloud-off-outline', text: 'This area isn’t saved. Try zooming out.' },
  'not-covered': { icon: 'map-marker-off-outline', text: 'This style has no map here at this zoom.' },
  'not-loading': { light: 'amber', text: 'The map isn’t loading. Still trying.' },
  'storage-full': { light: 'red', text: 'Can’t save the map. Free some phone storage.' },
} as const;

export function TileNotices(): ReactElement | null {
  const { settings, tiles } = useRuntime();
  const hint = useStore(tiles, (state) => state.hint);
  const offer = useStore(tiles, (state) => state.offer);
  const shaded = useStore(tiles, (state) => state.shading !== null);
  const saving = useStore(tiles.area, (state) => state.saving);
  useFocusEffect(tiles.retry);
  if (!hint && !offer && !shaded && !saving) return null;

  return (
    <>
      {offer ? (
        <Notice
          variant="floating"
          icon="layers"
          text="Saved in another style"
          action={{
            label: `Use ${MAP_STYLES[offer].name}`,
            onPress: () => settings.update({ mapStyle: offer }),
          }}
          testID="tile-offer"
        />
      ) : (
        hint && <Notice variant="floating" {...HINTS[hint]} testID="tile-hint" />
      )}
      {saving && <SavingNotice saving={saving} onDismiss={tiles.area.dismiss} />}
      {shaded && <ShadingKey />}
    </>
  );
}
