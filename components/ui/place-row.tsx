import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type PressableProps, type ViewStyle } from 'react-native';

import { BORDER, COLOR, RADIUS, SIZE, SPACE } from '@/constants/tokens';
import type { BadgeId } from '@/lib/points/badge';

import { TagBadge } from './tag-badge';
import { Text } from './text';
import { Touchable } from './touchable';

interface Props extends Pick<PressableProps, 'accessibilityActions' | 'onAccessibilityAction' | 'testID'> {
  badge: BadgeId;
  name: string;
  /** The second line. */
  detail: string;
  /** Shows the second line as a warning. */
  warns?: boolean;
  /** A short figure at the end, such as a distance. */
  figure?: string;
  onPress(): void;
  /** Controls of their own, before and after the part that `onPress` answers for. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** Above this scale a single word is wider than the text column of a row that has controls at both ends. */
const MAX_FONT_SCALE = 1.5;

/** The outline of a row in any list. */
export const ROW_FRAME: ViewStyle = {
  backgroundColor: COLOR.surface,
  borderWidth: BORDER.control,
  borderColor: COLOR.rule,
  borderRadius: RADIUS.card,
};

export function PlaceRow(props: Props): ReactElement {
  const { badge, name, detail, warns, figure, onPress, leading, trailing, ...rest } = props;
  return (
    <View style={styles.row}>
      {leading}
      <Touchable onPress={() => onPress()} style={styles.main} {...rest}>
        <TagBadge badge={badge} />
        <View style={styles.words}>
          <Text variant="strong" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {name}
          </Text>
          <Text
            variant="small"
            color={warns ? COLOR.badText : COLOR.muted}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {detail}
          </Text>
        </View>
        {figure !== undefined && (
          <Text variant="strong" capped>
            {figure}
          </Text>
        )}
      </Touchable>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...ROW_FRAME, flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    minHeight: SIZE.mainButton,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 6,
  },
  words: { flex: 1 },
});
