import {observer} from 'mobx-react';
import EyeIcon from 'react-native-heroicons/outline/EyeIcon';
import EyeSlashIcon from 'react-native-heroicons/outline/EyeSlashIcon';
import IconButton from '../common/icon_button';

function HighlightToggle({highlightMask}) {
  const {isEnabled} = highlightMask;
  return (
    <IconButton
      icon={isEnabled ? EyeSlashIcon : EyeIcon}
      color={isEnabled ? 'accentText' : 'text'}
      label={isEnabled ? 'Show highlights' : 'Hide highlights'}
      onPress={() => highlightMask.setEnabled(!isEnabled)}
    />
  );
}

export default observer(HighlightToggle);
