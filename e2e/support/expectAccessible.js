import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

const WCAG_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

async function listViolations(page) {
  // axe waits for timers, which never fire in a message's frame.
  const { violations } = await new AxeBuilder({ page })
    .exclude('iframe[sandbox]')
    .withTags(WCAG_AA_TAGS)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => ({ rule: id, html, failureSummary })),
  );
}

/**
 * Asserts that axe finds no WCAG AA violation. It retries, since text that is fading in has too
 * little contrast.
 * @param {import('@playwright/test').Page} page
 */
export async function expectAccessible(page) {
  await expect.poll(() => listViolations(page), 'No WCAG AA violation').toEqual([]);
}
