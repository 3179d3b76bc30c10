import {useNavigation} from '@react-navigation/native';
import {getAttachmentTitle} from '../../utils/attachments';
import {useOpenLink} from '../common/use_open_link';
import ConfirmationSheet from '../sheets/confirmation_sheet';
import {useShowSheet} from '../sheets/sheet_host';

const VIEWER_ROUTE_NAMES = {image: 'ImageViewer', pdf: 'PdfViewer'};

/** Commands on `attachment`, a row of the AttachmentList `attachments`. */
export function useAttachmentCommands(attachments, attachment, isReadOnly) {
  const navigation = useNavigation();
  const openLink = useOpenLink();
  const showSheet = useShowSheet();
  const {id, kind} = attachment;
  const params = {pageId: attachments.pageId, attachmentId: id};

  async function openFile() {
    if (!(await attachments.files.verifyFile(attachment))) {
      return;
    }
    if (kind === 'audio') {
      await attachments.files.playAudio(attachment);
    } else {
      navigation.navigate(VIEWER_ROUTE_NAMES[kind], {...params, isReadOnly});
    }
  }

  async function requestFileDeletion() {
    const isConfirmed = await showSheet(ConfirmationSheet, {
      title: `Delete “${getAttachmentTitle(attachment)}”?`,
      message: attachment.isMissing
        ? 'Its file is already missing. This removes it from the page.'
        : 'This removes the file from Notebook Pages. It can’t be undone.',
      confirmLabel: 'Delete attachment',
    });
    if (isConfirmed) {
      await attachments.deleteFile(id);
    }
  }

  if (kind === 'link') {
    return {
      openAttachment: () => openLink(attachment.url),
      editAttachment: () => navigation.navigate('LinkEditor', params),
      requestDeletion: () => attachments.deleteLink(id),
    };
  }
  return {
    openAttachment: openFile,
    editAttachment: () => navigation.navigate('FileTitleEditor', params),
    requestDeletion: requestFileDeletion,
  };
}
