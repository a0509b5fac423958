import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { BORDER, COLOR, RADIUS, SHADOW, SIZE, SPACE } from '@/constants/tokens';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const VARIANTS = {
  filled: { fill: COLOR.primary, edge: COLOR.primary, ink: COLOR.surface },
  outlined: { fill: COLOR.surface, edge: COLOR.primary, ink: COLOR.primary },
  /** An outlined button that is switched on. */
  tinted: { fill: COLOR.tint, edge: COLOR.primary, ink: COLOR.primary },
  danger: { fill: COLOR.surface, edge: COLOR.bad, ink: COLOR.badText },
} as const;

interface Props {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'main';
  icon?: IconName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  size,
  icon,
  style,
  ...rest
}: Props): ReactElement {
  const { fill, edge, ink } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: fill, borderColor: edge },
        size === 'main' && styles.main,
        variant === 'filled' && styles.raised,
        style,
      ]}
      {...rest}
    >
      {icon && <Icon name={icon} size={20} color={ink} />}
      <Text variant={size === 'main' ? 'mainAction' : 'action'} color={ink} centred style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZE.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderWidth: BORDER.card,
    borderRadius: RADIUS.control,
  },
  main: { minHeight: SIZE.mainButton },
  raised: { boxShadow: SHADOW.card },
  label: { flexShrink: 1 },
});
