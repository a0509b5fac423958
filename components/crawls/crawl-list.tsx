import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { ListFallback } from '@/components/saved/list-fallback';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Footer } from '@/components/ui/footer';
import { NameDialog } from '@/components/ui/name-dialog';
import { SCREEN_CONTENT } from '@/components/ui/screen';
import { SPACE } from '@/constants/tokens';
import { useRuntime } from '@/hooks/use-runtime';

import { CrawlRow } from './crawl-row';

export function CrawlList(): ReactElement {
  const { crawls } = useRuntime();
  const all = useStore(crawls, (state) => state.items);
  const [naming, setNaming] = useState(false);

  return (
    <>
      <FlatList
        data={all}
        renderItem={({ item }) => (
          <CrawlRow crawl={item} icon="chevron-right" onPress={() => crawls.open(item.id)} />
        )}
        contentContainerStyle={styles.content}
        ListEmptyComponent={
          <ListFallback list={crawls} noun="crawls">
            <EmptyState
              icon="glass-mug-variant"
              title="No crawls yet"
              hint="Start one here, or tap a pub on the map, then Add to crawl."
            />
          </ListFallback>
        }
      />
      {all && (
        <Footer>
          <Button label="New crawl" icon="plus" size="main" onPress={() => setNaming(true)} />
        </Footer>
      )}
      {naming && <NameDialog title="New crawl" onSave={crawls.create} onClose={() => setNaming(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { ...SCREEN_CONTENT, gap: SPACE.sm },
});
