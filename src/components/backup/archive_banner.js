import {observer} from 'mobx-react';
import CheckCircleIcon from 'react-native-heroicons/outline/CheckCircleIcon';
import {formatRelativeDateTime} from '../../utils/date_formatting';
import {formatBytes, formatCount} from '../../utils/formatting';
import {useStore} from '../app_context';
import Banner from '../common/banner';
import ConfirmationSheet from '../sheets/confirmation_sheet';
import {useShowSheet} from '../sheets/sheet_host';

function describeArchive({createdAt, sizeBytes, isExported}, isExporting) {
  const summary = `${formatRelativeDateTime(new Date(createdAt))} · ${formatBytes(sizeBytes)}`;
  if (!isExported && !isExporting) {
    return {
      title: 'Not saved outside this phone',
      message: `${summary}\nIf you lose the phone or remove the app, this backup goes with it.`,
    };
  }
  return {
    tone: 'success',
    icon: CheckCircleIcon,
    title: isExported ? 'Backup shared' : 'Backup ready',
    message: isExported
      ? `${summary}\nOnce it has arrived, you can remove the copy on this phone.`
      : `${summary}\nChoose where to keep it, such as a cloud drive or a computer.`,
  };
}

/** The newest backup file in app storage, with what the user can do with it. */
function ArchiveBanner() {
  const {backup} = useStore();
  const showSheet = useShowSheet();
  const {archive} = backup;
  if (archive === null) {
    return null;
  }

  async function requestRemoval() {
    const isConfirmed = await showSheet(ConfirmationSheet, {
      title: 'Remove this backup file?',
      message: archive.isExported
        ? `This frees ${formatBytes(archive.sizeBytes)}. Your notes and the copy you shared stay as they are.`
        : 'It isn’t saved anywhere else. Your notes stay as they are.',
      confirmLabel: 'Remove file',
    });
    if (isConfirmed) {
      await backup.removeArchive();
    }
  }

  const actions = [
    {label: 'Share again', onPress: () => backup.shareArchive()},
    {label: 'Save to files', onPress: () => backup.saveArchiveToFiles()},
    {label: 'Remove', onPress: requestRemoval},
  ];

  return (
    <>
      <Banner
        {...describeArchive(archive, backup.isExporting)}
        actions={backup.canStartOperation ? actions : []}
      />
      {archive.missingFileCount > 0 && (
        <Banner
          title={`${formatCount(archive.missingFileCount, 'file')} couldn’t be backed up`}
          message="Anything marked “File missing” is no longer on this phone. Everything else is in the backup."
        />
      )}
    </>
  );
}

export default observer(ArchiveBanner);
