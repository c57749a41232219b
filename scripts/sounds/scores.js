// iOS replaces a notification sound of 30 s or more with its default.
const ALARM_DURATION = 28;

const PIANO = {
  attack: 0.02,
  release: 0.3,
  partials: [
    [1, 1, 1.1],
    [2, 0.35, 1.8],
    [3, 0.12, 3],
  ],
};
const MARIMBA = {
  attack: 0.004,
  release: 0.08,
  partials: [
    [1, 1, 5],
    [3.93, 0.3, 18],
  ],
};
const BELL = {
  attack: 0.004,
  release: 0.4,
  partials: [
    [0.5, 0.2, 0.8],
    [1, 1, 1.3],
    [2, 0.4, 2],
    [2.76, 0.3, 3],
    [4.07, 0.12, 5],
  ],
};
const BIRD = { attack: 0.015, release: 0.03, partials: [[1, 1, 1]] };
const BEEPER = {
  attack: 0.008,
  release: 0.012,
  partials: [
    [1, 1, 0],
    [3, 0.18, 0],
  ],
};

const getFrequency = (midiNote) => 440 * 2 ** ((midiNote - 69) / 12);

// A null in `midiNotes` is a rest.
const createMelody = (voice, { step, duration }, midiNotes) =>
  midiNotes.flatMap((midiNote, index) =>
    midiNote === null
      ? []
      : [{ voice, start: index * step, duration, frequency: getFrequency(midiNote) }],
  );

const createCall = ({ start, count, step, from, to, gain }) =>
  Array.from({ length: count }, (_, index) => ({
    voice: BIRD,
    start: start + index * step,
    duration: step * 0.72,
    frequency: from * (1 + index / 100),
    endFrequency: to * (1 + index / 100),
    gain,
  }));

// Fills an alarm with `barCount` bars, which cycle through `bars`.
function createAlarm(barCount, bars) {
  const barDuration = ALARM_DURATION / barCount;
  const notes = Array.from({ length: barCount }, (_, index) =>
    bars[index % bars.length].map((note) => ({ ...note, start: note.start + index * barDuration })),
  );
  return { duration: ALARM_DURATION, notes: notes.flat() };
}

/** The argument of `renderScore` for each sound id. Each starts and ends in silence, so it loops. */
export const SCORES = {
  sunrise: createAlarm(
    8,
    [
      [72, 76, 79, 84, 86, 88],
      [71, 74, 79, 83, 86, 91],
      [69, 72, 76, 81, 84, 88],
      [69, 72, 77, 81, 86, 84],
    ].map((midiNotes) => createMelody(PIANO, { step: 0.36, duration: 1.6 }, midiNotes)),
  ),
  marimba: createAlarm(
    12,
    [
      [74, 81, 78, 81, null, 86, 83, 81, 78, 81],
      [76, 83, 79, 83, null, 86, 85, 83, 81, 76],
      [74, 81, 78, 81, null, 86, 88, 86, 83, 81],
      [79, 83, 81, 78, null, 76, 78, 76, 74, 74],
    ].map((midiNotes) => createMelody(MARIMBA, { step: 0.19, duration: 0.55 }, midiNotes)),
  ),
  bells: createAlarm(
    6,
    [
      [86, 82, 84, 77, 79, 82],
      [77, 84, 86, 89, 84, 82],
    ].map((midiNotes) => createMelody(BELL, { step: 0.55, duration: 1.85 }, midiNotes)),
  ),
  birdsong: createAlarm(
    8,
    [
      [
        { start: 0, count: 3, step: 0.26, from: 2100, to: 3300 },
        { start: 1.1, count: 9, step: 0.075, from: 3700, to: 2900, gain: 0.75 },
        { start: 2.15, count: 2, step: 0.42, from: 2750, to: 2300 },
      ],
      [
        { start: 0, count: 2, step: 0.36, from: 3200, to: 2200 },
        { start: 0.95, count: 5, step: 0.15, from: 2400, to: 3500, gain: 0.85 },
        { start: 2, count: 12, step: 0.07, from: 3400, to: 2700, gain: 0.7 },
      ],
    ].map((calls) => calls.flatMap(createCall)),
  ),
  beeps: createAlarm(24, [createMelody(BEEPER, { step: 0.16, duration: 0.1 }, [88, 88, 88, 88])]),
  chime: {
    duration: 1.5,
    volume: 0.7,
    notes: createMelody(BELL, { step: 0.16, duration: 1.3 }, [81, 88]),
  },
};
