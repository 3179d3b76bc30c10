import {FlashList} from '@shopify/flash-list';
import {observer} from 'mobx-react';
import {useEffect} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SPACING} from '../../theme/metrics';
import {useStore} from '../app_context';
import DeliveryBanner from './delivery_banner';
import ReminderRow from './reminder_row';
import {useCurrentTime} from './use_current_time';

// With anchoring, a new first row would be inserted above the visible area.
const NO_SCROLL_ANCHORING = {disabled: true};

function ReminderList() {
  const {reminders} = useStore();
  const insets = useSafeAreaInsets();
  const nowMs = useCurrentTime();

  // An occurrence passes without a delivery event when its reminder or notifications are off.
  useEffect(() => {
    const nextOccurrence = reminders.rows[0]?.nextOccurrence ?? Infinity;
    if (nextOccurrence <= nowMs) {
      reminders.rescheduleReminders();
    }
  }, [nowMs, reminders]);

  // The key stops a recycled row from keeping its swipe offset and animating its switch.
  function renderRow({item}) {
    return <ReminderRow key={item.id} reminder={item} nowMs={nowMs} />;
  }

  return (
    <FlashList
      data={reminders.rows}
      keyExtractor={reminder => reminder.id}
      renderItem={renderRow}
      ListHeaderComponent={<DeliveryBanner />}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      contentContainerStyle={{paddingBottom: insets.bottom + SPACING.lg}}
    />
  );
}

export default observer(ReminderList);
