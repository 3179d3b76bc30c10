import {useMemo} from 'react';
import {useStore} from '../../components/app_context';

/**
 * Resolves route parameters to `attachments`, the page's AttachmentList, and its
 * row `attachment`. The screen below has the page loaded.
 */
export function useRouteAttachment({pageId, attachmentId}) {
  const {openPages} = useStore();
  const {attachments} = useMemo(
    () => openPages.getPage(pageId),
    [openPages, pageId],
  );
  return {attachments, attachment: attachments.getRow(attachmentId)};
}
