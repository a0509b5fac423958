import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BORDER, COLOR, RADIUS, SHADOW, SPACE } from '@/constants/tokens';

import { Icon, type IconName } from './icon';
import { Text } from './text';

interface Props {
  title?: string;
  icon?: IconName;
  /** Sits at the end of the title row. */
  accessory?: ReactNode;
  children?: ReactNode;
  testID?: string;
}

export function Card({ title, icon, accessory, children, testID }: Props): ReactElement {
  return (
    <View style={styles.card} testID={testID}>
      {title !== undefined && (
        <View style={styles.head}>
          <View style={styles.title}>
            {icon && <Icon name={icon} />}
            <Text variant="heading" role="heading" style={styles.titleText}>
              {title}
            </Text>
          </View>
          {typeof accessory === 'string' ? <Text variant="smallBold">{accessory}</Text> : accessory}
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACE.sm,
    padding: SPACE.md,
    backgroundColor: COLOR.surface,
    borderWidth: BORDER.card,
    borderColor: COLOR.primary,
    borderRadius: RADIUS.card,
    boxShadow: SHADOW.card,
  },
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
  title: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, flexShrink: 1 },
  titleText: { flexShrink: 1 },
});
