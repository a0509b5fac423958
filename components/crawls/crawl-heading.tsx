import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { IconButton } from '@/components/ui/icon-button';
import { NameDialog } from '@/components/ui/name-dialog';
import { Text } from '@/components/ui/text';
import { COLOR, SPACE } from '@/constants/tokens';
import { useBackButton } from '@/hooks/use-back-button';
import { useRuntime } from '@/hooks/use-runtime';
import type { Crawl } from '@/lib/crawls/crawl';

export function CrawlHeading({ crawl: { id, name } }: { crawl: Crawl }): ReactElement {
  const { crawls } = useRuntime();
  const [dialog, setDialog] = useState<'rename' | 'delete' | null>(null);
  const close = (): void => setDialog(null);
  const showCrawlList = (): void => crawls.open(null);
  useBackButton(showCrawlList, useIsFocused());

  return (
    <View style={styles.heading}>
      <IconButton icon="arrow-left" label="All crawls" onPress={showCrawlList} />
      <Text variant="strong" role="heading" numberOfLines={3} style={styles.name}>
        {name}
      </Text>
      <IconButton icon="pencil" variant="plain" label="Rename crawl" onPress={() => setDialog('rename')} />
      <IconButton
        icon="delete"
        variant="plain"
        color={COLOR.badText}
        label="Delete crawl"
        onPress={() => setDialog('delete')}
      />
      {dialog === 'rename' && (
        <NameDialog
          title="Rename crawl"
          initialName={name}
          onSave={(next) => crawls.rename(id, next)}
          onClose={close}
        />
      )}
      {dialog === 'delete' && (
        <ConfirmDialog
          title="Delete this crawl?"
          message={`“${name}” and its list of stops will be deleted for good.`}
          confirmLabel="Delete"
          onConfirm={() => crawls.remove(id)}
          onClose={close}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.sm,
  },
  name: { flex: 1, paddingLeft: SPACE.md },
});
