import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Portal, Snackbar } from 'react-native-paper';
import { useStore } from 'zustand';

import { COLOR, SIZE, SPACE } from '@/constants/tokens';
import { useRuntime } from '@/hooks/use-runtime';

import { Text } from './text';

/** Shows what `notices.toast` was last given. Each one gets a new portal, which puts it over any open sheet. */
export function Toast(): ReactElement | null {
  const { notices } = useRuntime();
  const toast = useStore(notices, (state) => state.toast);
  if (!toast) return null;
  return (
    <Portal key={toast.id}>
      <Snackbar
        visible
        duration={2500 + 40 * toast.text.length}
        onDismiss={notices.dismissToast}
        wrapperStyle={styles.aboveControls}
        pointerEvents="none"
        testID="toast"
      >
        <Text variant="smallStrong" color={COLOR.surface}>
          {toast.text}
        </Text>
      </Snackbar>
    </Portal>
  );
}

const styles = StyleSheet.create({
  aboveControls: { bottom: SIZE.tabBar + SIZE.nearest + SPACE.md },
});
