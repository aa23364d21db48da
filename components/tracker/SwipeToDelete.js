import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useLanguage } from '../../hooks/useLanguage';
import { colors } from '../../utils/theme';
import { Icon } from '../Icon';

const ACTION_WIDTH = 112;
const DELETE_DISTANCE = 88;

function renderDeleteAction() {
  return (
    <View style={styles.action}>
      <Icon name='trash-outline' size={22} color={colors.onPrimary} />
    </View>
  );
}

/** Calls `onDelete` when its opaque child is swiped towards the start edge. */
export function SwipeToDelete({ onDelete, children }) {
  const { isRtl } = useLanguage();
  return (
    <Swipeable
      renderLeftActions={isRtl ? renderDeleteAction : undefined}
      renderRightActions={isRtl ? undefined : renderDeleteAction}
      leftThreshold={DELETE_DISTANCE}
      rightThreshold={DELETE_DISTANCE}
      overshootLeft={false}
      overshootRight={false}
      onSwipeableOpen={onDelete}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: {
    alignItems: 'center',
    justifyContent: 'center',
    width: ACTION_WIDTH,
    backgroundColor: colors.error,
  },
});
