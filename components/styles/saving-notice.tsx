import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { MAP_STYLES } from '@/constants/map-styles';
import { COLOR } from '@/constants/tokens';
import { countOf, formatCount } from '@/lib/format/quantity';
import type { Saving } from '@/stores/area-saving';

import { ClosableNotice } from './closable-notice';

const ENDINGS = {
  saved: { light: 'green', text: 'Area saved' },
  incomplete: { light: 'amber', text: 'Part of the area didn’t download. Save it again to fetch the rest.' },
  cache: { light: 'red', text: 'Saving stopped: the area is too big for the tile cache.' },
  disk: { light: 'red', text: 'Saving stopped: the phone’s storage is full.' },
} as const;

interface Props {
  saving: Saving;
  onDismiss(): void;
}

export function SavingNotice({
  saving: { area, doneTiles, waiting, ending },
  onDismiss,
}: Props): ReactElement {
  if (ending)
    return (
      <Notice
        variant="floating"
        {...ENDINGS[ending]}
        action={{ label: 'OK', onPress: onDismiss }}
        testID="saving"
      />
    );

  const total = Math.max(doneTiles, area.missingTiles);
  return (
    <ClosableNotice
      title={waiting ? 'Waiting for signal' : `Saving ${MAP_STYLES[area.style].name}`}
      closeLabel="Cancel saving"
      onClose={onDismiss}
      testID="saving"
    >
      <ProgressBar label="Area saved so far" fraction={doneTiles / total} />
      <Text variant="caption" color={COLOR.muted} capped>
        {formatCount(doneTiles)} of {countOf(total, 'tile')}
      </Text>
      <Text variant="caption" color={COLOR.muted} capped>
        Keep the app open
      </Text>
    </ClosableNotice>
  );
}
