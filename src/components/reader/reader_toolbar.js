import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import DocumentPlusIcon from 'react-native-heroicons/outline/DocumentPlusIcon';
import QueueListIcon from 'react-native-heroicons/outline/QueueListIcon';
import StarIcon from 'react-native-heroicons/outline/StarIcon';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';
import StarSolidIcon from 'react-native-heroicons/solid/StarIcon';
import {MAX_BAR_FONT_SCALE} from '../../theme/metrics';
import {useTheme} from '../../theme/use_theme';
import {useStore} from '../app_context';
import AppText from '../common/app_text';
import Touchable from '../common/touchable';
import {usePageCommands} from './use_page_commands';

function ToolbarButton({
  icon: Icon,
  iconColor = 'text',
  title,
  label = title,
  ...touchableProps
}) {
  const {colors} = useTheme();
  return (
    <Touchable {...touchableProps} label={label} style={styles.button}>
      <Icon size={24} color={colors[iconColor]} strokeWidth={1.6} />
      <AppText
        variant="captionStrong"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.title}>
        {title}
      </AppText>
    </Touchable>
  );
}

function ReaderToolbar({book}) {
  const navigation = useNavigation();
  const {revisionQueue} = useStore();
  const {requestNewPage, requestPageDeletion} = usePageCommands(book);
  const queueButtonProps = book.row.inRevisionQueue
    ? {
        icon: StarSolidIcon,
        iconColor: 'accent',
        title: 'In queue',
        label: 'In queue, remove from Revision Queue',
      }
    : {icon: StarIcon, title: 'Revise', label: 'Revise, add to Revision Queue'};

  return (
    <View role="toolbar" aria-label="Book" style={styles.toolbar}>
      <ToolbarButton
        icon={TrashIcon}
        title="Delete"
        label="Delete page"
        isDisabled={book.isEmpty}
        onPress={() => requestPageDeletion(book.currentPage)}
      />
      <ToolbarButton
        {...queueButtonProps}
        onPress={() => revisionQueue.toggleBook(book.id)}
      />
      <ToolbarButton
        icon={QueueListIcon}
        title="Pages"
        isDisabled={book.isEmpty}
        onPress={() => navigation.navigate('PageList')}
      />
      <ToolbarButton
        icon={DocumentPlusIcon}
        title="Add page"
        onPress={requestNewPage}
      />
    </View>
  );
}

export default observer(ReaderToolbar);

const styles = StyleSheet.create({
  toolbar: {flexDirection: 'row'},
  button: {
    flex: 1,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
  },
  title: {fontSize: 12},
});
