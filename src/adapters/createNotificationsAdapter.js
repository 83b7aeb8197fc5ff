import { Mutex } from 'async-mutex';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const STATUS_CATEGORY_ID = 'recording';
const ADD_STOP_ACTION_ID = 'addStop';

/** A kind is also the identifier of its one notification, and of its Android channel. */
const KINDS = {
  STATUS: {
    channel: {
      name: 'Recording and Add stop',
      // Android hides less important notifications on the lock screen.
      importance: Notifications.AndroidImportance.DEFAULT,
      sound: null,
      enableVibrate: false,
      showBadge: false,
    },
    content: {
      categoryIdentifier: STATUS_CATEGORY_ID,
      sticky: true,
      autoDismiss: false,
      sound: false,
      interruptionLevel: 'passive',
    },
  },
  WARNING: {
    channel: {
      name: 'Recording may have stopped',
      importance: Notifications.AndroidImportance.HIGH,
      enableVibrate: true,
    },
    content: { sound: true },
  },
};

async function registerKinds() {
  await Notifications.setNotificationCategoryAsync(STATUS_CATEGORY_ID, [
    {
      identifier: ADD_STOP_ACTION_ID,
      buttonTitle: 'Add stop',
      options: { opensAppToForeground: false, isAuthenticationRequired: false },
    },
  ]);
  if (Platform.OS !== 'android') return;
  const lockscreenVisibility = Notifications.AndroidNotificationVisibility.PUBLIC;
  for (const [kind, { channel }] of Object.entries(KINDS)) {
    await Notifications.setNotificationChannelAsync(kind, { ...channel, lockscreenVisibility });
  }
}

function createTrigger(channelId, delayMs) {
  if (delayMs === 0) return { channelId };
  const type = Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL;
  return { channelId, type, seconds: Math.ceil(delayMs / 1000) };
}

/** Returns the `notifications` adapter. Its calls take effect in order, and never reject. */
export function createNotificationsAdapter() {
  const mutex = new Mutex();
  const enqueueCall = (call) => mutex.runExclusive(call).catch(console.error);

  // In the foreground the screen says the same, so a notification only joins the list.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: false,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
  enqueueCall(registerKinds);

  return {
    requestPermission: () =>
      enqueueCall(() =>
        Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })
      ),

    /** Shows the notification of `kind` after `delayMs`, in place of an earlier one. */
    postNotification: (kind, { title, body }, delayMs = 0) =>
      enqueueCall(() =>
        Notifications.scheduleNotificationAsync({
          identifier: kind,
          content: { ...KINDS[kind].content, title, body },
          trigger: createTrigger(kind, delayMs),
        })
      ),

    /** Removes the notification of `kind`, whether it is scheduled or shown. */
    removeNotification: (kind) =>
      enqueueCall(async () => {
        await Notifications.cancelScheduledNotificationAsync(kind);
        await Notifications.dismissNotificationAsync(kind);
      }),

    /** Calls `listener({ isAddStop })` when the user taps a notification or its action. */
    subscribe(listener) {
      const subscription = Notifications.addNotificationResponseReceivedListener(
        ({ actionIdentifier }) => listener({ isAddStop: actionIdentifier === ADD_STOP_ACTION_ID })
      );
      return () => subscription.remove();
    },
  };
}
