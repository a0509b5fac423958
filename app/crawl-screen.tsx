import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { CrawlList } from '@/components/crawls/crawl-list';
import { OpenCrawl } from '@/components/crawls/open-crawl';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { SPACE } from '@/constants/tokens';
import { useRuntime } from '@/hooks/use-runtime';

export function CrawlScreen(): ReactElement {
  const { crawls } = useRuntime();
  const openId = useStore(crawls.openId);
  const crawl = useStore(crawls, ({ items }) => items?.find(({ id }) => id === openId));

  return (
    <Screen title="Pub crawl" scrolls={false}>
      <View style={styles.reminder}>
        <Notice icon="car-off" text="Walk or ride only. Never drink and drive." />
      </View>
      {crawl ? <OpenCrawl key={crawl.id} crawl={crawl} /> : <CrawlList />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  reminder: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
});
