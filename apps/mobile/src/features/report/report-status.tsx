import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isAwaitingAnalysis, useIsOnline, type SessionView } from '../../data';
import { Button, Notice, ProgressBar, SPACING, Text } from '../../ui';

export interface VersionProps {
  session: SessionView;
  /** The version on screen. */
  version: number;
  onVersionChange: (version: number) => void;
}

/** Says what qualifies the report below it: a re-analysis, a newer version or a lost connection. */
export function ReportStatus({ session, version, onVersionChange }: VersionProps): ReactElement {
  const isOnline = useIsOnline();
  const latestVersion = session.analysisVersion;
  const isAnalyzing = isAwaitingAnalysis(session);
  // The session keeps a failure until its next analysis; only one from this visit is put above the score.
  const [hasSeenAnalysis, setHasSeenAnalysis] = useState(false);
  if (isAnalyzing && !hasSeenAnalysis) setHasSeenAnalysis(true);

  return (
    <>
      {!isOnline && (
        <Notice
          tone="offline"
          message="You’re offline. The video and any changes need a connection."
          style={styles.item}
        />
      )}
      {isAnalyzing && (
        <View style={styles.item}>
          <Text variant="secondary">Analyzing again. The new report opens when it’s ready.</Text>
          <ProgressBar label="Analyzing again" fraction={session.progress} />
        </View>
      )}
      {hasSeenAnalysis && session.errorMessage !== null && (
        <Notice
          tone="error"
          message={`The re-analysis failed, so this report stays. ${session.errorMessage}`}
          style={styles.item}
        />
      )}
      {version < latestVersion && (
        <View style={styles.item}>
          <Notice
            icon="history"
            message={`This is an earlier report: version ${version} of ${latestVersion}.`}
          />
          <Button
            variant="secondary"
            label="Open the latest"
            onPress={() => onVersionChange(latestVersion)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ item: { gap: SPACING.sm, marginBottom: SPACING.md } });
