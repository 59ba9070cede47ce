export { SHORT_SET, TestAccount } from '../../tools/support/test-account';
export { expectAccessible } from './accessibility';
export { enableFakeCamera } from './camera';
export { backdateReports, exhaustQuota, queryDatabase } from './database';
export { expect, test } from './fixtures';
export { waitForSignInCode } from './mail';
