import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import ChevronDownIcon from 'react-native-heroicons/outline/ChevronDownIcon';
import ChevronRightIcon from 'react-native-heroicons/outline/ChevronRightIcon';
import PlusIcon from 'react-native-heroicons/outline/PlusIcon';
import {MIN_TOUCH_SIZE, RADIUS, SPACING} from '../../theme/metrics';
import {createStylesHook, useTheme} from '../../theme/use_theme';
import {formatCount} from '../../utils/formatting';
import {useStore} from '../app_context';
import AppText from '../common/app_text';
import Button from '../common/button';
import IconButton from '../common/icon_button';
import MenuButton from '../common/menu_button';
import Touchable from '../common/touchable';
import {useLibraryDeletion} from './use_library_deletion';

export default function CategoryRow({row}) {
  const {category, categoryIndex, bookCount, isCollapsed, isLast} = row;
  const navigation = useNavigation();
  const {library} = useStore();
  const {requestCategoryDeletion} = useLibraryDeletion();
  const {colors} = useTheme();
  const styles = useStyles();
  const ChevronIcon = isCollapsed ? ChevronRightIcon : ChevronDownIcon;

  function openBookEditor() {
    navigation.navigate('BookEditor', {categoryId: category.id});
  }

  const menuActions = [
    {
      title: 'Rename',
      symbol: 'pencil',
      onPress: () =>
        navigation.navigate('CategoryEditor', {categoryId: category.id}),
    },
    {
      title: 'Move up',
      symbol: 'arrow.up',
      isDisabled: categoryIndex === 0,
      onPress: () => library.reorderCategory(category.id, categoryIndex - 1),
    },
    {
      title: 'Move down',
      symbol: 'arrow.down',
      isDisabled: isLast,
      onPress: () => library.reorderCategory(category.id, categoryIndex + 1),
    },
    {
      title: 'Delete',
      symbol: 'trash',
      isDestructive: true,
      onPress: () => requestCategoryDeletion(category),
    },
  ];

  return (
    <View>
      <View style={styles.header}>
        <Touchable
          label={`${category.name}, ${formatCount(bookCount, 'book')}`}
          aria-expanded={!isCollapsed}
          onPress={() =>
            library.setCategoryCollapsed(category.id, !isCollapsed)
          }
          style={styles.toggle}>
          <View>
            <ChevronIcon
              size={17}
              color={colors.textSecondary}
              strokeWidth={2.2}
            />
          </View>
          <AppText variant="section" numberOfLines={2} style={styles.name}>
            {category.name}
          </AppText>
          <AppText variant="detail" color="textSecondary">
            {bookCount}
          </AppText>
        </Touchable>
        <IconButton
          icon={PlusIcon}
          color="accentText"
          label={`Add book to ${category.name}`}
          onPress={openBookEditor}
        />
        <MenuButton
          label={`Options for ${category.name}`}
          color="textSecondary"
          actions={menuActions}
        />
      </View>
      {bookCount === 0 && !isCollapsed && (
        <Button
          variant="text"
          textVariant="detailStrong"
          icon={PlusIcon}
          label="Add the first book"
          onPress={openBookEditor}
          style={styles.firstBookButton}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -6,
    marginBottom: -SPACING.sm,
  },
  toggle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: SPACING.xs,
  },
  name: {flexShrink: 1, marginLeft: 5, marginRight: 10},
  firstBookButton: {
    minHeight: 64,
    marginTop: SPACING.sm,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: `${colors.textSecondary}55`,
    borderRadius: RADIUS.card,
  },
}));
