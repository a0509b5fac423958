import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LightShape } from '@/components/ui/light-shape';
import { Text } from '@/components/ui/text';
import { BORDER, COLOR, RADIUS, SPACE } from '@/constants/tokens';

const DISC = 28;

export function StepTrail({ names, current }: { names: readonly string[]; current: number }): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={`Step ${current + 1} of ${names.length}: ${names[current]}`}
      style={styles.trail}
    >
      {names.map((name, index) => (
        <Fragment key={name}>
          {index > 0 && <View style={styles.link} />}
          {index < current ? (
            <LightShape light="green" size={DISC} />
          ) : (
            <View style={[styles.disc, index === current && styles.currentDisc]}>
              <Text variant="smallBold" color={index === current ? COLOR.surface : COLOR.muted} capped>
                {index + 1}
              </Text>
            </View>
          )}
          <Text variant="label" color={index === current ? COLOR.primary : COLOR.muted} capped>
            {name}
          </Text>
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  trail: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  link: { flex: 1, height: BORDER.card, backgroundColor: COLOR.rule },
  disc: {
    width: DISC,
    height: DISC,
    borderWidth: BORDER.control,
    borderColor: COLOR.outline,
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  currentDisc: { backgroundColor: COLOR.primary, borderColor: COLOR.primary },
});
