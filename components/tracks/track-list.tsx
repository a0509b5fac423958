import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { NameDialog } from '@/components/ui/name-dialog';
import { SCREEN_CONTENT } from '@/components/ui/screen';
import { useRuntime } from '@/hooks/use-runtime';
import type { Track } from '@/lib/tracks/track';

import { TrackRow } from './track-row';

interface Props {
  finished: readonly Track[];
  /** Scrolls with the list. */
  header: ReactElement;
}

export function TrackList({ finished, header }: Props): ReactElement {
  const { tracks } = useRuntime();
  const [renaming, setRenaming] = useState<Track | null>(null);
  const [deleting, setDeleting] = useState<Track | null>(null);

  return (
    <>
      <FlatList
        data={finished}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <TrackRow track={item} onRename={setRenaming} onDelete={setDeleting} />}
        ListHeaderComponent={header}
        contentContainerStyle={SCREEN_CONTENT}
      />
      {renaming && (
        <NameDialog
          title="Rename track"
          initialName={renaming.name}
          onSave={(name) => tracks.rename(renaming, name)}
          onClose={() => setRenaming(null)}
        />
      )}
      {deleting && (
        <ConfirmDialog
          title="Delete this track?"
          message={`“${deleting.name}” will be deleted for good.`}
          confirmLabel="Delete"
          onConfirm={() => tracks.remove(deleting)}
          onClose={() => setDeleting(null)}
        />
      )}
    </>
  );
}
