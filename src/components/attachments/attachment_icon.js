import {Image, StyleSheet, View} from 'react-native';
import DocumentTextIcon from 'react-native-heroicons/outline/DocumentTextIcon';
import ExclamationTriangleIcon from 'react-native-heroicons/outline/ExclamationTriangleIcon';
import LinkIcon from 'react-native-heroicons/outline/LinkIcon';
import MusicalNoteIcon from 'react-native-heroicons/outline/MusicalNoteIcon';
import PhotoIcon from 'react-native-heroicons/outline/PhotoIcon';
import {SPACING} from '../../theme/metrics';
import {useTheme} from '../../theme/use_theme';
import {CHIP_ICON_SIZE} from './chip_parts';
import {useFileUri} from './use_file_uri';

export const KIND_ICONS = {
  link: LinkIcon,
  image: PhotoIcon,
  audio: MusicalNoteIcon,
  pdf: DocumentTextIcon,
};

export function OutlineIcon({icon: Icon, color = 'accentText'}) {
  const {colors} = useTheme();
  return <Icon size={20} color={colors[color]} strokeWidth={1.7} />;
}

function Thumbnail({attachments, filePath}) {
  const {uri, isUnreadable, reportReadError} = useFileUri(
    attachments,
    filePath,
  );

  if (isUnreadable) {
    return <OutlineIcon icon={KIND_ICONS.image} />;
  }
  if (uri === undefined) {
    return <View style={styles.thumbnail} />;
  }
  return (
    <Image
      source={{uri}}
      // Android would otherwise decode the image at its full size.
      resizeMethod="resize"
      accessibilityIgnoresInvertColors
      onError={({nativeEvent}) => reportReadError(nativeEvent.error)}
      style={styles.thumbnail}
    />
  );
}

export default function AttachmentIcon({attachments, attachment}) {
  const {kind, filePath, isMissing} = attachment;
  if (isMissing) {
    return <OutlineIcon icon={ExclamationTriangleIcon} color="danger" />;
  }
  if (kind === 'image') {
    return <Thumbnail attachments={attachments} filePath={filePath} />;
  }
  return <OutlineIcon icon={KIND_ICONS[kind]} />;
}

const styles = StyleSheet.create({
  thumbnail: {
    width: CHIP_ICON_SIZE,
    height: CHIP_ICON_SIZE,
    marginRight: SPACING.sm,
    borderRadius: 8,
  },
});
