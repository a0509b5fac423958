import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { IconDisc } from '@/components/ui/icon-disc';
import { Text } from '@/components/ui/text';
import { BORDER, COLOR, SPACE } from '@/constants/tokens';

import type { StepPoint } from './steps';

export function PointList({
  points,
  children,
}: {
  points: readonly StepPoint[];
  children?: ReactNode;
}): ReactElement {
  return (
    <Card>
      {points.map(({ icon, title, text }, index) => (
        <View key={title} style={[styles.point, index > 0 && styles.divided]}>
          <IconDisc icon={icon} />
          <View style={styles.words}>
            <Text variant="mainAction">{title}</Text>
            <Text color={COLOR.muted}>{text}</Text>
          </View>
        </View>
      ))}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  point: { flexDirection: 'row', gap: SPACE.md, paddingVertical: SPACE.xs },
  divided: { paddingTop: SPACE.md, borderTopWidth: BORDER.control, borderTopColor: COLOR.rule },
  words: { flex: 1, gap: SPACE.xs },
});
