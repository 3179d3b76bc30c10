import {StyleSheet, View} from 'react-native';
import PencilIcon from 'react-native-heroicons/outline/PencilIcon';
import XMarkIcon from 'react-native-heroicons/outline/XMarkIcon';
import {SPACING} from '../../theme/metrics';
import {getAttachmentDetail, getAttachmentTitle} from '../../utils/attachments';
import {getAccessibilityActionProps} from '../common/accessibility_actions';
import IconButton from '../common/icon_button';
import {DRAG_LONG_PRESS_MS} from '../common/sortable_list';
import Touchable from '../common/touchable';
import AttachmentIcon from './attachment_icon';
import {ChipContent, ChipFrame} from './chip_parts';
import {useAttachmentCommands} from './use_attachment_commands';

function ChipButton(buttonProps) {
  return (
    <IconButton
      {...buttonProps}
      iconSize={16}
      color="textSecondary"
      style={styles.button}
    />
  );
}

export default function AttachmentChip({
  attachments,
  attachment,
  isReadOnly,
  startDrag,
  moveActions,
}) {
  const commands = useAttachmentCommands(attachments, attachment, isReadOnly);
  const title = getAttachmentTitle(attachment);
  const detail = getAttachmentDetail(attachment);
  const icon = (
    <AttachmentIcon attachments={attachments} attachment={attachment} />
  );
  const dragProps = !isReadOnly && {
    ...getAccessibilityActionProps(moveActions),
    delayLongPress: DRAG_LONG_PRESS_MS,
    onLongPress: startDrag,
  };

  return (
    <ChipFrame style={isReadOnly && styles.readOnlyFrame}>
      {attachment.isMissing ? (
        <View accessible role="group" aria-label={`File missing, ${title}`}>
          <ChipContent icon={icon} title="File missing" detail={title} />
        </View>
      ) : (
        <Touchable
          {...dragProps}
          label={`${title}, ${detail}`}
          onPress={commands.openAttachment}>
          <ChipContent icon={icon} title={title} detail={detail} />
        </Touchable>
      )}
      {!isReadOnly && attachment.kind === 'link' && (
        <ChipButton
          icon={PencilIcon}
          label={`Edit ${title}`}
          onPress={commands.editAttachment}
        />
      )}
      {!isReadOnly && (
        <ChipButton
          icon={XMarkIcon}
          label={`Delete ${title}`}
          onPress={commands.requestDeletion}
        />
      )}
    </ChipFrame>
  );
}

const styles = StyleSheet.create({
  // The touch target is much wider than the icon, so it overlaps its neighbors.
  button: {marginHorizontal: -SPACING.xs},
  readOnlyFrame: {paddingRight: SPACING.md},
});
