import {StyleSheet, View} from 'react-native';
import ArrowUpTrayIcon from 'react-native-heroicons/outline/ArrowUpTrayIcon';
import PencilIcon from 'react-native-heroicons/outline/PencilIcon';
import {getAttachmentDetail, getAttachmentTitle} from '../../utils/attachments';
import IconButton from '../common/icon_button';
import {useSafeAreaPadding} from '../common/use_safe_area_padding';
import ScreenHeader from '../header/screen_header';
import {useAttachmentCommands} from './use_attachment_commands';

/** A file's header above `children`. Unlike Screen, it uses the whole width of a tablet. */
export default function ViewerFrame({
  attachments,
  attachment,
  isReadOnly,
  backgroundColor,
  children,
}) {
  const {editAttachment} = useAttachmentCommands(attachments, attachment);
  const safeAreaPadding = useSafeAreaPadding();

  return (
    <View style={[styles.frame, safeAreaPadding, {backgroundColor}]}>
      <ScreenHeader
        title={getAttachmentTitle(attachment)}
        subtitle={getAttachmentDetail(attachment)}
        right={
          <>
            {!isReadOnly && (
              <IconButton
                icon={PencilIcon}
                label="Rename"
                onPress={editAttachment}
              />
            )}
            <IconButton
              icon={ArrowUpTrayIcon}
              label="Share"
              onPress={() => attachments.files.shareFile(attachment)}
            />
          </>
        }
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({frame: {flex: 1}});
