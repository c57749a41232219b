/** Enough for every partial of the scores, at a quarter of the size of 44.1 kHz. */
export const SAMPLE_RATE = 11_025;

const MAX_FREQUENCY = SAMPLE_RATE * 0.45;
const PEAK_SAMPLE = 29_000;
const WAV_HEADER_BYTES = 44;

/**
 * Times are in seconds. A partial is `[frequency ratio, gain, decay per second]`.
 * @typedef {{attack: number, release: number, partials: number[][]}} Voice
 */

/**
 * The pitch glides from `frequency` to `endFrequency`, in hertz.
 * @typedef {{voice: Voice, start: number, duration: number, frequency: number,
 *   endFrequency?: number, gain?: number}} Note
 */

const getFadeGain = (progress) => (progress >= 1 ? 1 : (1 - Math.cos(Math.PI * progress)) / 2);

function addNote(samples, note) {
  const { voice, start, duration, frequency, endFrequency = frequency, gain = 1 } = note;
  const startIndex = Math.round(start * SAMPLE_RATE);
  const sampleCount = Math.floor(duration * SAMPLE_RATE);
  if (startIndex + sampleCount > samples.length) {
    throw new RangeError(`The note at ${start} s ends after the score.`);
  }
  const partials = voice.partials.filter(
    ([ratio]) => ratio * Math.max(frequency, endFrequency) < MAX_FREQUENCY,
  );
  for (let index = 0; index < sampleCount; index++) {
    const time = index / SAMPLE_RATE;
    const cycleCount = time * (frequency + ((endFrequency - frequency) * time) / duration / 2);
    const envelope =
      gain * getFadeGain(time / voice.attack) * getFadeGain((duration - time) / voice.release);
    for (const [ratio, partialGain, decay] of partials) {
      const amplitude = envelope * partialGain * Math.exp(-decay * time);
      samples[startIndex + index] += amplitude * Math.sin(2 * Math.PI * ratio * cycleCount);
    }
  }
}

/**
 * @param {{duration: number, notes: Note[], volume?: number}} score
 * @returns {Int16Array} With a `volume` of 1, the peak is 1 dB under full scale.
 */
export function renderScore({ duration, notes, volume = 1 }) {
  const samples = new Float64Array(Math.round(duration * SAMPLE_RATE));
  for (const note of notes) addNote(samples, note);
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  return Int16Array.from(samples, (sample) => Math.round((sample / peak) * PEAK_SAMPLE * volume));
}

/** @type {(samples: Int16Array) => Buffer} Encodes mono 16-bit linear PCM. */
export function encodeWav(samples) {
  const file = Buffer.alloc(WAV_HEADER_BYTES + samples.byteLength);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16); // Size of the format chunk
  file.writeUInt16LE(1, 20); // Linear PCM
  file.writeUInt16LE(1, 22); // Channels
  file.writeUInt32LE(SAMPLE_RATE, 24);
  file.writeUInt32LE(SAMPLE_RATE * 2, 28); // Bytes per second
  file.writeUInt16LE(2, 32); // Bytes per frame
  file.writeUInt16LE(16, 34); // Bits per sample
  file.write('data', 36);
  file.writeUInt32LE(samples.byteLength, 40);
  samples.forEach((sample, index) => file.writeInt16LE(sample, WAV_HEADER_BYTES + index * 2));
  return file;
}
