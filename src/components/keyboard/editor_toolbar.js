import {observer} from 'mobx-react';
import {ScrollView, View} from 'react-native';
import ArrowUturnLeftIcon from 'react-native-heroicons/outline/ArrowUturnLeftIcon';
import ArrowUturnRightIcon from 'react-native-heroicons/outline/ArrowUturnRightIcon';
import ListBulletIcon from 'react-native-heroicons/outline/ListBulletIcon';
import {MAX_BAR_FONT_SCALE, RADIUS, SPACING} from '../../theme/metrics';
import {createStylesHook} from '../../theme/use_theme';
import Button from '../common/button';
import IconButton from '../common/icon_button';
import {useIsCompactHeight} from '../common/use_is_compact_height';
import {
  BoldIcon,
  HeadingIcon,
  HighlightIcon,
  IndentIcon,
  ItalicIcon,
  NumberedListIcon,
  OutdentIcon,
  StrikeIcon,
} from './format_icons';

const FORMAT_BUTTONS = [
  {commandName: 'undo', label: 'Undo', icon: ArrowUturnLeftIcon},
  {commandName: 'redo', label: 'Redo', icon: ArrowUturnRightIcon},
  {commandName: 'bold', label: 'Bold', icon: BoldIcon},
  {commandName: 'italic', label: 'Italic', icon: ItalicIcon},
  {commandName: 'strike', label: 'Strikethrough', icon: StrikeIcon},
  {commandName: 'highlight', label: 'Highlight', icon: HighlightIcon},
  {commandName: 'heading', label: 'Heading', icon: HeadingIcon},
  {commandName: 'bulletList', label: 'Bulleted list', icon: ListBulletIcon},
];

const LIST_BUTTONS = [
  {commandName: 'outdent', label: 'Outdent', icon: OutdentIcon},
  {commandName: 'indent', label: 'Indent', icon: IndentIcon},
  {commandName: 'orderedList', label: 'Numbered list', icon: NumberedListIcon},
];

/** The formatting buttons, with more while the caret is in a list. */
function EditorToolbar({editor}) {
  const styles = useStyles();
  const isSingleRow = useIsCompactHeight();
  const {activeCommands, disabledCommands} = editor.toolbarState;
  const isInList =
    activeCommands.includes('bulletList') ||
    activeCommands.includes('orderedList');

  function getCommandProps({commandName, label, icon}) {
    const isActive = activeCommands.includes(commandName);
    return {
      isActive,
      icon,
      label: isActive ? `${label}, on` : label,
      isDisabled: disabledCommands.includes(commandName),
      onPress: () => editor.runCommand(commandName),
    };
  }

  function renderFormatButton(button) {
    const {isActive, ...commandProps} = getCommandProps(button);
    return (
      <IconButton
        key={button.commandName}
        {...commandProps}
        color={isActive ? 'accentText' : 'text'}
        style={isActive && styles.activeButton}
      />
    );
  }

  function renderListButton(button) {
    const {isActive, ...commandProps} = getCommandProps(button);
    return (
      <Button
        key={button.commandName}
        {...commandProps}
        title={button.label}
        variant={isActive ? 'text' : 'secondaryText'}
        textVariant="captionStrong"
        maxFontScale={MAX_BAR_FONT_SCALE}
        style={[styles.listButton, isActive && styles.activeButton]}
      />
    );
  }

  return (
    <View role="toolbar" aria-label="Formatting" style={styles.toolbar}>
      {isInList && !isSingleRow && (
        <View style={styles.listRow}>{LIST_BUTTONS.map(renderListButton)}</View>
      )}
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.formatRow}>
        {FORMAT_BUTTONS.map(renderFormatButton)}
        {isInList && isSingleRow && LIST_BUTTONS.map(renderFormatButton)}
      </ScrollView>
    </View>
  );
}

export default observer(EditorToolbar);

const useStyles = createStylesHook(({colors}) => ({
  toolbar: {
    marginTop: SPACING.sm,
    marginHorizontal: SPACING.sm,
    marginBottom: SPACING.xs,
    borderRadius: RADIUS.button,
    backgroundColor: colors.surfaceRaised,
  },
  listRow: {
    flexDirection: 'row',
    padding: 3,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  listButton: {flexGrow: 1, flexShrink: 1},
  formatRow: {flexGrow: 1, justifyContent: 'space-between', padding: 3},
  activeButton: {
    borderRadius: RADIUS.card,
    backgroundColor: colors.accentSurface,
  },
}));
