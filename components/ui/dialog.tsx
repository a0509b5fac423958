import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { BORDER, COLOR, RADIUS, SPACE } from '@/constants/tokens';
import { useCountAsModal } from '@/hooks/use-modal-count';

import { ButtonRow } from './button-row';
import { Text } from './text';

interface Props {
  title: string;
  onClose(): void;
  /** An array, so that they can be laid out side by side. */
  buttons: ReactElement[];
  /** Keeps the dialog at the top, clear of the keyboard, and a stray tap from closing it. */
  typing?: boolean;
  children: ReactNode;
}

/** Shown for as long as it is mounted. */
export function Dialog({ title, onClose, buttons, typing, children }: Props): ReactElement {
  useCountAsModal(true);
  return (
    <Portal>
      <Modal
        visible
        dismissable={!typing}
        dismissableBackButton
        onDismiss={onClose}
        style={[styles.surround, typing && styles.atTop]}
        contentContainerStyle={styles.holder}
      >
        <View role="dialog" aria-label={title} style={styles.dialog}>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled" tabIndex={0}>
            {children}
          </ScrollView>
          <ButtonRow>{buttons}</ButtonRow>
        </View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  surround: { padding: 20 },
  atTop: { justifyContent: 'flex-start', paddingTop: 2 * SPACE.xl },
  holder: { maxHeight: '100%', borderRadius: RADIUS.sheet },
  dialog: {
    flexShrink: 1,
    gap: SPACE.md,
    padding: SPACE.lg,
    backgroundColor: COLOR.surface,
    borderWidth: BORDER.bar,
    borderColor: COLOR.primary,
    borderRadius: RADIUS.sheet,
  },
  content: { gap: SPACE.sm },
});
