import {observer} from 'mobx-react';
import PauseIcon from 'react-native-heroicons/solid/PauseIcon';
import PlayIcon from 'react-native-heroicons/solid/PlayIcon';
import {useStore} from '../app_context';
import IconButton from '../common/icon_button';

/** Pauses and resumes the current file while typing hides its player. */
function PlaybackToggle() {
  const {player} = useStore();
  const {currentFilePath, isPlaying} = player;
  if (currentFilePath === null) {
    return null;
  }
  return (
    <IconButton
      icon={isPlaying ? PauseIcon : PlayIcon}
      color="accentText"
      label={isPlaying ? 'Pause audio' : 'Play audio'}
      onPress={() =>
        isPlaying ? player.pausePlayback() : player.playFile(currentFilePath)
      }
    />
  );
}

export default observer(PlaybackToggle);
