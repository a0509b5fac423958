import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import { BORDER, COLOR, SIZE, SPACE } from '@/constants/tokens';

import { Text } from './text';

interface Props extends Omit<TextInputProps, 'label' | 'error' | 'ref'> {
  label: string;
  error?: string | null;
  /** A short note at the end of the label's row, such as a count. */
  hint?: string;
}

export function TextField({ label, error, hint, ...input }: Props): ReactElement {
  return (
    <View style={styles.field}>
      <View style={styles.labels}>
        <Text variant="label" color={COLOR.muted}>
          {label}
        </Text>
        <Text variant="caption" color={COLOR.muted}>
          {hint}
        </Text>
      </View>
      <TextInput
        mode="outlined"
        aria-label={label}
        error={Boolean(error)}
        outlineStyle={styles.outline}
        style={input.multiline ? styles.tall : styles.single}
        contentStyle={input.multiline && styles.tallContent}
        {...input}
      />
      {error ? (
        <Text variant="smallStrong" color={COLOR.badText} role="alert">
          {error}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.xs },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
  outline: { borderWidth: BORDER.control },
  single: { minHeight: SIZE.target },
  tall: { minHeight: 2 * SIZE.target, maxHeight: 4 * SIZE.target },
  tallContent: { paddingTop: SPACE.md, paddingBottom: SPACE.md },
});
