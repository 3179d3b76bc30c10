import {observer} from 'mobx-react';
import {StyleSheet} from 'react-native';
import PlusIcon from 'react-native-heroicons/outline/PlusIcon';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from '../../components/app_context';
import Button from '../../components/common/button';
import Screen from '../../components/common/screen';
import LibraryEmptyState from '../../components/library/library_empty_state';
import LibraryHeader from '../../components/library/library_header';
import LibraryList from '../../components/library/library_list';
import {
  MAX_BAR_FONT_SCALE,
  RADIUS,
  SCREEN_MARGIN,
  SHADOWS,
  SPACING,
} from '../../theme/metrics';

const FLOATING_BUTTON_CLEARANCE = 64;

function LibraryScreen({navigation}) {
  const {library} = useStore();
  const buttonBottom = Math.max(
    useSafeAreaInsets().bottom + SPACING.xs,
    SCREEN_MARGIN,
  );

  function openCategoryEditor() {
    navigation.navigate('CategoryEditor', {});
  }

  return (
    <Screen>
      <LibraryHeader />
      {library.isEmpty ? (
        <LibraryEmptyState onCreateCategory={openCategoryEditor} />
      ) : (
        <>
          <LibraryList
            bottomPadding={buttonBottom + FLOATING_BUTTON_CLEARANCE}
          />
          <Button
            icon={PlusIcon}
            label="New category"
            title="Category"
            maxFontScale={MAX_BAR_FONT_SCALE}
            onPress={openCategoryEditor}
            style={[styles.floatingButton, {bottom: buttonBottom}]}
          />
        </>
      )}
    </Screen>
  );
}

export default observer(LibraryScreen);

const styles = StyleSheet.create({
  floatingButton: {
    position: 'absolute',
    right: SCREEN_MARGIN,
    borderRadius: RADIUS.pill,
    boxShadow: SHADOWS.floating,
  },
});
