import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import CheckCircleIcon from 'react-native-heroicons/outline/CheckCircleIcon';
import PlusIcon from 'react-native-heroicons/outline/PlusIcon';
import Button from '../../common/button';
import EmptyState from '../../common/empty_state';
import {useIsCompactHeight} from '../../common/use_is_compact_height';
import {useIsKeyboardVisible} from '../../keyboard/use_is_keyboard_visible';
import ChecklistProgress from './checklist_progress';
import ItemList from './item_list';

function ChecklistBody({page, isCurrent, isReadOnly}) {
  const {checklist} = page;
  const isKeyboardVisible = useIsKeyboardVisible();
  const isCompactHeight = useIsCompactHeight();

  if (checklist.items.length === 0) {
    return (
      <EmptyState
        icon={CheckCircleIcon}
        title="No items yet"
        message={
          isReadOnly
            ? 'This checklist is empty.'
            : 'Add your first item, or paste a list into it to get an item for each line.'
        }>
        {!isReadOnly && (
          <Button
            icon={PlusIcon}
            label="Add item"
            onPress={() => checklist.editor.appendItem()}
          />
        )}
      </EmptyState>
    );
  }
  return (
    <View role="group" aria-label="Checklist" style={styles.body}>
      {!(isKeyboardVisible && isCompactHeight) && (
        <ChecklistProgress checklist={checklist} isReadOnly={isReadOnly} />
      )}
      <ItemList page={page} isCurrent={isCurrent} isReadOnly={isReadOnly} />
    </View>
  );
}

export default observer(ChecklistBody);

const styles = StyleSheet.create({body: {flex: 1}});
