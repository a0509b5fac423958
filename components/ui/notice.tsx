import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BORDER, COLOR, RADIUS, SHADOW, SIZE, SPACE } from '@/constants/tokens';
import type { Light } from '@/lib/status/lights';

import { Icon, type IconName } from './icon';
import { LightShape } from './light-shape';
import { Text } from './text';
import { Touchable } from './touchable';

interface Props {
  text: string;
  /** Give one of these two. */
  light?: Light;
  icon?: IconName;
  /** Makes the whole notice a button. */
  action?: { label: string; onPress(): void };
  /** `floating` lies over the map. */
  variant?: 'well' | 'floating';
  children?: ReactNode;
  testID?: string;
}

export function Notice({ text, light, icon, action, variant, children, testID }: Props): ReactElement {
  const floating = variant === 'floating';
  const style = [styles.notice, floating && styles.floating];
  const content = (
    <>
      {light && <LightShape light={light} size={22} />}
      {icon && <Icon name={icon} size={22} color={COLOR.text} />}
      <View style={styles.words}>
        <Text variant="smallStrong" capped={floating}>
          {text}
        </Text>
        {action && (
          <Text variant="smallBold" color={COLOR.primary} capped={floating}>
            {action.label}
          </Text>
        )}
        {children}
      </View>
    </>
  );

  return action ? (
    <Touchable onPress={() => action.onPress()} style={style} testID={testID}>
      {content}
      <Icon name="chevron-right" />
    </Touchable>
  ) : (
    <View aria-live="polite" style={style} testID={testID}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: SIZE.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 6,
    backgroundColor: COLOR.well,
    borderRadius: RADIUS.control,
  },
  floating: {
    paddingVertical: 2,
    backgroundColor: COLOR.surface,
    borderWidth: BORDER.control,
    borderColor: COLOR.text,
    borderRadius: RADIUS.card,
    boxShadow: SHADOW.map,
  },
  words: { flex: 1, gap: 2 },
});
