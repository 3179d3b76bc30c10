import {useIsFocused} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useEffect, useState} from 'react';
import {View} from 'react-native';
import PauseIcon from 'react-native-heroicons/solid/PauseIcon';
import PlayIcon from 'react-native-heroicons/solid/PlayIcon';
import {RADIUS, SPACING} from '../../theme/metrics';
import {createStylesHook} from '../../theme/use_theme';
import {formatDuration} from '../../utils/formatting';
import {useStore} from '../app_context';
import IconButton from '../common/icon_button';
import {useCancelDoubleTap} from '../pages/zoom_area';
import AudioCard from './audio_card';
import PlaybackControls from './playback_controls';
import SeekBar from './seek_bar';
import ZoomedText from './zoomed_text';

/** Stops `filePath` when its card is hidden or unmounted. The player keeps its position. */
function useStopWhenHidden(filePath, isVisible) {
  const {player} = useStore();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isVisible || !isFocused) {
      return undefined;
    }
    return () => {
      player.stopFile(filePath);
    };
  }, [filePath, isFocused, isVisible, player]);
}

/**
 * The player of a clip or an audio attachment. `durationMs` is null when unknown,
 * `accessory` is a trailing control, and `isVisible` is false on a neighboring page.
 */
function AudioPlayerCard({
  filePath,
  title,
  durationMs: storedDurationMs,
  accessory,
  zoom = 1,
  isVisible = true,
}) {
  const {player} = useStore();
  const styles = useStyles();
  const cancelDoubleTap = useCancelDoubleTap();
  const [draggedPositionMs, setDraggedPositionMs] = useState(null);
  useStopWhenHidden(filePath, isVisible);

  const isCurrent = player.currentFilePath === filePath;
  const isPlaying = isCurrent && player.isPlaying;
  const durationMs = storedDurationMs ?? player.getDurationMs(filePath);
  const positionMs = Math.min(
    draggedPositionMs ?? player.getPositionMs(filePath),
    durationMs ?? Infinity,
  );
  const timeText = [isCurrent || positionMs > 0 ? positionMs : null, durationMs]
    .filter(timeMs => timeMs !== null)
    .map(formatDuration)
    .join(' / ');

  function handleSeek(newPositionMs) {
    player.seekFile(filePath, newPositionMs);
    setDraggedPositionMs(null);
  }

  const playButton = (
    <IconButton
      icon={isPlaying ? PauseIcon : PlayIcon}
      color={isPlaying ? 'onAccent' : 'accentText'}
      label={`${isPlaying ? 'Pause' : 'Play'} ${title}`}
      onPressIn={cancelDoubleTap}
      onPress={() =>
        isPlaying ? player.pausePlayback() : player.playFile(filePath)
      }
      style={[styles.playButton, isPlaying && styles.pauseButton]}
    />
  );

  return (
    <AudioCard
      label={title}
      zoom={zoom}
      leading={playButton}
      accessory={accessory}>
      <View style={styles.heading}>
        <ZoomedText
          variant="detailStrong"
          zoom={zoom}
          numberOfLines={2}
          style={styles.text}>
          {title}
        </ZoomedText>
        <ZoomedText
          variant="caption"
          color="textSecondary"
          zoom={zoom}
          isTabular
          style={styles.text}>
          {timeText}
        </ZoomedText>
      </View>
      <SeekBar
        label={`Position in ${title}`}
        positionMs={positionMs}
        durationMs={durationMs}
        onDrag={setDraggedPositionMs}
        onSeek={handleSeek}
      />
      {isCurrent && <PlaybackControls filePath={filePath} zoom={zoom} />}
    </AudioCard>
  );
}

export default observer(AudioPlayerCard);

const useStyles = createStylesHook(({colors}) => ({
  playButton: {
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentSurface,
  },
  pauseButton: {backgroundColor: colors.accent},
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  text: {flexShrink: 1},
}));
