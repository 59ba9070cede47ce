import type { Rep, Report } from '@formcoach/contract';
import { useState, type ReactElement } from 'react';
import { Button, Icon, Row, ScoreNumeral, SectionHeading } from '../../ui';
import { openRep } from './navigation';
import { RepGrid } from './rep-grid';
import { RepVerdict } from './rep-verdict';
import { describeRep } from './reps';

/** Up to this many reps are shown as rows, since they would leave most of a grid row empty. */
const MAX_ROW_COUNT = 2;
/** A longer set starts collapsed, so that the improvements stay near the top. */
const MAX_UNCOLLAPSED_REP_COUNT = 15;
const COLLAPSED_REP_COUNT = 10;

export function RepStrip({ report }: { report: Report }): ReactElement {
  const { reps } = report;
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = !isExpanded && reps.length > MAX_UNCOLLAPSED_REP_COUNT;
  const handleSelect = (rep: Rep): void => openRep(report, rep.index);

  return (
    <>
      <SectionHeading title="Reps" detail="Tap to watch" />
      {reps.length > MAX_ROW_COUNT ? (
        <RepGrid reps={isCollapsed ? reps.slice(0, COLLAPSED_REP_COUNT) : reps} onSelect={handleSelect} />
      ) : (
        reps.map((rep) => <RepRow key={rep.index} rep={rep} onPress={() => handleSelect(rep)} />)
      )}
      {isCollapsed && (
        <Button variant="text" label={`Show all ${reps.length} reps`} onPress={() => setIsExpanded(true)} />
      )}
    </>
  );
}

function RepRow({ rep, onPress }: { rep: Rep; onPress: () => void }): ReactElement {
  return (
    <Row
      aria-label={describeRep(rep)}
      title={`Rep ${rep.index}`}
      leading={<Icon name="play-circle-outline" />}
      trailing={<ScoreNumeral score={rep.score} />}
      onPress={onPress}
    >
      <RepVerdict rep={rep} />
    </Row>
  );
}
