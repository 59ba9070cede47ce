import type { Measurement, Point, PoseTrack, Rep } from '@formcoach/contract';
import { VideoView, type VideoPlayer } from 'expo-video';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { DerivedValue } from 'react-native-reanimated';
import { FramedView } from '../overlay/framed-view';
import { OverlayCanvas } from '../overlay/lazy-overlay-canvas';
import { ProofLabel } from '../overlay/proof-label';
import { useAthleteFraming } from '../overlay/use-athlete-framing';

interface RepVideoProps {
  player: VideoPlayer;
  poseTrack: PoseTrack;
  rep: Rep;
  /** In the video's own time. */
  timeMs: DerivedValue<number>;
  /** Kept in view together with the athlete. Defaults to the rep's bar path. */
  focusPoints?: Point[];
  isDrawingVisible: boolean;
  /** The check whose proof replaces the skeleton and bar path. */
  check?: Measurement;
}

/** A video zoomed to the athlete, under the analysis overlay. */
export function RepVideo({
  player,
  poseTrack,
  rep,
  timeMs,
  focusPoints,
  isDrawingVisible,
  check,
}: RepVideoProps): ReactElement {
  const { jointTracks, framing } = useAthleteFraming(poseTrack, rep, focusPoints ?? rep.barPath);
  const hasProof = check !== undefined && check.proof.length > 0;
  const motion = hasProof ? undefined : { jointTracks, barPath: rep.barPath, timeMs };

  return (
    <FramedView
      framing={framing}
      style={styles.fill}
      renderOverlay={(frame, viewport) =>
        isDrawingVisible && (
          <>
            <OverlayCanvas frame={frame} motion={motion} check={check} />
            {check && <ProofLabel check={check} frame={frame} viewport={viewport} />}
          </>
        )
      }
    >
      <VideoView
        player={player}
        contentFit="fill"
        nativeControls={false}
        allowsVideoFrameAnalysis={false}
        playsInline
        // Android's default SurfaceView ignores its parent's clipping and transforms.
        surfaceType="textureView"
        style={styles.video}
      />
    </FramedView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  video: { width: '100%', height: '100%' },
});
