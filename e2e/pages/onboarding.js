import { expectScreen, getButton } from './app.js';

export const QUESTION_TITLES = [
  'What fills most of your day?',
  'When do you usually wake up?',
  'Which tools matter most?',
  'Lock Daysheaf when you leave?',
];

/** Passes every question. `answers` holds the title of the card to press, or null, per question. */
export async function answerQuestions(page, answers = []) {
  for (const [index, title] of QUESTION_TITLES.entries()) {
    await expectScreen(page, title);
    if (answers[index]) await page.getByText(answers[index], { exact: true }).click();
    await getButton(page, 'Continue').click();
  }
}
