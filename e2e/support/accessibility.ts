import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const FAILING_IMPACTS = ['serious', 'critical'];

async function findViolations(page: Page): Promise<string[]> {
  // Legacy mode runs in `page` itself; the default opens a second page in order to merge results of frames.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`));
}

/** Polls, because text has a lower contrast while it fades in. */
export async function expectAccessible(page: Page): Promise<void> {
  await expect.poll(() => findViolations(page), { message: `axe violations at ${page.url()}` }).toEqual([]);
}
