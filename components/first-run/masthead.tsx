import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { Text } from '@/components/ui/text';
import { LOGO_SVG } from '@/constants/logo';
import { COLOR, RADIUS, SHADOW, SPACE } from '@/constants/tokens';

/** `compact` sets the logo beside the name, so that the notice fits a short screen. */
export function Masthead({ compact }: { compact: boolean }): ReactElement {
  const size = compact ? 72 : 120;
  return (
    <View style={styles.masthead}>
      <View style={[styles.brand, compact && styles.sideBySide]}>
        <View style={styles.logo} aria-hidden>
          <SvgXml xml={LOGO_SVG} width={size} height={size} />
        </View>
        <View accessible role="heading" aria-label="Outback Travel Map">
          <Text variant={compact ? 'screenTitle' : 'name'} centred={!compact} capped>
            Outback
          </Text>
          <Text
            variant={compact ? 'title' : 'screenTitle'}
            color={COLOR.primary}
            capped
            style={compact ? styles.tracked : styles.wide}
          >
            Travel Map
          </Text>
        </View>
      </View>
      <Text variant={compact ? 'small' : 'body'} color={COLOR.muted} centred>
        Fuel, pubs and camps, even with no signal.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  masthead: { gap: SPACE.sm },
  brand: { alignItems: 'center', justifyContent: 'center', gap: SPACE.lg },
  sideBySide: { flexDirection: 'row' },
  logo: { borderRadius: RADIUS.round, boxShadow: SHADOW.card },
  tracked: { letterSpacing: 1 },
  wide: { letterSpacing: 3.5, textAlign: 'center' },
});
