import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { BORDER, COLOR, RADIUS, SHADOW, SPACE } from '@/constants/tokens';

interface Props {
  title: string;
  /** For screen readers. */
  closeLabel: string;
  onClose(): void;
  children: ReactNode;
  testID: string;
}

/** A notice over the map that only its cross puts away, so that a stray tap cancels nothing. */
export function ClosableNotice({ title, closeLabel, onClose, children, testID }: Props): ReactElement {
  return (
    <View style={styles.panel} testID={testID}>
      <View style={styles.content}>
        <Text variant="smallBold" capped aria-live="polite">
          {title}
        </Text>
        {children}
      </View>
      <IconButton icon="close" label={closeLabel} variant="plain" onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: COLOR.surface,
    borderWidth: BORDER.control,
    borderColor: COLOR.primary,
    borderRadius: RADIUS.card,
    boxShadow: SHADOW.map,
  },
  content: { flex: 1, gap: SPACE.xs, paddingLeft: SPACE.sm, paddingVertical: 6 },
});
