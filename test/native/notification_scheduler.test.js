// Only the library's TurboModule is mocked, so its own validators check every call.

const FIRE_AT = Date.UTC(2100, 0, 1);
const DATA = {reminderId: 'reminder'};
const EVENT_NAME = 'app.notifee.notification-event';
const EVENT_TYPES = {dismissed: 0, press: 1, delivered: 3, triggerCreated: 7};

/** The library reads Platform.OS when it loads. */
function loadScheduler(platform, nativeMethods) {
  jest.resetModules();
  const {
    AppRegistry,
    DeviceEventEmitter,
    NativeModules,
    Platform,
  } = require('react-native');
  const nativeModule = {
    addListener() {},
    removeListeners() {},
    getConstants: () => ({ANDROID_API_LEVEL: platform === 'android' ? 36 : 0}),
    createChannel: jest.fn(async () => {}),
    createTriggerNotification: jest.fn(async () => {}),
    ...nativeMethods,
  };
  const headlessTasks = {};
  Platform.OS = platform;
  NativeModules.NotifeeApiModule = nativeModule;
  jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation((name, getTask) => {
      headlessTasks[name] = getTask;
    });
  const {
    createNotificationScheduler,
  } = require('../../src/native/notification_scheduler');
  return {
    scheduler: createNotificationScheduler(),
    nativeModule,
    emitForegroundEvent: event => DeviceEventEmitter.emit(EVENT_NAME, event),
    runHeadlessTask: event => headlessTasks[EVENT_NAME]()(event),
  };
}

async function getNativeArguments(platform, title, body) {
  const {scheduler, nativeModule} = loadScheduler(platform);
  await scheduler.schedule('id', FIRE_AT, title, DATA, body);
  const [notification, trigger] =
    nativeModule.createTriggerNotification.mock.lastCall;
  return {
    notification,
    trigger,
    channel: nativeModule.createChannel.mock.lastCall?.[0],
  };
}

function createEvent(typeName) {
  return {
    type: EVENT_TYPES[typeName],
    detail: {notification: {id: 'id', title: 'Review', data: DATA}},
  };
}

test.each([
  ['android', '&lt;b&gt;R&amp;D&lt;/b&gt;'],
  ['ios', '<b>R&D</b>'],
])(
  'schedule on %s passes the text <b>R&D</b> as %s',
  async (platform, expected) => {
    const {notification} = await getNativeArguments(
      platform,
      '<b>R&D</b>',
      '<b>R&D</b>',
    );

    expect(notification).toMatchObject({title: expected, body: expected});
  },
);

test('schedule on Android uses a channel that has a sound', async () => {
  const {notification, channel} = await getNativeArguments('android', 'Review');

  expect(channel).toMatchObject({
    id: notification.android.channelId,
    sound: 'default',
  });
});

test('schedule on Android opens the app on a press', async () => {
  const {notification} = await getNativeArguments('android', 'Review');

  expect(notification.android.pressAction).toMatchObject({
    launchActivity: 'default',
  });
});

test('schedule on Android sets an alarm of type SET_EXACT_AND_ALLOW_WHILE_IDLE', async () => {
  const {trigger} = await getNativeArguments('android', 'Review');

  expect(trigger).toMatchObject({timestamp: FIRE_AT, alarmManager: {type: 3}});
});

test('schedule on iOS shows a banner with a sound in the foreground', async () => {
  const {notification} = await getNativeArguments('ios', 'Review');

  expect(notification.ios).toMatchObject({
    sound: 'default',
    foregroundPresentationOptions: {banner: true, sound: true},
  });
});

test.each([
  [Date.UTC(2020, 0, 1), DATA, 'must be in the future'],
  [FIRE_AT, {bookId: null}, 'bookId'],
])(
  'schedule rejects fireAt %d with data %j',
  async (fireAt, data, expectedMessage) => {
    const {scheduler} = loadScheduler('ios');

    await expect(
      scheduler.schedule('id', fireAt, 'Review', data),
    ).rejects.toThrow(expectedMessage);
  },
);

test('cancel removes trigger notifications only', async () => {
  const cancelTriggerNotificationsWithIds = jest.fn();
  const {scheduler} = loadScheduler('ios', {cancelTriggerNotificationsWithIds});

  await scheduler.cancel(['a', 'b']);

  expect(cancelTriggerNotificationsWithIds).toHaveBeenCalledWith(['a', 'b']);
});

test.each([
  [-1, false, 'undetermined'],
  [0, false, 'denied'],
  [1, true, 'denied'],
  [1, false, 'granted'],
])(
  'getPermission maps authorizationStatus %d with isChannelBlocked %s to %s',
  async (authorizationStatus, isBlocked, expected) => {
    const {scheduler} = loadScheduler('android', {
      getNotificationSettings: async () => ({
        authorizationStatus,
        android: {alarm: 1},
      }),
      isChannelBlocked: async () => isBlocked,
    });

    expect(await scheduler.getPermission()).toBe(expected);
  },
);

test.each([
  ['android', {android: {alarm: 0}}, false],
  ['android', {android: {alarm: 1}}, true],
  ['ios', {ios: {}}, true],
])(
  'canScheduleExactAlarms on %s maps %j to %s',
  async (platform, settings, expected) => {
    const {scheduler} = loadScheduler(platform, {
      getNotificationSettings: async () => ({
        authorizationStatus: 1,
        ...settings,
      }),
    });

    expect(await scheduler.canScheduleExactAlarms()).toBe(expected);
  },
);

test.each([
  [null, null],
  [undefined, null],
  [createEvent('press').detail, {id: 'id', data: DATA}],
])('getInitialNotification maps %j to %j', async (result, expected) => {
  const {scheduler} = loadScheduler('ios', {
    getInitialNotification: async () => result,
  });

  expect(await scheduler.getInitialNotification()).toEqual(expected);
});

describe.each(['emitForegroundEvent', 'runHeadlessTask'])(
  'subscribe, with %s',
  emitterName => {
    test.each([
      ['delivered', [['onDelivery']]],
      ['press', [['onPress', {id: 'id', data: DATA}]]],
      ['dismissed', []],
      ['triggerCreated', []],
    ])('a %s event makes the calls %j', async (typeName, expectedCalls) => {
      const {scheduler, ...emitters} = loadScheduler('android');
      const calls = [];
      scheduler.subscribe({
        onDelivery: () => calls.push(['onDelivery']),
        onPress: notification => calls.push(['onPress', notification]),
      });

      await emitters[emitterName](createEvent(typeName));

      expect(calls).toEqual(expectedCalls);
    });
  },
);
