const createTemplate = (name, kind, steps) => ({
  name,
  kind,
  steps: steps.map(([title, minutes], index) => ({
    id: `step-${index}`,
    title,
    durationSec: minutes ? 60 * minutes : null,
  })),
});

/** The fields of the routines that a user can start from. */
export const TEMPLATES = [
  createTemplate('Fresh start', 'morning', [
    ['Drink a glass of water'],
    ['Make the bed', 2],
    ['Stretch', 5],
    ['Shower and dress', 15],
    ['Have breakfast', 15],
    ['Look over today’s plan', 3],
  ]),
  createTemplate('Focused morning', 'morning', [
    ['Open the curtains'],
    ['Breathe slowly', 3],
    ['Write down three priorities', 5],
    ['Clear the desk', 2],
  ]),
  createTemplate('Wind down', 'evening', [
    ['Put screens away'],
    ['Dim the lights'],
    ['Brush teeth', 2],
    ['Write down one good thing', 3],
    ['Read', 15],
  ]),
  createTemplate('Ready for tomorrow', 'evening', [
    ['Tidy the kitchen', 10],
    ['Check tomorrow’s calendar', 2],
    ['Lay out clothes', 3],
    ['Pack the bag', 5],
  ]),
];
