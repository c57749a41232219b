import { readFileSync } from 'node:fs';
import path from 'node:path';
import { ALARM_SOUNDS, CHIME_SOUND, NOTIFICATIONS, SECOND_MS } from '@daysheaf/config';
import { SCORES } from './scores.js';
import { renderScore } from './synthesiser.js';

const ALARM_SOUND_IDS = ALARM_SOUNDS.map(({ id }) => id);
const FULL_SCALE = 2 ** 15;

function readSound(soundId) {
  const file = readFileSync(
    path.join(__dirname, `../../packages/services/assets/sounds/${soundId}.wav`),
  );
  const samples = Int16Array.from({ length: file.readUInt32LE(40) / 2 }, (_, index) =>
    file.readInt16LE(44 + index * 2),
  );
  return { file, samples, duration: samples.length / file.readUInt32LE(24) };
}

const getPeak = (samples) => samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);

describe.each([...ALARM_SOUND_IDS, CHIME_SOUND])('%s', (soundId) => {
  const { file, samples } = readSound(soundId);

  test('is a mono 16-bit PCM WAV file under 700 kB', () => {
    expect(file.toString('ascii', 0, 4) + file.toString('ascii', 8, 16)).toBe('RIFFWAVEfmt ');
    expect([20, 22, 34].map((offset) => file.readUInt16LE(offset))).toEqual([1, 1, 16]);
    expect(file.readUInt32LE(4)).toBe(file.length - 8);
    expect(file.length).toBeLessThan(700_000);
  });

  test('does not clip, and starts and ends in silence', () => {
    expect(getPeak(samples)).toBeGreaterThan(FULL_SCALE * 0.5);
    expect(getPeak(samples)).toBeLessThan(FULL_SCALE * 0.9);
    expect(getPeak([samples[0], ...samples.slice(-100)])).toBe(0);
  });

  test('equals the output of its score, apart from rounding', () => {
    const expectedSamples = renderScore(SCORES[soundId]);
    expect(samples.length).toBe(expectedSamples.length);
    const differences = Array.from(samples, (sample, index) => sample - expectedSamples[index]);
    expect(getPeak(differences)).toBeLessThanOrEqual(1);
  });
});

test.each(ALARM_SOUND_IDS)('%s is loud, and ends just before the next follow-up', (soundId) => {
  const { samples, duration } = readSound(soundId);
  const meanSquare = samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length;
  expect(10 * Math.log10(meanSquare / FULL_SCALE ** 2)).toBeGreaterThan(-15);
  expect(duration).toBeGreaterThan(25);
  expect(duration).toBeLessThan(Math.min(30, NOTIFICATIONS.followUpIntervalMs / SECOND_MS));
});
