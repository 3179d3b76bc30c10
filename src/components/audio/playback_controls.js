import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {MIN_TOUCH_SIZE} from '../../theme/metrics';
import {useStore} from '../app_context';
import Touchable from '../common/touchable';
import {useCancelDoubleTap} from '../pages/zoom_area';
import ZoomedText from './zoomed_text';

const SKIP_SECONDS = 15;

/** The skip and speed buttons of the current file. */
function PlaybackControls({filePath, zoom}) {
  const {player} = useStore();
  const cancelDoubleTap = useCancelDoubleTap();

  function renderButton(label, title, onPress) {
    return (
      <Touchable
        label={label}
        onPressIn={cancelDoubleTap}
        onPress={onPress}
        style={styles.button}>
        <ZoomedText
          variant="captionStrong"
          color="textSecondary"
          zoom={zoom}
          isTabular>
          {title}
        </ZoomedText>
      </Touchable>
    );
  }

  return (
    <View style={styles.row}>
      {renderButton(`Back ${SKIP_SECONDS} seconds`, `−${SKIP_SECONDS} s`, () =>
        player.seekFileBy(filePath, -SKIP_SECONDS * 1000),
      )}
      {renderButton(`Speed ${player.speed}×`, `${player.speed}×`, () =>
        player.cycleSpeed(),
      )}
      {renderButton(
        `Forward ${SKIP_SECONDS} seconds`,
        `+${SKIP_SECONDS} s`,
        () => player.seekFileBy(filePath, SKIP_SECONDS * 1000),
      )}
    </View>
  );
}

export default observer(PlaybackControls);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginBottom: -10,
  },
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
