import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import CameraIcon from 'react-native-heroicons/outline/CameraIcon';
import PaperClipIcon from 'react-native-heroicons/outline/PaperClipIcon';
import {MAX_BAR_FONT_SCALE, SPACING} from '../../theme/metrics';
import {MAX_ATTACHMENT_BYTES} from '../../utils/attachments';
import {formatBytes} from '../../utils/formatting';
import AppText from '../common/app_text';
import Touchable from '../common/touchable';
import ChoiceSheet from '../sheets/choice_sheet';
import {useShowSheet} from '../sheets/sheet_host';
import {KIND_ICONS, OutlineIcon} from './attachment_icon';
import {CHIP_POSITION_STYLE, ChipFrame} from './chip_parts';

const TITLE = 'Add attachment';
const SIZE_LIMIT_TEXT = `Up to ${formatBytes(MAX_ATTACHMENT_BYTES)}`;

const SOURCE_OPTIONS = [
  {
    value: 'link',
    icon: KIND_ICONS.link,
    title: 'Link',
    description: 'Bookmark a web page',
  },
  {
    value: 'library',
    icon: KIND_ICONS.image,
    title: 'Photo library',
    description: 'Choose one or more pictures',
  },
  {
    value: 'camera',
    icon: CameraIcon,
    title: 'Camera',
    description: 'Take a picture',
  },
  {
    value: 'audio',
    icon: KIND_ICONS.audio,
    title: 'Audio file',
    description: SIZE_LIMIT_TEXT,
  },
  {
    value: 'pdf',
    icon: KIND_ICONS.pdf,
    title: 'PDF',
    description: SIZE_LIMIT_TEXT,
  },
];

export default function AddAttachmentButton({attachments, hasTitle}) {
  const navigation = useNavigation();
  const showSheet = useShowSheet();

  async function requestAttachment() {
    const {importer, pageId} = attachments;
    const commandsBySource = {
      link: () => navigation.navigate('LinkEditor', {pageId}),
      library: () => importer.addLibraryImages(),
      camera: () => importer.addCameraImage(),
      audio: () => importer.addDocument('audio'),
      pdf: () => importer.addDocument('pdf'),
    };
    const source = await showSheet(ChoiceSheet, {
      title: TITLE,
      options: SOURCE_OPTIONS,
    });
    await commandsBySource[source]?.();
  }

  return (
    <Touchable
      label={TITLE}
      onPress={requestAttachment}
      style={CHIP_POSITION_STYLE}>
      <ChipFrame style={styles.frame}>
        <OutlineIcon icon={PaperClipIcon} />
        {hasTitle && (
          <AppText
            variant="captionStrong"
            color="accentText"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {TITLE}
          </AppText>
        )}
      </ChipFrame>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: {gap: SPACING.sm, paddingHorizontal: SPACING.md},
});
