import { ALARM_SOUNDS, CHIME_SOUND } from '@daysheaf/config';
import {
  AndroidAudioContentType,
  AndroidAudioUsage,
  AndroidImportance,
  AndroidNotificationVisibility,
  getNotificationChannelsAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';

// Android fixes a channel's sound and importance at its creation, so a change needs a new version.
const CHANNEL_VERSION = 1;
const CHANNEL_NAMES = { reminder: 'Reminders', event: 'Events', timer: 'Timers', mail: 'Mail' };
const ALARM_VIBRATION_PATTERN = [0, 800, 400, 800, 400, 800, 400, 800];

/** @type {(soundId: string) => string} The name under which app.json bundles the sound. */
export const getSoundFileName = (soundId) => `${soundId}.wav`;

/** @type {(request: {kind: string, sound?: string}) => string} Ringing timers use alarms' channels. */
export function getChannelId({ kind, sound }) {
  if (ALARM_SOUNDS.some(({ id }) => id === sound)) return `alarm-${sound}-v${CHANNEL_VERSION}`;
  return `${kind in CHANNEL_NAMES ? kind : 'reminder'}-v${CHANNEL_VERSION}`;
}

/** Creates the Android channels. Those that exist keep the user's settings. */
export async function createChannels() {
  for (const { id, name } of ALARM_SOUNDS) {
    await setNotificationChannelAsync(getChannelId({ kind: 'alarm', sound: id }), {
      name: `Alarms: ${name}`,
      importance: AndroidImportance.MAX,
      sound: getSoundFileName(id),
      audioAttributes: {
        usage: AndroidAudioUsage.ALARM,
        contentType: AndroidAudioContentType.SONIFICATION,
      },
      enableVibrate: true,
      vibrationPattern: ALARM_VIBRATION_PATTERN,
      lockscreenVisibility: AndroidNotificationVisibility.PUBLIC,
    });
  }
  for (const [kind, name] of Object.entries(CHANNEL_NAMES)) {
    await setNotificationChannelAsync(getChannelId({ kind }), {
      name,
      importance: kind === 'mail' ? AndroidImportance.DEFAULT : AndroidImportance.HIGH,
      sound: getSoundFileName(CHIME_SOUND),
      enableVibrate: true,
    });
  }
}

/** @type {() => Promise<boolean>} Whether the user blocked reminders, or blocked or muted alarms. */
export async function hasBlockedChannel() {
  const alarmChannelIds = ALARM_SOUNDS.map(({ id }) => getChannelId({ kind: 'alarm', sound: id }));
  const reminderChannelId = getChannelId({ kind: 'reminder' });
  const { NONE, MIN, LOW } = AndroidImportance;
  return (await getNotificationChannelsAsync()).some(({ id, importance }) =>
    alarmChannelIds.includes(id)
      ? [NONE, MIN, LOW].includes(importance)
      : id === reminderChannelId && importance === NONE,
  );
}
