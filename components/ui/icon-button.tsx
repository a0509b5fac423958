import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { COLOR, RADIUS, SIZE } from '@/constants/tokens';

import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

interface Props {
  icon: IconName;
  /** For screen readers. */
  label: string;
  onPress(): void;
  variant?: 'well' | 'plain';
  color?: string;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'well',
  color,
  style,
  ...rest
}: Props): ReactElement {
  const inWell = variant === 'well';
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, inWell && styles.well, style]}
      {...rest}
    >
      <Icon name={icon} color={color ?? (inWell ? COLOR.text : COLOR.primary)} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: SIZE.target, height: SIZE.target, alignItems: 'center', justifyContent: 'center' },
  well: { backgroundColor: COLOR.well, borderRadius: RADIUS.card },
});
