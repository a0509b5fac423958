import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useModalCount } from '@/hooks/use-modal-count';

/** Hides `children` from screen readers while a modal is open. `aria-modal` has no effect outside a Paper portal. */
export function ModalBackground({ children }: { children: ReactNode }): ReactElement {
  const isCovered = useModalCount() > 0;
  return (
    <View
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={styles.fill}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
