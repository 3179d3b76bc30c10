import {View} from 'react-native';
import EllipsisHorizontalIcon from 'react-native-heroicons/outline/EllipsisHorizontalIcon';
import {ICON_SIZE} from '../../theme/metrics';
import {useTheme} from '../../theme/use_theme';
import {useServices} from '../app_context';
import {ICON_TARGET_STYLE} from './icon_button';

/**
 * An ellipsis that opens the system menu. Each action is
 * `{title, onPress, symbol?, isDestructive?, isDisabled?, isChecked?}`, where
 * `symbol` is the SF Symbol shown on iOS.
 */
export default function MenuButton({label, actions, color = 'text'}) {
  const {ContextMenu} = useServices();
  const {colors} = useTheme();
  return (
    <ContextMenu
      label={label}
      actions={actions}
      textColor={colors.text}
      destructiveColor={colors.danger}>
      <View style={ICON_TARGET_STYLE}>
        <EllipsisHorizontalIcon
          size={ICON_SIZE}
          color={colors[color]}
          strokeWidth={2}
        />
      </View>
    </ContextMenu>
  );
}
