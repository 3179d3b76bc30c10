import ExclamationTriangleIcon from 'react-native-heroicons/outline/ExclamationTriangleIcon';
import {ATTACHMENT_MESSAGES} from '../../utils/error_messages/attachments';
import Button from '../common/button';
import EmptyState from '../common/empty_state';

export default function UnreadableFile({attachments, attachment}) {
  return (
    <EmptyState
      icon={ExclamationTriangleIcon}
      {...ATTACHMENT_MESSAGES.ATTACHMENT_UNREADABLE()}>
      <Button
        label="Send to another app"
        onPress={() => attachments.files.shareFile(attachment)}
      />
    </EmptyState>
  );
}
