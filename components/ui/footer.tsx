import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BORDER, COLOR, SPACE } from '@/constants/tokens';

/** Holds actions below content that scrolls. */
export function Footer({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.footer}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.md,
    borderTopWidth: BORDER.hairline,
    borderTopColor: COLOR.rule,
  },
});
