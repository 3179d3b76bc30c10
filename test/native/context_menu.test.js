import {MenuView} from '@react-native-menu/menu';
import {render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import ContextMenu from '../../src/native/context_menu';

jest.mock('@react-native-menu/menu', () => ({
  MenuView: jest.fn(({children}) => children),
}));

const DELETE_ACTION = {title: 'Delete', symbol: 'trash', isDestructive: true};

/** Returns the props that MenuView receives. */
function renderMenu(platform, actions) {
  jest.replaceProperty(Platform, 'OS', platform);
  render(
    <ContextMenu
      label="Book options"
      actions={actions}
      textColor="black"
      destructiveColor="darkred"
    />,
  );
  return MenuView.mock.lastCall[0];
}

test('pressing an item calls only its action', () => {
  const actions = [
    {title: 'Rename', onPress: jest.fn()},
    {title: 'Move up', onPress: jest.fn()},
  ];
  const menu = renderMenu('ios', actions);

  menu.onPressAction({nativeEvent: {event: menu.actions[1].id}});

  expect(actions[0].onPress).not.toHaveBeenCalled();
  expect(actions[1].onPress).toHaveBeenCalledTimes(1);
});

test('on ios, a symbol has the text color', () => {
  const {actions} = renderMenu('ios', [{title: 'Rename', symbol: 'pencil'}]);

  expect(actions[0]).toMatchObject({image: 'pencil', imageColor: 'black'});
});

test('on ios, a destructive item has the system attribute', () => {
  const {actions} = renderMenu('ios', [DELETE_ACTION]);

  expect(actions[0].attributes.destructive).toBe(true);
});

test('on android, a destructive item has a title color and no symbol', () => {
  const {actions} = renderMenu('android', [DELETE_ACTION]);

  expect(actions).toEqual([
    {
      id: '0',
      title: 'Delete',
      titleColor: 'darkred',
      attributes: {disabled: false},
    },
  ]);
});

test.each(['ios', 'android'])(
  'on %s, isDisabled disables the item',
  platform => {
    const {actions} = renderMenu(platform, [
      {title: 'Move up', isDisabled: true},
    ]);

    expect(actions[0].attributes.disabled).toBe(true);
  },
);

test.each([
  [true, 'on'],
  [false, 'off'],
  [undefined, undefined],
])('isChecked %s gives the state %s', (isChecked, expectedState) => {
  const {actions} = renderMenu('android', [{title: 'Starred', isChecked}]);

  expect(actions[0].state).toBe(expectedState);
});

test('on ios, the MenuView is a labelled button', () => {
  expect(renderMenu('ios', [DELETE_ACTION])).toMatchObject({
    accessibilityRole: 'button',
    accessibilityLabel: 'Book options',
  });
});

test('on android, the child is a labelled button', () => {
  renderMenu('android', [DELETE_ACTION]);

  expect(screen.getByRole('button', {name: 'Book options'})).toBeOnTheScreen();
});
