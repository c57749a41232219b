const padDigits = (count) => String(count).padStart(2, '0');

/** @type {(secondCount: number) => string} `m:ss`, or `h:mm:ss` from an hour. */
export function formatCountdown(secondCount) {
  const [hours, minutes] = [Math.floor(secondCount / 3_600), Math.floor(secondCount / 60) % 60];
  const leadingText = hours > 0 ? `${hours}:${padDigits(minutes)}` : minutes;
  return `${leadingText}:${padDigits(secondCount % 60)}`;
}
