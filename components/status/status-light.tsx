import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { Icon, type IconName } from '@/components/ui/icon';
import { LightShape } from '@/components/ui/light-shape';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { COLOR, SIZE, SPACE } from '@/constants/tokens';
import type { LightReport } from '@/lib/status/reports';

interface Props {
  report: LightReport;
  icon?: IconName;
  charging?: boolean;
  /** More for the explanation. */
  children?: ReactNode;
}

export function StatusLight({ report, icon, charging, children }: Props): ReactElement {
  const { name, light, caption, meaning } = report;
  const [explaining, setExplaining] = useState(false);
  const close = (): void => setExplaining(false);
  const reading = caption.replace(name.toUpperCase(), '').trim();

  return (
    <>
      <Touchable
        aria-label={[`${name} ${light}`, reading, charging && 'charging'].filter(Boolean).join(', ')}
        onPress={() => setExplaining(true)}
        style={styles.light}
        testID={`light-${name.toLowerCase()}`}
      >
        <LightShape light={light} />
        <View style={styles.caption}>
          {icon && <Icon name={icon} size={12} color={COLOR.text} />}
          <Text variant="tiny" capped numberOfLines={1}>
            {caption}
          </Text>
          {charging && (
            <View testID="charging" style={styles.bolt}>
              <Icon name="lightning-bolt" size={12} color={COLOR.text} />
            </View>
          )}
        </View>
      </Touchable>
      {explaining && (
        <Dialog
          title={`${name} is ${light}`}
          onClose={close}
          buttons={[<Button key="ok" label="OK" onPress={close} />]}
        >
          <View style={styles.explanation}>
            <LightShape light={light} size={40} />
            <Text style={styles.meaning}>{meaning}</Text>
          </View>
          {children}
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  light: {
    flexGrow: 1,
    minWidth: SIZE.target,
    height: SIZE.target,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
  },
  caption: { flexDirection: 'row', alignItems: 'center' },
  bolt: { marginHorizontal: -2 },
  explanation: { flexDirection: 'row', gap: SPACE.md },
  meaning: { flex: 1 },
});
