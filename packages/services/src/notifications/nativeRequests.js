import { Platform } from 'react-native';
import { getChannelId, getSoundFileName } from './channels.js';

const TIME_SENSITIVE_KINDS = ['alarm', 'reminder', 'event', 'timer'];

function createNativeTrigger(trigger, channelId) {
  if (trigger === null) return Platform.OS === 'android' ? { channelId } : null;
  const { type, fireAt, weekday, hour, minute } = trigger;
  if (type === 'date') return { type, date: fireAt, channelId };
  if (type === 'daily') return { type, hour, minute, channelId };
  // The library numbers the days from Sunday.
  if (type === 'weekly') return { type, weekday: (weekday % 7) + 1, hour, minute, channelId };
  // The library would show it at once.
  throw new RangeError(`Unknown trigger type ${type}.`);
}

/**
 * @param {object} request A `NotificationRequest`.
 * @param {object | null} trigger The request's own trigger, or null to show it at once.
 * @returns {import('expo-notifications').NotificationRequestInput}
 */
export function createNativeRequest(request, trigger) {
  const { id, kind, title, body, sound, category } = request;
  const isTimeSensitive = TIME_SENSITIVE_KINDS.includes(kind);
  return {
    identifier: id,
    content: {
      title,
      body,
      sound: getSoundFileName(sound),
      interruptionLevel: isTimeSensitive ? 'timeSensitive' : 'active',
      // Android 7 has no channels.
      priority: isTimeSensitive ? 'max' : 'default',
      ...(category && { categoryIdentifier: category }),
      // A string comes back unchanged from both platforms, which nulls and numbers need not.
      data: { request: JSON.stringify(request) },
    },
    trigger: createNativeTrigger(trigger, getChannelId(request)),
  };
}

/**
 * @param {import('expo-notifications').NotificationRequest} nativeRequest
 * @returns {object | null} The `NotificationRequest` that it carries, or null if it has none.
 */
export function readRequest(nativeRequest) {
  try {
    const { identifier, content } = nativeRequest;
    // An Android task receives the data unparsed.
    const request = JSON.parse((content.data ?? JSON.parse(content.dataString)).request);
    return request.id === identifier && request.scheduleId && request.data ? request : null;
  } catch {
    return null;
  }
}
