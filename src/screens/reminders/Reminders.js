import {observer} from 'mobx-react';
import BellIcon from 'react-native-heroicons/outline/BellIcon';
import PlusIcon from 'react-native-heroicons/outline/PlusIcon';
import {useStore} from '../../components/app_context';
import Button from '../../components/common/button';
import EmptyState from '../../components/common/empty_state';
import IconButton from '../../components/common/icon_button';
import Screen from '../../components/common/screen';
import ScreenHeader from '../../components/header/screen_header';
import DeliveryBanner from '../../components/reminders/delivery_banner';
import ReminderList from '../../components/reminders/reminder_list';

function RemindersScreen({navigation}) {
  const {reminders} = useStore();

  function openEditor() {
    navigation.navigate('ReminderEditor', {});
  }

  function renderContent() {
    if (!reminders.isLoaded) {
      return reminders.hasSchedulingFailed && <DeliveryBanner />;
    }
    if (reminders.rows.length > 0) {
      return <ReminderList />;
    }
    return (
      <EmptyState
        icon={BellIcon}
        title="No reminders yet"
        message="Get a nudge to revise, once or on repeat. Link a book, and the reminder opens it.">
        <Button icon={PlusIcon} label="Add a reminder" onPress={openEditor} />
      </EmptyState>
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title="Reminders"
        right={
          <IconButton
            icon={PlusIcon}
            label="New reminder"
            onPress={openEditor}
          />
        }
      />
      {renderContent()}
    </Screen>
  );
}

export default observer(RemindersScreen);
