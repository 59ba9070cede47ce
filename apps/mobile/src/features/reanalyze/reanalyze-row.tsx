import type { Report } from '@formcoach/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { isAwaitingAnalysis, useAccount, type SessionView } from '../../data';
import { Icon, ProgressBar, Row, SPACING, Text } from '../../ui';
import { useReanalysis } from './use-reanalysis';

interface ReanalyzeRowProps {
  session: SessionView;
  /** Undefined unless the latest version is loaded. */
  latestReport: Report | undefined;
}

/** The one-tap re-analysis, with its cost, progress and failure. */
export function ReanalyzeRow({ session, latestReport }: ReanalyzeRowProps): ReactElement {
  const { analyzerVersion } = useAccount();
  const reanalysis = useReanalysis(session);
  const errorMessage =
    reanalysis.errorMessage ??
    (session.errorMessage && `The last re-analysis failed. ${session.errorMessage}`);
  const icon = <Icon name="refresh" />;

  if (reanalysis.isPending || isAwaitingAnalysis(session)) {
    return (
      <Row title="Re-analyzing…" leading={icon}>
        <ProgressBar
          label="Re-analysis"
          fraction={reanalysis.isPending ? 0 : session.progress}
          style={styles.progress}
        />
      </Row>
    );
  }
  return (
    <Row
      title="Re-analyze"
      subtitle={reanalysis.costText}
      leading={icon}
      onPress={() => reanalysis.start({})}
    >
      {latestReport?.analyzerVersion === analyzerVersion && (
        <Text variant="secondary">The analyzer hasn’t changed, so expect the same result.</Text>
      )}
      {errorMessage ? (
        <Text variant="label" color="noRep" role="alert">
          {errorMessage}
        </Text>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({ progress: { marginVertical: SPACING.sm } });
