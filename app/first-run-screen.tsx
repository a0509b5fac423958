import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Masthead } from '@/components/first-run/masthead';
import { PointList } from '@/components/first-run/point-list';
import { StepTrail } from '@/components/first-run/step-trail';
import { STEPS } from '@/components/first-run/steps';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Toggle } from '@/components/ui/toggle';
import { COLOR, SPACE } from '@/constants/tokens';
import { useRuntime } from '@/hooks/use-runtime';

export function FirstRunScreen(): ReactElement {
  const { permissions, settings } = useRuntime();
  const [index, setIndex] = useState(0);
  const [wantsBackground, setWantsBackground] = useState(true);
  const [short, setShort] = useState(false);
  const step = STEPS[index] ?? STEPS[0];

  function next(): void {
    if (index + 1 < STEPS.length) setIndex(index + 1);
    else settings.update({ disclaimerAccepted: true });
  }

  async function agree(): Promise<void> {
    if (step.asks) await permissions.request(step.asks);
    const mayAskBackground = step.asks === 'location' && permissions.getState().location === 'granted';
    if (mayAskBackground && wantsBackground) await permissions.request('background');
    next();
  }

  return (
    <SafeAreaView
      style={styles.screen}
      onLayout={({ nativeEvent }) => setShort(nativeEvent.layout.height < 780)}
    >
      <ScrollView key={step.name} contentContainerStyle={styles.content} tabIndex={0}>
        <Masthead compact={short} />
        <PointList points={step.points}>
          {step.asks === 'location' && (
            <Toggle
              labelled
              label="Background location"
              value={wantsBackground}
              onChange={setWantsBackground}
            />
          )}
        </PointList>
      </ScrollView>
      <View style={styles.foot}>
        <StepTrail names={STEPS.map(({ name }) => name)} current={index} />
        <View style={styles.buttons}>
          {step.asks && <Button label="Not now" variant="outlined" onPress={next} style={styles.skip} />}
          <Button
            label={step.action}
            size="main"
            onPress={agree}
            style={styles.agree}
            testID="first-run-next"
          />
        </View>
        <View style={styles.promise}>
          <Icon name="lock" size={14} color={COLOR.muted} />
          <Text variant="small" color={COLOR.muted} capped>
            No account. No tracking.
          </Text>
        </View>
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLOR.surface },
  content: {
    flexGrow: 1,
    justifyContent: 'space-evenly',
    gap: SPACE.lg,
    paddingHorizontal: SPACE.xl,
    paddingVertical: SPACE.md,
  },
  foot: { gap: SPACE.lg, paddingHorizontal: SPACE.xl, paddingTop: SPACE.sm, paddingBottom: SPACE.lg },
  buttons: { flexDirection: 'row', gap: SPACE.sm },
  skip: { maxWidth: '32%' },
  agree: { flex: 1 },
  promise: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACE.xs },
});
