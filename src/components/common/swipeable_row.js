import {useState} from 'react';
import {View} from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import {RADIUS, SPACING} from '../../theme/metrics';
import {createStylesHook} from '../../theme/use_theme';
import IconButton from './icon_button';

const BUTTON_SIZE = 52;
const BUTTON_SPACING = 10;

/**
 * Swipes left to show round buttons. Each action is
 * `{label, icon, onPress, isDestructive?}`. Pass the same actions to
 * `getAccessibilityActionProps` on the row, for users who cannot swipe.
 */
export default function SwipeableRow({actions, isEnabled = true, children}) {
  const styles = useStyles();
  const [areActionsVisible, setAreActionsVisible] = useState(false);
  const width = actions.length * (BUTTON_SIZE + BUTTON_SPACING);

  function renderActions(progress, translation, swipeable) {
    return (
      <View style={[styles.actions, {width}]}>
        {areActionsVisible &&
          actions.map(({label, icon, onPress, isDestructive}) => (
            <IconButton
              key={label}
              label={label}
              icon={icon}
              color={isDestructive ? 'onDangerFill' : 'text'}
              style={[styles.button, isDestructive && styles.destructiveButton]}
              onPress={() => {
                swipeable.close();
                onPress();
              }}
            />
          ))}
      </View>
    );
  }

  return (
    <Swipeable
      enabled={isEnabled}
      overshootFriction={8}
      rightThreshold={SPACING.xxl}
      containerStyle={styles.container}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setAreActionsVisible(true)}
      onSwipeableClose={() => setAreActionsVisible(false)}>
      {children}
    </Swipeable>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  container: {overflow: 'visible'},
  actions: {flexDirection: 'row', alignItems: 'center'},
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    marginLeft: BUTTON_SPACING,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  destructiveButton: {backgroundColor: colors.dangerFill},
}));
