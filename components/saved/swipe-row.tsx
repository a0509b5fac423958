import { useRef, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/components/ui/icon';
import { PlaceRow } from '@/components/ui/place-row';
import { Text } from '@/components/ui/text';
import { COLOR, RADIUS, SIZE, SPACE } from '@/constants/tokens';

/** Further than a thumb slips on a corrugated road. */
const SWIPE_DISTANCE = 2 * SIZE.target;

/** A screen reader's way to swipe. */
const ACTIONS = [{ name: 'remove', label: 'Remove' }];

interface Props extends ComponentProps<typeof PlaceRow> {
  onRemove(): void;
}

function renderUnderside(): ReactElement {
  return (
    <View aria-hidden style={styles.underside}>
      <Icon name="delete" color={COLOR.surface} />
      <Text variant="action" color={COLOR.surface} capped>
        Remove
      </Text>
    </View>
  );
}

/** A row that a swipe to the left removes. */
export function SwipeRow({ onPress, onRemove, ...row }: Props): ReactElement {
  const swipeable = useRef<SwipeableMethods>(null);
  /** A mouse ends each swipe with a click. */
  const swiping = useRef(false);

  function swiped(): void {
    // The row stays if the traveller thinks again, or the removal fails.
    swipeable.current?.close();
    onRemove();
  }

  return (
    <Swipeable
      ref={swipeable}
      rightThreshold={SWIPE_DISTANCE}
      renderRightActions={renderUnderside}
      onSwipeableOpenStartDrag={() => (swiping.current = true)}
      onSwipeableClose={() => (swiping.current = false)}
      onSwipeableWillOpen={swiped}
    >
      <PlaceRow
        {...row}
        onPress={() => !swiping.current && onPress()}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={onRemove}
      />
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  underside: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    backgroundColor: COLOR.badText,
    borderRadius: RADIUS.card,
  },
});
