import {useNavigation} from '@react-navigation/native';
import {parseISO} from 'date-fns/parseISO';
import {observer} from 'mobx-react';
import {View} from 'react-native';
import ArrowPathIcon from 'react-native-heroicons/outline/ArrowPathIcon';
import PencilIcon from 'react-native-heroicons/outline/PencilIcon';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';
import CheckCircleIcon from 'react-native-heroicons/solid/CheckCircleIcon';
import {RADIUS, SCREEN_MARGIN, SPACING} from '../../theme/metrics';
import {createStylesHook, useTheme} from '../../theme/use_theme';
import {formatRelativeDateTime} from '../../utils/date_formatting';
import {isReminderActive} from '../../utils/notification_plan';
import {formatRule} from '../../utils/reminder_formatting';
import {useStore} from '../app_context';
import {getAccessibilityActionProps} from '../common/accessibility_actions';
import AppText from '../common/app_text';
import BookSwatch from '../common/book_swatch';
import SwipeableRow from '../common/swipeable_row';
import Touchable from '../common/touchable';
import ReminderSwitch from './reminder_switch';

function getStatus(
  {enabled, nextOccurrence, startAt},
  areNotificationsOff,
  now,
) {
  if (!enabled) {
    return {text: 'Off', color: 'textSecondary'};
  }
  if (nextOccurrence === null) {
    const fireTime = formatRelativeDateTime(parseISO(startAt), now);
    return {text: `Done · ${fireTime}`, color: 'success', isDone: true};
  }
  const nextTime = formatRelativeDateTime(new Date(nextOccurrence), now);
  return {
    text: areNotificationsOff ? `${nextTime} · Notifications off` : nextTime,
    color: 'accentText',
  };
}

function Detail({icon, text}) {
  const styles = useStyles();
  return (
    <View style={styles.detail}>
      <View>{icon}</View>
      <AppText
        variant="caption"
        color="textSecondary"
        numberOfLines={2}
        style={styles.detailText}>
        {text}
      </AppText>
    </View>
  );
}

function ReminderRow({reminder, nowMs}) {
  const navigation = useNavigation();
  const {library, reminders} = useStore();
  const {colors} = useTheme();
  const styles = useStyles();
  const book = library.getBook(reminder.bookId);
  const status = getStatus(
    reminder,
    reminders.areNotificationsOff,
    new Date(nowMs),
  );
  const ruleText = formatRule(reminder);
  const rowLabel = [reminder.label, status.text, ruleText, book?.name]
    .filter(Boolean)
    .join(', ');

  function openEditor() {
    navigation.navigate('ReminderEditor', {reminderId: reminder.id});
  }

  const actions = [
    {label: 'Edit', icon: PencilIcon, onPress: openEditor},
    {
      label: 'Delete',
      icon: TrashIcon,
      isDestructive: true,
      onPress: () => reminders.deleteReminder(reminder.id),
    },
  ];

  return (
    <View style={styles.row}>
      <SwipeableRow actions={actions}>
        <View style={styles.card}>
          <Touchable
            label={rowLabel}
            onPress={openEditor}
            style={styles.content}
            {...getAccessibilityActionProps(actions)}>
            <AppText
              variant="row"
              color={isReminderActive(reminder) ? 'text' : 'textSecondary'}>
              {reminder.label}
            </AppText>
            <AppText variant="detailStrong" color={status.color}>
              {status.text}
            </AppText>
            <View style={styles.details}>
              <Detail
                icon={
                  <ArrowPathIcon
                    size={14}
                    color={colors.textSecondary}
                    strokeWidth={1.8}
                  />
                }
                text={ruleText}
              />
              {book && (
                <Detail
                  icon={<BookSwatch color={book.color} />}
                  text={book.name}
                />
              )}
            </View>
          </Touchable>
          {status.isDone ? (
            <View aria-hidden style={styles.accessory}>
              <CheckCircleIcon size={30} color={colors.success} />
            </View>
          ) : (
            <ReminderSwitch
              label={reminder.label}
              isOn={reminder.enabled}
              onChange={isOn => reminders.setReminderEnabled(reminder.id, isOn)}
              style={styles.accessory}
            />
          )}
        </View>
      </SwipeableRow>
    </View>
  );
}

export default observer(ReminderRow);

const useStyles = createStylesHook(({colors}) => ({
  row: {paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.sm},
  card: {
    flexDirection: 'row',
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  content: {flex: 1, gap: 1, paddingLeft: 14, paddingVertical: SPACING.md},
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.md,
    marginTop: 2,
  },
  detail: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    maxWidth: '100%',
  },
  detailText: {flexShrink: 1},
  accessory: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 78,
    paddingHorizontal: SPACING.md,
  },
}));
