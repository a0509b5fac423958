import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Text } from '@/components/ui/text';
import { BORDER, COLOR } from '@/constants/tokens';
import { useRuntime } from '@/hooks/use-runtime';

export function Speed(): ReactElement {
  const kmh = useStore(useRuntime().location, ({ fix, live }) =>
    live && typeof fix?.speedMs === 'number' ? Math.round(fix.speedMs * 3.6) : null,
  );
  return (
    <View
      accessible
      role="img"
      aria-label={kmh === null ? 'Speed unknown' : `Speed ${kmh} km/h`}
      style={styles.speed}
      testID="speedometer"
    >
      <Text variant="figureLarge" maxFontSizeMultiplier={1} style={styles.figure} testID="speed">
        {kmh ?? '–'}
      </Text>
      <Text variant="tiny" color={COLOR.muted} capped>
        km/h
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  speed: {
    flexGrow: 1,
    flexBasis: 78,
    alignItems: 'center',
    borderLeftWidth: BORDER.hairline,
    borderLeftColor: COLOR.rule,
  },
  figure: { marginBottom: -4, letterSpacing: -2 },
});
