import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BORDER, COLOR, RADIUS, SIZE, SPACE } from '@/constants/tokens';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface Props {
  label: string;
  /** Shows the label beside the switch. Otherwise only screen readers get it. */
  labelled?: boolean;
  value: boolean;
  onChange(value: boolean): void;
}

/** Larger than the system's switch, and with a tick, so that its state reads in glare. */
export function Toggle({ label, labelled, value, onChange }: Props): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      {labelled && <Text>{label}</Text>}
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.knob, value && styles.knobOn]}>
          {value && <Icon name="check-bold" size={16} />}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZE.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.md,
  },
  track: {
    width: 52,
    height: 32,
    justifyContent: 'center',
    paddingHorizontal: 2,
    backgroundColor: COLOR.well,
    borderWidth: BORDER.control,
    borderColor: COLOR.outline,
    borderRadius: RADIUS.round,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: COLOR.primary, borderColor: COLOR.primary },
  knob: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: COLOR.outline,
    borderRadius: RADIUS.round,
  },
  knobOn: { backgroundColor: COLOR.surface },
});
