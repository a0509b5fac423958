import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { DetailRow } from '@/components/ui/detail-row';
import { Dialog } from '@/components/ui/dialog';
import { Notice } from '@/components/ui/notice';
import { Segmented } from '@/components/ui/segmented';
import { Text } from '@/components/ui/text';
import { MAP_STYLES } from '@/constants/map-styles';
import { useRuntime } from '@/hooks/use-runtime';
import { formatBytes } from '@/lib/format/quantity';
import type { Connection } from '@/lib/net/network';
import type { Light } from '@/lib/status/lights';
import type { Area } from '@/lib/tiles/area';
import { CACHE_BYTES } from '@/lib/tiles/room';

/** What to know before saving. Anything but amber leaves nothing to do. */
function adviceOn(area: Area, connection: Connection | null): [Light, string][] {
  if (area.missingTiles === 0) return [['green', 'This area is already saved in this detail.']];
  if (area.exceeds) {
    const place =
      area.exceeds === 'cache' ? `the ${formatBytes(CACHE_BYTES)} tile cache` : 'the phone’s free storage';
    return [['red', `This won’t fit in ${place}. Zoom in to a smaller area, or choose less detail.`]];
  }
  if (connection === 'none') return [['red', 'Saving an area needs internet.']];

  const advice: [Light, string][] = [];
  if (area.displacedBytes > 0) {
    const size = formatBytes(area.displacedBytes);
    advice.push(['amber', `To make room, about ${size} of the maps you viewed longest ago will be deleted.`]);
  }
  if (connection === 'cellular') advice.push(['amber', 'This will use mobile data.']);
  return advice;
}

interface Props {
  /** The same view in each detail, least first. */
  areas: readonly Area[];
  onClose(): void;
}

export function SaveAreaDialog({ areas, onClose }: Props): ReactElement | null {
  const { status, tiles } = useRuntime();
  const connection = useStore(status, (state) => state.connection);
  const [area, setArea] = useState(areas[0]);
  if (!area) return null;
  const advice = adviceOn(area, connection);

  const save = (): void => {
    onClose();
    void tiles.area.save(area);
  };

  return (
    <Dialog
      title="Save this area"
      onClose={onClose}
      buttons={[
        <Button key="cancel" label="Cancel" variant="outlined" onPress={onClose} />,
        <Button
          key="save"
          label="Save"
          disabled={advice.some(([light]) => light !== 'amber')}
          onPress={save}
          testID="save-area-start"
        />,
      ]}
    >
      <Text>
        Saves the area on screen in {MAP_STYLES[area.style].name}, for use with no signal. How much detail do
        you need?
      </Text>
      <Segmented
        label="Detail"
        options={areas.map((value) => ({ value, label: value.detail }))}
        value={area}
        onChange={setArea}
      />
      {area.missingTiles > 0 && (
        <DetailRow label="To download" value={`About ${formatBytes(area.missingBytes)}`} />
      )}
      {advice.map(([light, text]) => (
        <Notice key={text} light={light} text={text} />
      ))}
    </Dialog>
  );
}
