import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Footer } from '@/components/ui/footer';
import { Text } from '@/components/ui/text';
import { COLOR, SPACE } from '@/constants/tokens';
import { useOpenTab } from '@/hooks/use-open-tab';
import { useRuntime } from '@/hooks/use-runtime';
import { totalDistanceM, type Crawl } from '@/lib/crawls/crawl';
import { formatDistance } from '@/lib/format/distance';
import { boxOfPath, type Box } from '@/lib/geo/box';

import { CrawlHeading } from './crawl-heading';
import { StopRow } from './stop-row';

/** In a browser, the list's own scroll gesture keeps a drag from ever ending. */
const SCROLL_GESTURE = { enabled: Platform.OS !== 'web' };

/** Critically damped. The library's own spring creeps on for over a second, and the order changes only when it ends. */
const DROP = { mass: 0.2, stiffness: 500, damping: 20, energyThreshold: 1e-4 };

export function OpenCrawl({ crawl }: { crawl: Crawl }): ReactElement {
  const { crawls, map } = useRuntime();
  const openTab = useOpenTab();
  const box = boxOfPath(crawl.stops);

  function show(route: Box): void {
    openTab('Map');
    map.fitBox(route);
  }

  return (
    <>
      <CrawlHeading crawl={crawl} />
      <DraggableFlatList
        {...SCROLL_GESTURE}
        data={[...crawl.stops]}
        keyExtractor={({ id }) => id}
        renderItem={({ item, drag, isActive }) => (
          <StopRow crawl={crawl} stop={item} lifted={isActive} onLift={drag} />
        )}
        onDragEnd={({ from, to }) => crawls.moveStop(crawl.id, from, to)}
        animationConfig={DROP}
        containerStyle={styles.stops}
        contentContainerStyle={styles.content}
        ListEmptyComponent={
          <EmptyState
            icon="playlist-plus"
            title="No stops yet"
            hint="Tap a pub on the map, then Add to crawl."
          >
            <Button label="Go to the map" icon="map" variant="outlined" onPress={() => openTab('Map')} />
          </EmptyState>
        }
      />
      {box && (
        <Footer>
          <View style={styles.summary}>
            <View>
              <Text variant="label" color={COLOR.muted}>
                Total, straight line
              </Text>
              <Text variant="figure" testID="crawl-total">
                {formatDistance(totalDistanceM(crawl))}
              </Text>
            </View>
            <Button label="Show route" icon="map" onPress={() => show(box)} style={styles.show} />
          </View>
        </Footer>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stops: { flex: 1 },
  content: { paddingHorizontal: SPACE.lg },
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.lg },
  show: { flexGrow: 1 },
});
