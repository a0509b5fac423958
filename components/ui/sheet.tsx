import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BORDER, COLOR, RADIUS, SIZE, SPACE } from '@/constants/tokens';
import { useBackButton } from '@/hooks/use-back-button';
import { useCountAsModal } from '@/hooks/use-modal-count';

import { Footer } from './footer';
import { IconButton } from './icon-button';
import { Text } from './text';

interface Props {
  title: string;
  /** Shown in place of the plain title. */
  header?: ReactNode;
  /** From the foot of the screen. */
  height: number;
  /** Adds a scrim below the status strip, and a tap on it calls `onClose`. Without it the map stays interactive. */
  modal?: boolean;
  /** Stays in view while the rest scrolls. */
  footer?: ReactNode;
  onClose(): void;
  closeTestID?: string;
  /** A new key starts the content afresh, scrolled to its top. */
  contentKey?: string;
  children: ReactNode;
}

const OPENING = { duration: 160 };

function Handle(): ReactElement {
  return (
    <View style={styles.handle}>
      <View style={styles.grip} />
    </View>
  );
}

/** A bottom sheet over the tabs, open for as long as it is mounted. */
export function Sheet({
  title,
  header,
  height,
  modal,
  footer,
  onClose,
  closeTestID,
  contentKey,
  children,
}: Props): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  useBackButton(onClose);
  useCountAsModal(modal === true);
  return (
    <Portal>
      {modal && (
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => onClose()}
          style={[styles.scrim, { marginTop: top + SIZE.statusStrip + BORDER.bar }]}
        />
      )}
      <BottomSheet
        snapPoints={[height]}
        topInset={top}
        enableDynamicSizing={false}
        enableOverDrag={false}
        enablePanDownToClose
        animationConfigs={OPENING}
        onClose={onClose}
        handleComponent={Handle}
        backgroundComponent={null}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
      >
        <View
          role="dialog"
          aria-label={title}
          aria-modal={modal}
          style={[styles.body, { paddingBottom: bottom }]}
        >
          <View style={styles.head}>
            <View style={styles.title}>
              {header ?? (
                <Text variant="title" role="heading">
                  {title}
                </Text>
              )}
            </View>
            <IconButton icon="close" label="Close" onPress={onClose} testID={closeTestID} />
          </View>
          <BottomSheetScrollView key={contentKey} contentContainerStyle={styles.content} tabIndex={0}>
            {children}
          </BottomSheetScrollView>
          {footer && <Footer>{footer}</Footer>}
        </View>
      </BottomSheet>
    </Portal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: COLOR.scrim },
  handle: {
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: COLOR.surface,
    borderTopWidth: BORDER.bar,
    borderColor: COLOR.primary,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  grip: { width: 40, height: 4, borderRadius: RADIUS.round, backgroundColor: COLOR.outline },
  body: { flex: 1, backgroundColor: COLOR.surface },
  head: { flexDirection: 'row', gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
  title: { flex: 1, justifyContent: 'center' },
  content: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
});
