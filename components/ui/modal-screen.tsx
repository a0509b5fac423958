import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLOR } from '@/constants/tokens';
import { useBackButton } from '@/hooks/use-back-button';
import { useCountAsModal } from '@/hooks/use-modal-count';

import { Footer } from './footer';
import { IconButton } from './icon-button';
import { Screen } from './screen';

interface Props extends Omit<ComponentProps<typeof Screen>, 'accessory' | 'titleVariant'> {
  onClose(): void;
  /** Stays in view, above the keyboard. */
  footer?: ReactNode;
}

/**
 * A screen over the tabs, shown for as long as it is mounted. It stays in the same view tree, because Android's
 * map loses its markers when a native screen detaches it.
 */
export function ModalScreen({ onClose, footer, ...screen }: Props): ReactElement {
  const { bottom } = useSafeAreaInsets();
  useBackButton(onClose);
  useCountAsModal(true);
  return (
    <Portal>
      <View
        role="dialog"
        aria-modal
        aria-label={screen.title}
        style={[styles.cover, { paddingBottom: bottom }]}
      >
        <KeyboardAvoidingView behavior="padding" style={styles.cover}>
          <Screen
            {...screen}
            titleVariant="title"
            accessory={<IconButton icon="close" label="Close" onPress={onClose} />}
          />
          {footer && <Footer>{footer}</Footer>}
        </KeyboardAvoidingView>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  cover: { flex: 1, backgroundColor: COLOR.surface },
});
