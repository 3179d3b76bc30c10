import {StyleSheet, View} from 'react-native';
import ExclamationTriangleIcon from 'react-native-heroicons/outline/ExclamationTriangleIcon';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';
import {useTheme} from '../../../theme/use_theme';
import {formatDuration} from '../../../utils/formatting';
import AudioCard from '../../audio/audio_card';
import AudioPlayerCard from '../../audio/audio_player_card';
import ZoomedText from '../../audio/zoomed_text';
import IconButton, {ICON_TARGET_STYLE} from '../../common/icon_button';
import ConfirmationSheet from '../../sheets/confirmation_sheet';
import {useShowSheet} from '../../sheets/sheet_host';

/** One recording. Without `onDelete(clipId)` it has no delete button. */
export default function ClipRow({clip, title, zoom, isVisible, onDelete}) {
  const {colors} = useTheme();
  const showSheet = useShowSheet();

  async function requestDeletion() {
    const isConfirmed = await showSheet(ConfirmationSheet, {
      title: `Delete ${title}?`,
      message: `This removes the recording (${formatDuration(clip.durationMs)}) from your phone.`,
      confirmLabel: 'Delete recording',
    });
    if (isConfirmed) {
      await onDelete(clip.id);
    }
  }

  const deleteButton = onDelete && (
    <IconButton
      icon={TrashIcon}
      color="textSecondary"
      label={`Delete ${title}`}
      onPress={requestDeletion}
    />
  );

  if (clip.isMissing) {
    const warningIcon = (
      <View style={styles.icon}>
        <ExclamationTriangleIcon color={colors.danger} />
      </View>
    );
    return (
      <AudioCard
        label={title}
        zoom={zoom}
        leading={warningIcon}
        accessory={deleteButton}>
        <ZoomedText variant="detailStrong" zoom={zoom}>
          File missing
        </ZoomedText>
        <ZoomedText variant="caption" color="textSecondary" zoom={zoom}>
          {title}
        </ZoomedText>
      </AudioCard>
    );
  }
  return (
    <AudioPlayerCard
      filePath={clip.filePath}
      title={title}
      durationMs={clip.durationMs}
      accessory={deleteButton}
      zoom={zoom}
      isVisible={isVisible}
    />
  );
}

const styles = StyleSheet.create({icon: ICON_TARGET_STYLE});
