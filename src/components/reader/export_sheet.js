import {observer} from 'mobx-react';
import {useEffect, useRef} from 'react';
import {StyleSheet} from 'react-native';
import {SPACING} from '../../theme/metrics';
import {useStore} from '../app_context';
import AppText from '../common/app_text';
import Button from '../common/button';
import ProgressBar from '../common/progress_bar';
import Sheet from '../sheets/sheet';

/** Exports `book` while it is open. Its result is the zip's path. */
function ExportSheet({book, onClose}) {
  const {exporter} = useStore();
  const sheetRef = useRef(null);
  const title = `Exporting “${book.name}”`;

  useEffect(() => {
    const controller = new AbortController();
    exporter
      .exportBook(book, controller.signal)
      .then(archivePath => sheetRef.current?.close(archivePath));
    return () => controller.abort();
  }, [book, exporter]);

  return (
    <Sheet
      ref={sheetRef}
      label={title}

      onClose={onClose}>
      <AppText color="textSecondary">
        One Markdown file for each page, with its recordings and attachments.
      </AppText>
      <ProgressBar
        label="Export progress"
        progress={exporter.progress}
        style={styles.progress}
      />
      <Button
        variant="secondary"
        label="Cancel"
        onPress={() => sheetRef.current.close()}
      />
    </Sheet>
  );
}

export default observer(ExportSheet);

const styles = StyleSheet.create({progress: {marginVertical: SPACING.md}});
