import { formatLoad, type Session } from '@formcoach/contract';
import type { ReactElement } from 'react';
import { useAccount, useReport } from '../../data';
import { CueNote, joinDetails, Text } from '../../ui';
import { getNextSetItem } from '../report/next-set-item';

export function PreviousSetCue({ session }: { session: Session }): ReactElement | null {
  const { units } = useAccount().user;
  const report = useReport(session.id).data;
  const item = report && getNextSetItem(report);
  if (!item) return null;

  const details = joinDetails(
    session.loadKg !== null && formatLoad(session.loadKg, units),
    session.athleteLabel,
  );
  return (
    <CueNote heading="Work on this" cue={item.cue}>
      {details !== '' && (
        <Text variant="secondary" numberOfLines={1}>
          {details}
        </Text>
      )}
    </CueNote>
  );
}
