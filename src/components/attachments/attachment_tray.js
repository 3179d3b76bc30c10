import {observer} from 'mobx-react';
import {View} from 'react-native';
import {SPACING} from '../../theme/metrics';
import {createStylesHook} from '../../theme/use_theme';
import {useIsCompactHeight} from '../common/use_is_compact_height';
import {PAGE_CONTENT_INSETS} from '../reader/page_surface';
import SwipeExclusionZone from '../reader/swipe_exclusion_zone';
import AddAttachmentButton from './add_attachment_button';
import AttachmentChipList from './attachment_chip_list';
import AudioAttachmentPlayer from './audio_attachment_player';
import {CHIP_HEIGHT} from './chip_parts';

/** The footer of a page: its attachment chips, below the inline audio player. */
function AttachmentTray({page: {attachments}, isCurrent, isReadOnly}) {
  const isCompactHeight = useIsCompactHeight();
  const styles = useStyles();
  const {isEmpty} = attachments;
  const {openAudio} = attachments.files;
  // A landscape page has the height for the player or the chips, not for both.
  const areChipsHidden = isCompactHeight && openAudio !== undefined;

  if (isReadOnly && isEmpty) {
    return null;
  }
  return (
    <SwipeExclusionZone>
      {openAudio && (
        <View style={styles.player}>
          <AudioAttachmentPlayer
            attachments={attachments}
            attachment={openAudio}
            isVisible={isCurrent}
            isReadOnly={isReadOnly}
          />
        </View>
      )}
      {!areChipsHidden && (
        <View
          role="group"
          aria-label="Attachments"
          style={[styles.tray, isCompactHeight && styles.compactTray]}>
          {!isReadOnly && (
            <AddAttachmentButton attachments={attachments} hasTitle={isEmpty} />
          )}
          {!isEmpty && (
            <AttachmentChipList
              attachments={attachments}
              isReadOnly={isReadOnly}
            />
          )}
        </View>
      )}
    </SwipeExclusionZone>
  );
}

export default observer(AttachmentTray);

const useStyles = createStylesHook(({colors}) => ({
  player: {marginHorizontal: SPACING.xs, marginVertical: SPACING.sm},
  tray: {
    flexDirection: 'row',
    height: CHIP_HEIGHT + 2 * SPACING.md,
    // The divider runs to the spine.
    marginLeft: -PAGE_CONTENT_INSETS.marginLeft,
    paddingLeft: PAGE_CONTENT_INSETS.marginLeft,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  compactTray: {height: CHIP_HEIGHT + 2 * SPACING.xs},
}));
