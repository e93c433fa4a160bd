import { Platform } from 'react-native';

const IOS_PENDING_LIMIT = 64;

/** The device's side of expo-notifications. Statuses are 'granted', 'denied' and 'undetermined'. */
export const fakeNotificationCenter = {
  reset({ status = 'undetermined', statusAfterPrompt = 'granted' } = {}) {
    Object.assign(this, {
      status,
      statusAfterPrompt,
      requestsById: new Map(),
      deliveredIds: new Set(),
      channelsById: new Map(),
      listeners: new Set(),
      lastResponse: null,
    });
  },
  emitTap(childId) {
    const response = { notification: { request: { content: { data: { childId } } } } };
    this.lastResponse = response;
    this.listeners.forEach((listener) => listener(response));
  },
};

const center = fakeNotificationCenter;

async function getPermissionsAsync() {
  // Android 13 and later report 'denied' before the first prompt.
  const isReportedDenied = Platform.OS === 'android' && center.status === 'undetermined';
  return {
    status: isReportedDenied ? 'denied' : center.status,
    canAskAgain: center.status !== 'denied',
  };
}

export const expoNotificationsModule = {
  AndroidImportance: { NONE: 2, HIGH: 6 },
  SchedulableTriggerInputTypes: { DAILY: 'daily', WEEKLY: 'weekly' },
  setNotificationHandler() {},
  setNotificationChannelAsync: async (id, channel) => center.channelsById.set(id, channel),
  getNotificationChannelAsync: async (id) => center.channelsById.get(id) ?? null,
  getPermissionsAsync,
  requestPermissionsAsync() {
    const canPrompt = Platform.OS === 'ios' || center.channelsById.size > 0;
    if (canPrompt && center.status === 'undetermined') {
      center.status = center.statusAfterPrompt;
    }
    return getPermissionsAsync();
  },
  async scheduleNotificationAsync(request) {
    center.requestsById.delete(request.identifier);
    if (Platform.OS === 'android' || center.requestsById.size < IOS_PENDING_LIMIT) {
      center.requestsById.set(request.identifier, request);
    }
    return request.identifier;
  },
  cancelScheduledNotificationAsync: async (id) => center.requestsById.delete(id),
  dismissNotificationAsync: async (id) => center.deliveredIds.delete(id),
  getAllScheduledNotificationsAsync: async () => [...center.requestsById.values()],
  getLastNotificationResponse: () => center.lastResponse,
  clearLastNotificationResponse() {
    center.lastResponse = null;
  },
  addNotificationResponseReceivedListener(listener) {
    center.listeners.add(listener);
    return { remove: () => center.listeners.delete(listener) };
  },
};
