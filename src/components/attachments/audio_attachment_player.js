import {View} from 'react-native';
import XMarkIcon from 'react-native-heroicons/outline/XMarkIcon';
import {getAttachmentTitle} from '../../utils/attachments';
import AudioPlayerCard from '../audio/audio_player_card';
import IconButton from '../common/icon_button';
import MenuButton from '../common/menu_button';
import {useAttachmentCommands} from './use_attachment_commands';

export default function AudioAttachmentPlayer({
  attachments,
  attachment,
  isVisible,
  isReadOnly,
}) {
  const {editAttachment} = useAttachmentCommands(attachments, attachment);
  const {files} = attachments;
  const menuActions = [
    {
      title: 'Rename',
      symbol: 'pencil',
      isDisabled: isReadOnly,
      onPress: editAttachment,
    },
    {
      title: 'Share',
      symbol: 'square.and.arrow.up',
      onPress: () => files.shareFile(attachment),
    },
  ];

  return (
    <AudioPlayerCard
      filePath={attachment.filePath}
      title={getAttachmentTitle(attachment)}
      durationMs={null}
      isVisible={isVisible}
      accessory={
        <View>
          <IconButton
            icon={XMarkIcon}
            color="textSecondary"
            label="Close player"
            onPress={() => files.closeAudio(attachment)}
          />
          <MenuButton
            label="Audio options"
            color="textSecondary"
            actions={menuActions}
          />
        </View>
      }
    />
  );
}
