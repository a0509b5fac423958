import { useState, type ReactElement } from 'react';
import { Image, Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { DetailRow } from '@/components/ui/detail-row';
import { Loading } from '@/components/ui/loading';
import { Notice } from '@/components/ui/notice';
import { Touchable } from '@/components/ui/touchable';
import { COLOR, RADIUS, SPACE } from '@/constants/tokens';
import { useRuntime } from '@/hooks/use-runtime';
import { CAMERA_REFUSED, MAX_PHOTOS } from '@/lib/saved/draft';

import { PhotoViewer } from './photo-viewer';

export function PhotoField({ names }: { names: readonly string[] }): ReactElement {
  const { customPoints, services, permissions } = useRuntime();
  const { editor } = customPoints;
  const { files } = services.photos;
  const busy = useStore(editor, (state) => state.busy);
  const problem = useStore(editor, (state) => state.photoProblem);
  const [viewed, setViewed] = useState('');
  const adding = { variant: 'outlined', disabled: busy !== null || names.length >= MAX_PHOTOS } as const;
  const titleOf = (name: string): string => `Photo ${names.indexOf(name) + 1}`;
  const allowCamera = { label: 'Allow it in system settings', onPress: permissions.openSystemSettings };

  function view(name: string): void {
    Keyboard.dismiss();
    setViewed(name);
  }

  return (
    <View style={styles.field}>
      <DetailRow label="Photos" value={`${names.length} of ${MAX_PHOTOS}`} />
      {names.length > 0 && (
        <View style={styles.photos}>
          {names.map((name) => (
            <Touchable key={name} aria-label={titleOf(name)} onPress={() => view(name)} style={styles.cell}>
              <Image source={{ uri: files.uriOf(name) }} style={styles.photo} />
            </Touchable>
          ))}
        </View>
      )}
      {problem && (
        <Notice light="amber" text={problem} action={problem === CAMERA_REFUSED ? allowCamera : undefined} />
      )}
      {busy === 'picking' ? (
        <Loading label="Adding photos" />
      ) : (
        <ButtonRow>
          <Button label="Take photo" icon="camera" onPress={() => editor.addPhotos('camera')} {...adding} />
          <Button label="From library" icon="image" onPress={() => editor.addPhotos('library')} {...adding} />
        </ButtonRow>
      )}
      {names.includes(viewed) && (
        <PhotoViewer
          title={titleOf(viewed)}
          uri={files.uriOf(viewed)}
          onRemove={() => editor.removePhoto(viewed)}
          onClose={() => setViewed('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.sm },
  photos: { flexDirection: 'row', gap: SPACE.sm },
  cell: { flex: 1, maxWidth: 80 },
  photo: { width: '100%', aspectRatio: 1, backgroundColor: COLOR.well, borderRadius: RADIUS.card },
});
