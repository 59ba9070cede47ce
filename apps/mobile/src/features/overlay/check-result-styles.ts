import type { CheckResult } from '@formcoach/contract';
import type { ColorToken, IconName } from '../../ui';

export const CHECK_RESULT_STYLES: Record<CheckResult, { icon: IconName; color: ColorToken }> = {
  met: { icon: 'check-bold', color: 'valid' },
  close: { icon: 'approximately-equal', color: 'valid' },
  missed: { icon: 'close-thick', color: 'noRep' },
  unseen: { icon: 'eye-off-outline', color: 'fadedInk' },
};
