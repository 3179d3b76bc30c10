import {fireEventAsync, screen} from '@testing-library/react-native';
import {describeReminders} from '../fixtures/reminder_descriptions';
import {getStringsOutsideText, renderApp} from '../fixtures/rendering';

async function pressControl(role, name) {
  await fireEventAsync.press(await screen.findByRole(role, {name}));
}

async function renderReminders(...reminders) {
  await renderApp(describeReminders(...reminders));
  await pressControl('button', 'Reminders');
}

test('the list renders no string outside Text', async () => {
  await renderReminders(
    {bookName: 'Biology'},
    {label: 'Disabled', enabled: false},
    {label: 'Finished', startAt: '2020-01-01T09:00', repeat: 'none'},
  );
  await screen.findByText('Finished');

  expect(getStringsOutsideText()).toEqual([]);
});

test.each(['Never', 'Weekly', 'Monthly', 'Every few days'])(
  'the editor renders no string outside Text for the rule %s',
  async ruleName => {
    await renderReminders({bookName: 'Biology'});
    await pressControl('button', /^Review, /);

    await pressControl('radio', ruleName);

    expect(getStringsOutsideText()).toEqual([]);
  },
);

test('the Delete accessibility action removes the reminder', async () => {
  await renderReminders({});

  await fireEventAsync(
    await screen.findByRole('button', {name: /^Review, /}),
    'accessibilityAction',
    {nativeEvent: {actionName: 'Delete'}},
  );

  expect(await screen.findByText('No reminders yet')).toBeOnTheScreen();
});
