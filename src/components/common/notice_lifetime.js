import {observer} from 'mobx-react';
import {useEffect} from 'react';
import {useStore} from '../app_context';
import {useAnnouncement} from './use_announcement';

const DISPLAY_DURATION_MS = 7000;

/** Announces and expires each notice once, however many routes show it in their Snackbar. */
function NoticeLifetime() {
  const {notices} = useStore();
  const notice = notices.current;

  useAnnouncement(
    notice && [notice.title, notice.message].filter(Boolean).join('. '),
  );

  useEffect(() => {
    if (notice === null) {
      return undefined;
    }
    const timer = setTimeout(notices.dismissNotice, DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notice, notices]);

  return null;
}

export default observer(NoticeLifetime);
