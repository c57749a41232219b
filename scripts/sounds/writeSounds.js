import { writeFile } from 'node:fs/promises';
import { SCORES } from './scores.js';
import { encodeWav, renderScore } from './synthesiser.js';

for (const [soundId, score] of Object.entries(SCORES)) {
  const fileUrl = new URL(`../../packages/services/assets/sounds/${soundId}.wav`, import.meta.url);
  await writeFile(fileUrl, encodeWav(renderScore(score)));
}
