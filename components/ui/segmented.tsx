import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BORDER, COLOR, RADIUS, SIZE } from '@/constants/tokens';

import { Text } from './text';
import { Touchable } from './touchable';

interface Props<Value> {
  /** For screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
  /** Lays the options out as a grid. */
  columns?: number;
}

export function Segmented<Value>({ label, options, value, onChange, columns }: Props<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              columns !== undefined && { width: `${90 / columns}%` },
              chosen && styles.chosen,
            ]}
          >
            <Text variant="smallBold" color={chosen ? COLOR.surface : COLOR.primary} centred>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: BORDER.control,
    padding: BORDER.control,
    backgroundColor: COLOR.primary,
    borderRadius: RADIUS.control,
  },
  segment: {
    flexGrow: 1,
    minWidth: SIZE.target,
    maxWidth: '100%',
    minHeight: SIZE.target,
    justifyContent: 'center',
    paddingHorizontal: 5,
    backgroundColor: COLOR.surface,
    borderRadius: RADIUS.control - BORDER.control,
  },
  chosen: { backgroundColor: COLOR.primary },
});
