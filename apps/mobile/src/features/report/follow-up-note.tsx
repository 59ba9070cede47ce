import type { FollowUp } from '@formcoach/contract';
import type { ReactElement } from 'react';
import { Icon, Row, Text, type ColorToken, type IconName } from '../../ui';

const OUTCOME_STYLES: Record<FollowUp['outcome'], { label: string; icon: IconName; color: ColorToken }> = {
  fixed: { label: 'Fixed since last set', icon: 'check-bold', color: 'valid' },
  better: { label: 'Better than last set', icon: 'trending-up', color: 'valid' },
  same: { label: 'Same as last set', icon: 'trending-neutral', color: 'fadedInk' },
  worse: { label: 'Worse than last set', icon: 'trending-down', color: 'noRep' },
  unseen: { label: 'Since last set', icon: 'eye-off-outline', color: 'fadedInk' },
};

export function FollowUpNote({ followUp }: { followUp: FollowUp }): ReactElement {
  const { label, icon, color } = OUTCOME_STYLES[followUp.outcome];
  return (
    <Row leading={<Icon name={icon} color={color} />}>
      <Text variant="overline" color={color}>
        {label}
      </Text>
      <Text>{followUp.text}</Text>
    </Row>
  );
}
