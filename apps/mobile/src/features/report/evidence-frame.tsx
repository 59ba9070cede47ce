import type { Measurement, PoseTrack, Report, ReportItem } from '@formcoach/contract';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { usePoseTrack } from '../../data';
import { BORDER_RADIUS, Icon, SPACING, Text, usePalette } from '../../ui';
import { formatMargin } from '../overlay/format-measurement';
import { FramedView } from '../overlay/framed-view';
import { cropToSquare } from '../overlay/framing';
import { OverlayCanvas } from '../overlay/lazy-overlay-canvas';
import { getProofPoints } from '../overlay/proof-geometry';
import { useAthleteFraming } from '../overlay/use-athlete-framing';
import { useFrameImage } from '../playback/use-frame-image';

const FRAME_SIZE = 136;

interface EvidenceFrameProps {
  report: Report;
  evidence: NonNullable<ReportItem['evidence']>;
  check: Measurement | undefined;
}

/** The deciding frame of an improvement, with its proof drawn on it. */
export function EvidenceFrame({ report, evidence, check }: EvidenceFrameProps): ReactElement | null {
  const palette = usePalette();
  const poseTrack = usePoseTrack(report.sessionId, report.version);
  const { image, loadState } = useFrameImage(report.sessionId, evidence.atMs);
  const hasFailed = [poseTrack, loadState].some(({ status }) => status === 'offline' || status === 'error');
  // The improvement's text is complete without its picture.
  if (hasFailed) return null;

  const isLoaded = loadState.status === 'ready';
  return (
    <View style={styles.figure}>
      <View style={[styles.frame, { backgroundColor: palette.tint }]}>
        {poseTrack.data && (
          <ProofPicture poseTrack={poseTrack.data} timeMs={evidence.atMs} check={check} isLoaded={isLoaded}>
            {image}
          </ProofPicture>
        )}
        {!isLoaded && (
          <ActivityIndicator aria-hidden color={palette.accent} style={StyleSheet.absoluteFill} />
        )}
      </View>
      <View style={styles.caption}>
        <Icon name="play" size={16} color="fadedInk" />
        <Text variant="caption" style={styles.fill}>
          Rep {evidence.repIndex}
          {check && `: ${formatMargin(check).toLowerCase()}`}
        </Text>
      </View>
    </View>
  );
}

interface ProofPictureProps {
  poseTrack: PoseTrack;
  timeMs: number;
  check: Measurement | undefined;
  isLoaded: boolean;
  children: ReactNode;
}

function ProofPicture({ poseTrack, timeMs, check, isLoaded, children }: ProofPictureProps): ReactElement {
  const proofPoints = useMemo(() => getProofPoints(check?.proof ?? []), [check]);
  const { framing } = useAthleteFraming(poseTrack, { startMs: timeMs, endMs: timeMs }, proofPoints);
  return (
    <FramedView
      framing={cropToSquare(framing, proofPoints)}
      renderOverlay={(frame) => isLoaded && check && <OverlayCanvas frame={frame} check={check} />}
      style={styles.fill}
    >
      {children}
    </FramedView>
  );
}

const styles = StyleSheet.create({
  figure: { width: FRAME_SIZE, gap: SPACING.xs, pointerEvents: 'none' },
  frame: { height: FRAME_SIZE, borderRadius: BORDER_RADIUS, overflow: 'hidden' },
  fill: { flex: 1 },
  caption: { flexDirection: 'row' },
});
