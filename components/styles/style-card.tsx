import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '@/components/ui/icon';
import { LightShape } from '@/components/ui/light-shape';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { MAP_STYLES, type MapStyleId } from '@/constants/map-styles';
import { BORDER, COLOR, RADIUS, SHADOW, SPACE } from '@/constants/tokens';
import { useRuntime } from '@/hooks/use-runtime';
import { formatBytes } from '@/lib/format/quantity';
import type { Light } from '@/lib/status/lights';
import type { Coverage } from '@/lib/tiles/coverage';
import { bytesHeld } from '@/lib/tiles/room';

import { PREVIEWS } from './previews';

const PROMISES: Record<Coverage['state'] | 'google' | 'no-source' | 'unknown', [Light | null, string]> = {
  saved: ['green', 'This view is saved'],
  partly: ['amber', 'View partly saved'],
  unsaved: ['red', 'This view isn’t saved'],
  uncovered: ['red', 'No map of this view'],
  google: ['amber', 'May be blank offline'],
  'no-source': ['red', 'Not in this build'],
  unknown: [null, 'Checking this view…'],
};

interface Props {
  id: MapStyleId;
  inUse: boolean;
  coverage: Coverage | undefined;
  compact: boolean;
  onPress(): void;
}

export function StyleCard({ id, inUse, coverage, compact, onPress }: Props): ReactElement {
  const { services, tiles } = useRuntime();
  const { name, goodFor, googleMapType } = MAP_STYLES[id];
  const bytes = useStore(tiles, ({ totals }) => bytesHeld(totals, id));
  const withoutSource = googleMapType ? 'google' : 'no-source';
  const state = services.tiles.sources[id] ? (coverage?.state ?? 'unknown') : withoutSource;
  const [light, promise] = PROMISES[state];
  const size = state === 'google' ? 'By Google' : formatBytes(bytes);

  return (
    <Touchable
      role="radio"
      aria-checked={inUse}
      aria-label={`${name}. ${size}. ${goodFor}. ${promise}`}
      onPress={() => onPress()}
      style={[styles.card, compact && styles.compactCard, inUse && styles.inUse]}
      testID={`style-${id}`}
    >
      <View style={styles.preview}>
        <Image source={PREVIEWS[id]} resizeMode="cover" style={styles.picture} aria-hidden />
        {inUse && (
          <View style={styles.flag}>
            <Icon name="check-bold" size={12} color={COLOR.surface} />
            <Text variant="label" color={COLOR.surface} capped>
              In use
            </Text>
          </View>
        )}
      </View>
      <View style={styles.words}>
        <View style={styles.head}>
          <Text variant="heading">{name}</Text>
          <Text variant="smallBold">{size}</Text>
        </View>
        <Text variant="small" color={COLOR.muted}>
          {goodFor}
        </Text>
        <View style={styles.promise}>
          {light && <LightShape light={light} size={20} />}
          <Text variant="smallStrong" style={styles.promiseText}>
            {promise}
          </Text>
        </View>
      </View>
      <View style={[styles.edge, inUse && styles.edgeInUse]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 88, flexDirection: 'row', backgroundColor: COLOR.surface, borderRadius: RADIUS.card },
  compactCard: { minHeight: 78 },
  inUse: { backgroundColor: COLOR.tint, boxShadow: SHADOW.card },
  // Drawn over the card, so that a thicker edge moves nothing.
  edge: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    borderWidth: BORDER.control,
    borderColor: COLOR.rule,
    borderRadius: RADIUS.card,
  },
  edgeInUse: { borderWidth: BORDER.bar, borderColor: COLOR.primary },
  preview: {
    width: '32%',
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.card,
    borderBottomLeftRadius: RADIUS.card,
  },
  picture: { position: 'absolute', width: '100%', height: '100%' },
  flag: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    backgroundColor: COLOR.primary,
    borderBottomRightRadius: RADIUS.control,
  },
  words: { flex: 1, justifyContent: 'center', paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs },
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
  promise: { minHeight: 20, flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: SPACE.xs },
  promiseText: { flexShrink: 1 },
});
