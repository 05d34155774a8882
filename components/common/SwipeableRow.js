import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import useRowSwipe, { SWIPE_BUTTON_WIDTH } from '../../hooks/lists/useRowSwipe';
import useTheme from '../../hooks/useTheme';
import Icon from './Icon';
import PressableScale from './PressableScale';

/**
 * A row of a `RowList` that swipes left to reveal a destructive button. The button and a full swipe
 * call `onRemove`. `children(isSwiped)` renders the opaque content, which ignores presses while it
 * is swiped and offers `onRemove` as an accessibility action.
 */
export default function SwipeableRow({ rowId, label, iconName, onRemove, children }) {
  const theme = useTheme();
  const { gesture, contentStyle, isSwiped, resetRow } = useRowSwipe(rowId, onRemove);
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false}>
        {isSwiped && (
          <View style={[styles.underlay, { backgroundColor: theme.danger }]}>
            <PressableScale label={label} onPress={onRemove} style={styles.button}>
              <Icon name={iconName} color="onAccent" />
            </PressableScale>
          </View>
        )}
        <Animated.View style={contentStyle}>
          {children(isSwiped)}
          {isSwiped && (
            <Pressable accessible={false} onPress={resetRow} style={StyleSheet.absoluteFill} />
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  underlay: { ...StyleSheet.absoluteFill, alignItems: 'flex-end' },
  button: { flex: 1, width: SWIPE_BUTTON_WIDTH, alignItems: 'center', justifyContent: 'center' }
});
