import type { Report, Session } from '@formcoach/contract';
import type { Locator, Page } from '@playwright/test';
import type { TestAccount } from '../../tools/support/test-account';

export function fetchReport(account: TestAccount, { id, analysisVersion }: Session): Promise<Report> {
  return account.sendRequest('GET', `/api/sessions/${id}/reports/${analysisVersion}`);
}

/** The buttons of a report's rep strip, named like "Rep 2, score 59, No-rep". */
export function getRepButtons(page: Page): Locator {
  return page.getByRole('button', { name: /^Rep \d+, score \d+/ });
}
