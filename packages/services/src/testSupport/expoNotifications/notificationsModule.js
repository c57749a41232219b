// The double of expo-notifications. See `SimulatedPhone`.
import { getPhone } from './SimulatedPhone.js';
import { serialiseRequest } from './triggers.js';

export { DEFAULT_ACTION_IDENTIFIER } from './SimulatedPhone.js';

export const SchedulableTriggerInputTypes = { DATE: 'date', DAILY: 'daily', WEEKLY: 'weekly' };
export const AndroidImportance = { NONE: 2, MIN: 3, LOW: 4, DEFAULT: 5, HIGH: 6, MAX: 7 };
export const AndroidAudioUsage = { ALARM: 4, NOTIFICATION: 5, NOTIFICATION_EVENT: 10 };
export const AndroidAudioContentType = { MUSIC: 2, SONIFICATION: 4 };
export const AndroidNotificationVisibility = { PUBLIC: 1, PRIVATE: 2, SECRET: 3 };
export const AndroidNotificationPriority = { DEFAULT: 'default', HIGH: 'high', MAX: 'max' };
export const BackgroundNotificationTaskResult = { NewData: 0, NoData: 1, Failed: 2 };
export const IosAuthorizationStatus = {
  NOT_DETERMINED: 0,
  DENIED: 1,
  AUTHORIZED: 2,
  PROVISIONAL: 3,
  EPHEMERAL: 4,
};

const IOS_STATUSES = { undetermined: 0, denied: 1, granted: 2 };

export async function scheduleNotificationAsync(input) {
  const phone = getPhone();
  const { identifier = `generated-${phone.calls.length}` } = input;
  phone.calls.push({ method: 'schedule', identifier });
  const immediateRequest = phone.centre.add({ ...input, identifier });
  if (immediateRequest) await phone.deliver(immediateRequest);
  return identifier;
}

export async function cancelScheduledNotificationAsync(identifier) {
  getPhone().calls.push({ method: 'cancel', identifier });
  getPhone().centre.requests.delete(identifier);
}

export async function getAllScheduledNotificationsAsync() {
  const { platform, centre } = getPhone();
  return [...centre.requests.values()].map((request) => serialiseRequest(platform, request));
}

export async function getPresentedNotificationsAsync() {
  const phone = getPhone();
  return [...phone.presented.values()].map((delivery) => phone.serialiseDelivery(delivery));
}

export const dismissNotificationAsync = async (identifier) =>
  void getPhone().presented.delete(identifier);

export const dismissAllNotificationsAsync = async () => getPhone().presented.clear();

/** Only the name and description of an existing channel change. */
export async function setNotificationChannelAsync(id, channel) {
  const { platform, channels } = getPhone();
  if (platform === 'ios') return null;
  const { name, description } = channel;
  channels.set(id, { id, ...(channels.get(id) ?? channel), name, description });
  return channels.get(id);
}

export const getNotificationChannelAsync = async (id) => getPhone().channels.get(id) ?? null;

export const getNotificationChannelsAsync = async () => [...getPhone().channels.values()];

export async function setNotificationCategoryAsync(identifier, actions) {
  getPhone().categories.set(identifier, actions);
  return { identifier, actions };
}

/** Android 13 reports `denied` also before the first prompt. */
export async function getPermissionsAsync() {
  const { platform, permission } = getPhone();
  const granted = permission === 'granted';
  const common = { granted, canAskAgain: permission !== 'denied', expires: 'never' };
  if (platform === 'android') return { ...common, status: granted ? 'granted' : 'denied' };
  const ios = { status: IOS_STATUSES[permission], allowsAlert: granted, allowsSound: granted };
  return { ...common, status: permission, ios };
}

/** Android shows the prompt only once the app has a channel. */
export async function requestPermissionsAsync() {
  const phone = getPhone();
  const canPrompt = phone.platform === 'ios' || phone.channels.size > 0;
  if (phone.permission === 'undetermined' && canPrompt) phone.permission = phone.promptAnswer;
  return getPermissionsAsync();
}

function addListener(listeners, listener) {
  listeners.add(listener);
  return { remove: () => void listeners.delete(listener) };
}

export const addNotificationReceivedListener = (listener) =>
  addListener(getPhone().process.receivedListeners, listener);

export const addNotificationResponseReceivedListener = (listener) =>
  addListener(getPhone().process.responseListeners, listener);

export const setNotificationHandler = (handler) => void (getPhone().process.handler = handler);

export const getLastNotificationResponse = () => getPhone().process.lastResponse;

export const clearLastNotificationResponse = () => void (getPhone().process.lastResponse = null);

/** iOS needs the remote-notification background mode, which the app lacks. */
export async function registerTaskAsync(name) {
  if (getPhone().platform === 'ios') {
    const error = new Error('Background remote notifications have not been configured.');
    throw Object.assign(error, { code: 'E_BACKGROUND_REMOTE_NOTIFICATIONS_DISABLED' });
  }
  getPhone().registeredTasks.set(name, { type: 'notification' });
  return null;
}
