import {useEffect, useState} from 'react';
import {useStore} from '../app_context';

/** Returns the page's summary, or undefined until it is read. Call it from an observer component. */
export function usePageSummary(pageList, pageId) {
  const {openPages, recorder} = useStore();
  // A recording or an import can finish, and so update its page, while the row is mounted.
  const [openPage] = useState(() =>
    recorder.clip?.pageId === pageId
      ? openPages.getPage(pageId)
      : openPages.findPage(pageId),
  );
  const updatedAt = openPage?.updatedAt;

  useEffect(() => {
    pageList.requestSummary(pageId);
  }, [pageId, pageList, updatedAt]);

  return pageList.getSummary(pageId);
}
