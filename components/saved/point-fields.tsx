import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { DetailRow } from '@/components/ui/detail-row';
import { Segmented } from '@/components/ui/segmented';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { CUSTOM_KINDS, type CustomKind } from '@/constants/categories';
import { COLOR, SPACE } from '@/constants/tokens';
import { useRuntime } from '@/hooks/use-runtime';
import { formatPosition } from '@/lib/format/distance';
import { characterCount, MAX_NAME_LENGTH, nameProblem } from '@/lib/format/name';
import { formatCount } from '@/lib/format/quantity';
import type { CustomPoint } from '@/lib/saved/custom-points';
import { MAX_NOTE_LENGTH, noteProblem } from '@/lib/saved/draft';

import { PhotoField } from './photo-field';

const KINDS = Object.entries(CUSTOM_KINDS).map(([kind, { label }]) => ({ value: kind as CustomKind, label }));

const lengthHint = (text: string, limit: number): string =>
  `${formatCount(characterCount(text))} of ${formatCount(limit)}`;

export function PointFields({ point }: { point: CustomPoint }): ReactElement {
  const { editor } = useRuntime().customPoints;
  const submitted = useStore(editor, (state) => state.submitted);
  const typedName = point.name.trim();

  return (
    <>
      <TextField
        label="Name"
        value={point.name}
        hint={lengthHint(typedName, MAX_NAME_LENGTH)}
        error={submitted || typedName ? nameProblem(typedName) : null}
        onChangeText={(name) => editor.update({ name })}
        returnKeyType="done"
      />
      <View style={styles.field}>
        <Text variant="label" color={COLOR.muted}>
          Category
        </Text>
        <Segmented
          label="Category"
          options={KINDS}
          value={point.kind}
          onChange={(kind) => editor.update({ kind })}
        />
      </View>
      <TextField
        label="Note"
        value={point.note}
        hint={lengthHint(point.note, MAX_NOTE_LENGTH)}
        error={noteProblem(point.note)}
        onChangeText={(note) => editor.update({ note })}
        multiline
      />
      <PhotoField names={point.photoNames} />
      <DetailRow label="Coordinates" value={formatPosition(point)} />
    </>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.xs },
});
