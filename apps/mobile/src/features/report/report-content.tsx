import type { Report, Session } from '@formcoach/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CueNote, Icon, Notice, Row, SectionHeading, SPACING } from '../../ui';
import { FollowUpNote } from './follow-up-note';
import { ImprovementRow } from './improvement-row';
import { openCompare } from './navigation';
import { getNextSetItem } from './next-set-item';
import { RepStrip } from './rep-strip';
import { ScoreSummary } from './score-summary';
import { SpeedChart } from './speed-chart';

export function ReportContent({ session, report }: { session: Session; report: Report }): ReactElement {
  const nextSetItem = getNextSetItem(report);
  return (
    <>
      <ScoreSummary session={session} report={report} />
      {nextSetItem && <CueNote cue={nextSetItem.cue} />}
      {report.followUp && <FollowUpNote followUp={report.followUp} />}

      <RepStrip report={report} />
      <Row
        title={report.reps.length > 1 ? 'Compare two reps' : 'Compare with an earlier set'}
        leading={<Icon name="compare" />}
        trailing={<Icon name="chevron-right" color="fadedInk" />}
        onPress={() => openCompare(report)}
      />
      {report.notices.map((notice) => (
        <Notice key={notice} message={notice} style={styles.notice} />
      ))}

      {report.improvements.length > 0 && <SectionHeading title="Improvements" />}
      {report.improvements.map((item) => (
        <ImprovementRow key={item.priority} report={report} item={item} />
      ))}

      {report.strengths.length > 0 && <SectionHeading title="Strengths" />}
      {report.strengths.map(({ priority, title, detail }) => (
        <Row
          key={priority}
          title={title}
          subtitle={detail}
          leading={<Icon name="check-bold" color="valid" />}
          style={styles.strength}
        />
      ))}

      <SpeedChart report={report} />
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: SPACING.md },
  strength: { alignItems: 'flex-start' },
});
