import type { Point, PoseTrack, Rep } from '@formcoach/contract';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePoseTrack } from '../../data';
import { SPACING } from '../../ui';
import { fitFrame, getFraming, type Size } from '../overlay/framing';
import { buildJointTracks } from '../overlay/joint-tracks';
import { useLayoutSize } from '../overlay/use-layout-size';
import type { Playback } from '../playback/use-playback';
import { VideoStatus } from '../playback/video-status';
import { CAPTION_HEIGHT, ComparePane, type ComparedVideo } from './compare-pane';

interface ComparePanesProps {
  first: ComparedVideo;
  second: ComparedVideo;
  playback: Playback;
}

export function ComparePanes({ first, second, playback }: ComparePanesProps): ReactElement {
  const firstTrack = usePoseTrack(first.session.id, first.report.version);
  const secondTrack = usePoseTrack(second.session.id, second.report.version);
  const [size, handleLayout] = useLayoutSize();
  const isStacked = useMemo(
    () => firstTrack.data && size && isLargerWhenStacked(firstTrack.data, first.rep, size),
    [firstTrack.data, first.rep, size],
  );
  // Two reps of one video share a framing, so that heights can be compared across the panes.
  const isSameVideo = first.session.id === second.session.id;
  const focusPoints = useMemo(
    () =>
      isSameVideo && firstTrack.data ? getFocusPoints(firstTrack.data, [first.rep, second.rep]) : undefined,
    [isSameVideo, firstTrack.data, first.rep, second.rep],
  );

  return (
    <View style={[styles.panes, isStacked && styles.stacked]} onLayout={handleLayout}>
      {firstTrack.data && (
        <ComparePane {...first} poseTrack={firstTrack.data} focusPoints={focusPoints} playback={playback} />
      )}
      {secondTrack.data && (
        <ComparePane {...second} poseTrack={secondTrack.data} focusPoints={focusPoints} playback={playback} />
      )}
      <VideoStatus resources={[firstTrack, secondTrack, first.video.loadState, second.video.loadState]} />
    </View>
  );
}

function getFocusPoints(poseTrack: PoseTrack, reps: Rep[]): Point[] {
  return reps.flatMap((rep) => [
    ...Object.values(buildJointTracks(poseTrack, rep)).flat(),
    ...(rep.barPath ?? []),
  ]);
}

/** True for a lying athlete on an upright phone, whom two narrow panes would shrink. */
function isLargerWhenStacked(poseTrack: PoseTrack, rep: Rep, { width, height }: Size): boolean {
  const framing = getFraming(getFocusPoints(poseTrack, [rep]), poseTrack.aspectRatio);
  const stackedFrame = fitFrame(framing, { width, height: height / 2 - CAPTION_HEIGHT });
  const sideBySideFrame = fitFrame(framing, { width: width / 2, height: height - CAPTION_HEIGHT });
  return stackedFrame.height > sideBySideFrame.height;
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', gap: SPACING.xs },
  stacked: { flexDirection: 'column' },
});
