import {observer} from 'mobx-react';
import {useState} from 'react';
import PdfDocument from '../../components/attachments/pdf_document';
import PdfPasswordForm from '../../components/attachments/pdf_password_form';
import UnreadableFile from '../../components/attachments/unreadable_file';
import {useFileUri} from '../../components/attachments/use_file_uri';
import ViewerFrame from '../../components/attachments/viewer_frame';
import KeyboardSpacer from '../../components/keyboard/keyboard_spacer';
import {useTheme} from '../../theme/use_theme';
import {useRouteAttachment} from './use_route_attachment';

/** Route parameters: `{pageId, attachmentId, isReadOnly}`. */
function PdfViewerScreen({route: {params}}) {
  const {attachments, attachment} = useRouteAttachment(params);
  const {colors} = useTheme();
  const {uri, isUnreadable, reportReadError} = useFileUri(
    attachments,
    attachment.filePath,
  );
  const [password, setPassword] = useState('');
  const [isLocked, setIsLocked] = useState(false);
  const isDocumentVisible = !isLocked && !isUnreadable;

  function submitPassword(text) {
    setPassword(text);
    setIsLocked(false);
  }

  return (
    <ViewerFrame
      attachments={attachments}
      attachment={attachment}
      isReadOnly={params.isReadOnly}
      backgroundColor={isDocumentVisible ? colors.surface : colors.background}>
      {isDocumentVisible && (
        <PdfDocument
          uri={uri}
          password={password}
          onPasswordRequired={() => setIsLocked(true)}
          onError={reportReadError}
        />
      )}
      {isLocked && (
        <PdfPasswordForm
          rejectedPassword={password}
          onSubmit={submitPassword}
        />
      )}
      {isUnreadable && (
        <UnreadableFile attachments={attachments} attachment={attachment} />
      )}
      <KeyboardSpacer />
    </ViewerFrame>
  );
}

export default observer(PdfViewerScreen);
