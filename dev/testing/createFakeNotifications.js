/**
 * Stands in for the native modules of expo-notifications. `emitEvent(moduleName, eventName, body)`
 * reaches the current runtime, and `onPrompt()` reports the permission prompt.
 */
export function createFakeNotifications(emitEvent, onPrompt) {
  const actionsByCategoryId = new Map();
  const channelsById = new Map();
  const scheduledRequests = new Map();
  const shownRequests = new Map();

  function showDueRequests() {
    for (const request of scheduledRequests.values()) {
      if (request.dueTime > Date.now()) continue;
      scheduledRequests.delete(request.identifier);
      shownRequests.set(request.identifier, request);
    }
  }

  /** Returns each shown notification's content, with its `request`, `actions` and `channel`. */
  function listShown() {
    showDueRequests();
    return [...shownRequests.values()].map((request) => ({
      ...request.content,
      request,
      actions: actionsByCategoryId.get(request.content.categoryIdentifier) ?? [],
      channel: channelsById.get(request.trigger?.channelId),
    }));
  }

  function pressAction(title) {
    const hasTitle = ({ buttonTitle }) => buttonTitle === title;
    const { request, actions } = listShown().find((shown) => shown.actions.some(hasTitle));
    if (process.env.EXPO_OS === 'ios') shownRequests.delete(request.identifier);
    emitEvent('ExpoNotificationsEmitter', 'onDidReceiveNotificationResponse', {
      actionIdentifier: actions.find(hasTitle).identifier,
      notification: { request },
    });
  }

  const nativeModules = {
    ExpoNotificationCategoriesModule: {
      setNotificationCategoryAsync: async (id, actions) => actionsByCategoryId.set(id, actions),
    },
    ExpoNotificationChannelManager: {
      setNotificationChannelAsync: async (id, channel) => channelsById.set(id, channel),
    },
    ExpoNotificationPermissionsModule: { requestPermissionsAsync: async () => onPrompt() },
    ExpoNotificationPresenter: {
      dismissNotificationAsync: async (identifier) => shownRequests.delete(identifier),
    },
    ExpoNotificationScheduler: {
      async scheduleNotificationAsync(identifier, content, trigger) {
        showDueRequests();
        const dueTime = Date.now() + 1000 * (trigger?.seconds ?? 0);
        const requests = trigger?.seconds ? scheduledRequests : shownRequests;
        requests.set(identifier, { identifier, content, trigger, dueTime });
      },
      async cancelScheduledNotificationAsync(identifier) {
        showDueRequests();
        scheduledRequests.delete(identifier);
      },
    },
    ExpoNotificationsEmitter: { __expo_module_name__: 'ExpoNotificationsEmitter' },
    NotificationsServerRegistrationModule: { getRegistrationInfoAsync: async () => null },
  };

  return { nativeModules, listShown, pressAction };
}
