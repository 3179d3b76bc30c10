import {useEffect, useImperativeHandle, useRef} from 'react';
import {BackHandler, View} from 'react-native';
import ActionSheet from 'react-native-actions-sheet';
import {RADIUS, SCREEN_MARGIN, SPACING} from '../../theme/metrics';
import {createStylesHook, useTheme} from '../../theme/use_theme';
import {useStableCallback} from '../common/use_stable_callback';
import KeyboardSpacer from '../keyboard/keyboard_spacer';
import SheetScrollView from './sheet_scroll_view';
import SheetTitle from './sheet_title';

const MAX_SHEET_WIDTH = 560;
// CloseRequestType.BACK_PRESS, which react-native-actions-sheet does not export.
const BACK_PRESS_REQUEST = 1;
const BACKDROP_PROPS = {role: 'button', 'aria-label': 'Close sheet'};

/**
 * A bottom sheet that opens on mount. `ref.close(result)` animates it out and
 * then calls `onClose(result)`; a dismissal gives an undefined result.
 *
 * `canDismiss` may veto a swipe, a backdrop tap or Android's back button.
 * `header`, by default `label` as a title, stays fixed above the scrolling
 * `children`. Pass `isScrollable={false}` when they contain their own list.
 */
export default function Sheet({
  ref,
  label,
  header = <SheetTitle title={label} />,
  isScrollable = true,
  canDismiss = () => true,
  onClose,
  children,
}) {
  const {isDark} = useTheme();
  const styles = useStyles();
  const actionSheetRef = useRef(null);
  const closingRef = useRef(null);

  const dismissSheet = useStableCallback(() => {
    if (canDismiss()) {
      actionSheetRef.current.hide();
    }
  });

  // ActionSheet keeps the callbacks of its first render in its pan gesture. It
  // also passes a vetoed back press on to the navigator, so that is handled below.
  const handleCloseRequest = useStableCallback(
    requestType => requestType !== BACK_PRESS_REQUEST && canDismiss(),
  );
  const handleClose = useStableCallback(() =>
    onClose(closingRef.current?.result),
  );

  useImperativeHandle(ref, () => ({
    dismiss: dismissSheet,
    close(result) {
      // The first result stands while the sheet animates out.
      closingRef.current ??= {result};
      actionSheetRef.current.hide();
    },
  }));

  useEffect(() => {
    actionSheetRef.current.show();
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        dismissSheet();
        return true;
      },
    );
    return () => subscription.remove();
  }, [dismissSheet]);

  return (
    <ActionSheet
      ref={actionSheetRef}
      isModal={false}
      gestureEnabled
      disableElevation
      // KeyboardSpacer replaces both. ActionSheet misses a keyboard that is
      // already open, and does not move when the keyboard changes height.
      keyboardHandlerEnabled={false}
      useBottomSafeAreaPadding={false}
      defaultOverlayOpacity={isDark ? 0.6 : 0.4}
      backdropProps={BACKDROP_PROPS}
      containerStyle={styles.container}
      indicatorStyle={styles.indicator}
      onRequestClose={handleCloseRequest}
      onClose={handleClose}>
      <View
        role="dialog"
        // View ignores aria-modal on a phone.
        accessibilityViewIsModal
        aria-label={label}
        onAccessibilityEscape={dismissSheet}
        style={styles.dialog}>
        {header}
        {isScrollable ? (
          <SheetScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}>
            {children}
          </SheetScrollView>
        ) : (
          children
        )}
      </View>
      <KeyboardSpacer />
    </ActionSheet>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  container: {
    maxWidth: MAX_SHEET_WIDTH,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.background,
  },
  indicator: {
    width: 38,
    height: 5,
    marginTop: SPACING.sm,
    backgroundColor: colors.border,
  },
  dialog: {flexShrink: 1},
  content: {
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.lg,
  },
}));
