import { DAY_MS } from './occurrences.js';
import { REFILL_TITLE } from './PhoneApp.js';

const formatFiring = (at, title, sound, actions) =>
  `${new Date(at).toISOString()} ${title} ${sound} [${actions}]`;

function describeExpected({ at, record, snoozeCount }) {
  if (record.title) return formatFiring(at, record.title, 'chime.wav', ['done', 'snooze']);
  const actions = snoozeCount < record.maxSnoozes ? ['snooze', 'stop'] : ['stop'];
  return formatFiring(at, record.label, `${record.sound}.wav`, actions);
}

function describeDelivery({ at, request: { content }, actions, channel, isSilent }, platform) {
  const sound = !isSilent && (platform === 'android' ? channel?.sound : content.sound);
  const identifiers = actions.map(({ identifier }) => identifier);
  return formatFiring(at, content.title, sound, identifiers);
}

// The request to open the app precedes the first omission by at most a day, and no reminder fires
// between the two.
function listRefillFaults(refills, { omissions, firingsByDelivery }, period) {
  if (period.outage || period.isInForeground) return [];
  const [omission] = omissions;
  const refillAt = refills[0]?.at ?? Infinity;
  if (refills.length > 1) return ['The request to open the app was repeated.'];
  if (omission?.at < refillAt) return [`Omitted without warning: ${describeExpected(omission)}`];
  if (period.zoneChange) return [];
  const omittedAt = omission?.at ?? period.toMs;
  if (omittedAt > refillAt + DAY_MS) return ['The request to open the app was not needed.'];
  return [...firingsByDelivery.values()]
    .filter(({ type, at }) => type === 'reminder' && at > refillAt && at < omittedAt)
    .map((firing) => `After the request to open the app: ${describeExpected(firing)}`);
}

/**
 * Matches the deliveries of a period with its `ExpectedFiring`s by time, title, sound and buttons.
 * @returns {{faults: string[], firingsByDelivery: Map, omissions: object[], refillCount: number}}
 */
export function compareFirings(deliveries, expectedFirings, period) {
  const unmatched = expectedFirings
    .map((firing) => ({ firing, text: describeExpected(firing) }))
    .sort((left, right) => right.firing.isRequired - left.firing.isRequired);
  const refills = deliveries.filter(({ request }) => request.content.title === REFILL_TITLE);
  const firingsByDelivery = new Map();
  const faults = [];
  for (const delivery of deliveries.filter((item) => !refills.includes(item))) {
    const text = describeDelivery(delivery, period.platform);
    const index = unmatched.findIndex((item) => item.text === text);
    if (index < 0) faults.push(`Unexpected or repeated: ${text}`);
    else firingsByDelivery.set(delivery, unmatched.splice(index, 1)[0].firing);
  }

  const omissions = [];
  for (const { firing, text } of unmatched) {
    if (firing.isRequired) faults.push(`Missed ${firing.type}: ${text}`);
    else if (firing.type !== 'followUp') omissions.push(firing);
  }
  faults.push(...listRefillFaults(refills, { omissions, firingsByDelivery }, period));
  return { faults, firingsByDelivery, omissions, refillCount: refills.length };
}
