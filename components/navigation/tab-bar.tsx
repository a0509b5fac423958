import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { TAB_ICONS, type TabName } from '@/constants/tabs';
import { BORDER, COLOR, RADIUS, SIZE, SPACE } from '@/constants/tokens';

export function useTabBarHeight(): number {
  return SIZE.tabBar + Math.max(useSafeAreaInsets().bottom, SPACE.xs);
}

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const height = useTabBarHeight();
  return (
    <View role="tablist" style={[styles.bar, { height }]}>
      {state.routes.map(({ key, name }, index) => {
        const active = index === state.index;
        const ink = active ? COLOR.surface : COLOR.muted;
        return (
          <Touchable
            key={key}
            role="tab"
            aria-label={name}
            aria-selected={active}
            onPress={() => navigation.navigate(name)}
            style={[styles.tab, active && styles.active]}
          >
            <Icon name={TAB_ICONS[name as TabName]} color={ink} />
            <Text variant="tiny" color={ink} capped style={styles.label}>
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: SPACE.xs,
    backgroundColor: COLOR.surface,
    borderTopWidth: BORDER.bar,
    borderTopColor: COLOR.primary,
  },
  tab: {
    flexGrow: 1,
    minWidth: SIZE.target,
    height: SIZE.tabBar - BORDER.bar,
    alignItems: 'center',
    justifyContent: 'center',
  },
  active: {
    backgroundColor: COLOR.primary,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  label: { minWidth: 44, textAlign: 'center', textTransform: 'uppercase' },
});
