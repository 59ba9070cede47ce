import type { Rep, Report, Session } from '@formcoach/contract';
import type { VideoPlayer } from 'expo-video';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePoseTrack } from '../../data';
import { Button, EmptyState, PAGE_MARGIN, SPACING } from '../../ui';
import { SIDE_PANEL_WIDTH, useIsLandscape } from '../playback/landscape-layout';
import type { TimelineClip } from '../playback/loop-controller';
import { PlaybackControls } from '../playback/playback-controls';
import { useIsDescending } from '../playback/use-is-descending';
import { usePlayback } from '../playback/use-playback';
import { useSessionVideo } from '../playback/use-session-video';
import { findRep } from '../report/reps';
import { ComparePanes } from './compare-panes';
import type { ComparedRep } from './compare-pane';
import { getAlignedRange } from './comparison';

/** The set that one side shows. The user can replace `defaultRep` with any of its reps. */
interface CompareSource {
  session: Session;
  report: Report;
  defaultRep: Rep | undefined;
  /** Describes `defaultRep` only. */
  defaultLabel?: string;
  setLabel?: string;
}

interface ComparePlayerProps<Side> {
  first: Side;
  second: Side;
  setPicker?: ReactElement;
}

export function ComparePlayer({ first, second, setPicker }: ComparePlayerProps<CompareSource>): ReactElement {
  const firstRep = useComparedRep(first, 'ink');
  const secondRep = useComparedRep(second, 'attempt');
  if (firstRep && secondRep)
    return <AlignedPlayer first={firstRep} second={secondRep} setPicker={setPicker} />;
  return (
    <>
      <EmptyState icon="compare" title="It takes two reps" message="Choose an earlier set to compare with." />
      {setPicker}
    </>
  );
}

function useComparedRep(source: CompareSource, color: ComparedRep['color']): ComparedRep | undefined {
  const { session, report, defaultRep, defaultLabel, setLabel } = source;
  const [repIndex, setRepIndex] = useState<number>();
  const rep = findRep(report.reps, repIndex) ?? defaultRep;
  const label = setLabel ?? (rep === defaultRep ? defaultLabel : undefined);
  return rep && { session, report, rep, label, color, onSelectRep: setRepIndex };
}

function createClip(player: VideoPlayer, rep: Rep): TimelineClip {
  return { player, offsetMs: rep.turnMs, activeRange: getAlignedRange([rep]) };
}

/** Plays two reps on one timeline, on which both turn at 0. */
function AlignedPlayer({ first, second, setPicker }: ComparePlayerProps<ComparedRep>): ReactElement {
  const isLandscape = useIsLandscape();
  const firstTrack = usePoseTrack(first.session.id, first.report.version);
  const firstVideo = useSessionVideo(first.session.id);
  const secondVideo = useSessionVideo(second.session.id);
  const isLoaded = firstVideo.loadState.status === 'ready' && secondVideo.loadState.status === 'ready';

  const clips = useMemo(
    () => [createClip(firstVideo.player, first.rep), createClip(secondVideo.player, second.rep)],
    [firstVideo.player, first.rep, secondVideo.player, second.rep],
  );
  const range = getAlignedRange([first.rep, second.rep]);
  const playback = usePlayback(isLoaded ? clips : null, range);
  const isDescending = useIsDescending(firstTrack.data, first.rep);
  const series = [first, second].map(({ rep, color }) => ({
    color,
    signal: rep.signal.map(({ ms, value }) => ({ ms: ms - rep.turnMs, value })),
  }));

  return (
    <View style={[styles.player, isLandscape && styles.landscapePlayer]}>
      <ComparePanes
        first={{ ...first, video: firstVideo }}
        second={{ ...second, video: secondVideo }}
        playback={playback}
      />
      <View style={isLandscape && styles.sidePanel}>
        {setPicker}
        <PlaybackControls
          playback={playback}
          series={series}
          isDescending={isDescending}
          phases={[{ name: 'Turning point', startMs: 0, endMs: 0 }]}
        />
        <Button
          variant="text"
          label="Freeze at the turning point"
          disabled={!isLoaded}
          onPress={() => playback.pauseAt(0)}
          style={styles.freezeButton}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  player: { flex: 1 },
  landscapePlayer: { flexDirection: 'row' },
  sidePanel: { width: SIDE_PANEL_WIDTH, justifyContent: 'flex-end' },
  freezeButton: { marginHorizontal: PAGE_MARGIN, marginBottom: SPACING.xs },
});
