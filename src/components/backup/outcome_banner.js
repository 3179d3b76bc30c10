import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import CheckCircleIcon from 'react-native-heroicons/outline/CheckCircleIcon';
import {describeError} from '../../utils/error_messages';
import {formatBookAndPageCounts, formatCount} from '../../utils/formatting';
import {useStore} from '../app_context';
import Banner from '../common/banner';

function describeResult({counts, missingFileCount}) {
  const summary = `Your library now has ${formatBookAndPageCounts(counts.books, counts.pages)}.`;
  return missingFileCount === 0
    ? summary
    : `${summary} ${formatCount(missingFileCount, 'file wasn’t', 'files weren’t')} in the backup and will show as “File missing”.`;
}

/** The error of the last backup or restore, or the result of the last restore. */
function OutcomeBanner() {
  const navigation = useNavigation();
  const {backup, restore} = useStore();
  const error = backup.error ?? restore.error;
  if (error !== null) {
    return <Banner tone="danger" {...describeError(error)} />;
  }
  if (restore.result === null) {
    return null;
  }
  return (
    <Banner
      tone="success"
      icon={CheckCircleIcon}
      title="Backup restored"
      message={describeResult(restore.result)}
      actions={[{label: 'Open Library', onPress: () => navigation.popToTop()}]}
    />
  );
}

export default observer(OutcomeBanner);
