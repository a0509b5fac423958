import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLOR, SPACE } from '@/constants/tokens';

import type { IconName } from './icon';
import { IconDisc } from './icon-disc';
import { Text } from './text';

interface Props {
  icon: IconName;
  title: string;
  /** What to do next. */
  hint: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, children }: Props): ReactElement {
  return (
    <View style={styles.empty}>
      <View style={styles.words}>
        <IconDisc icon={icon} size={80} />
        <Text variant="placeName" centred style={styles.title}>
          {title}
        </Text>
        <Text color={COLOR.muted} centred>
          {hint}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { gap: SPACE.xl, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xxl },
  words: { alignItems: 'center', gap: SPACE.sm },
  title: { marginTop: SPACE.sm },
});
