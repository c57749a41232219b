import { expect, getButton, openTool, test } from '../pages/app.js';
import { buildGoal } from '../pages/goals.js';
import { createListRecords } from '../pages/shopping.js';
import { startTimer } from '../pages/timer.js';

const NAME = 'שבת';

/** Asserts that the text that matches `pattern` draws `words` from left to right. */
async function expectWordOrder(scope, pattern, words) {
  const positions = await scope.getByText(pattern).evaluate(
    (element, texts) =>
      texts.map((text) => {
        const range = document.createRange();
        const iterator = document.createNodeIterator(element, NodeFilter.SHOW_TEXT);
        let node = iterator.nextNode();
        while (!node.data.includes(text)) node = iterator.nextNode();
        range.setStart(node, node.data.indexOf(text));
        range.setEnd(node, node.data.indexOf(text) + text.length);
        return range.getBoundingClientRect().left;
      }),
    words,
  );
  expect(positions).toEqual([...positions].sort((left, right) => left - right));
}

test('a right-to-left name or unit keeps the order of the phrase around it', async ({
  page,
  seedAccount,
  signIn,
}) => {
  const goal = buildGoal('Run', { unit: NAME, deadline: '2026-12-31' });
  await seedAccount({ records: [goal, ...createListRecords(NAME, ['Milk'])] });
  await signIn(page);

  await openTool(page, 'Goals');
  await expectWordOrder(page, /behind/, [NAME, 'behind', 'left']);
  await openTool(page, 'Shopping');
  await expectWordOrder(page, /· 1 to buy/, [NAME, '1', 'to buy']);
  await openTool(page, 'Timer');
  await startTimer(page, { Minutes: '7', Name: NAME });
  await expectWordOrder(getButton(page, `Rename ${NAME}`), /שבת/, [NAME, '7', 'min']);
});
