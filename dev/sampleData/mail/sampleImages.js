import { PNG } from 'pngjs';

const WIDTH = 600;
const HEIGHT = 260;

// The colours of the sky, the sun and three ridges.
const PALETTES = {
  coast: ['bfe3f2', 'fff3c4', '5fb0cf', '2f7fa8', 'ecd9ae'],
  hills: ['fbe3c5', 'f4a259', 'a3b98a', '6a9161', '35603f'],
  dusk: ['3d3a6b', 'f6d7a7', '6b5b95', '4b4079', '26224a'],
};

/** Returns a landscape as a PNG file, or null if `name` is none of `coast`, `hills` and `dusk`. */
export function drawSampleImage(name) {
  if (!Object.hasOwn(PALETTES, name)) return null;
  const [sky, sun, ...ridges] = PALETTES[name].map((hex) => parseInt(`${hex}ff`, 16));
  const image = new PNG({ width: WIDTH, height: HEIGHT });
  for (let x = 0; x < WIDTH; x += 1) {
    const ridgeTops = ridges.map(
      (colour, index) => 135 + 38 * index + 18 * Math.sin(x / (60 + 25 * index) + 2 * index),
    );
    for (let y = 0; y < HEIGHT; y += 1) {
      const background = Math.hypot(x - 450, y - 75) < 36 ? sun : sky;
      const colour = ridges[ridgeTops.findLastIndex((top) => y > top)] ?? background;
      image.data.writeUInt32BE(colour, 4 * (y * WIDTH + x));
    }
  }
  return PNG.sync.write(image);
}
