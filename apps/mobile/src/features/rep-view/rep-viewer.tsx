import type { Measurement, Rep, Report, Session } from '@formcoach/contract';
import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { usePoseTrack } from '../../data';
import { DARK_PALETTE, goBack, IconButton, PAGE_MARGIN, SPACING, Text } from '../../ui';
import { SIDE_PANEL_WIDTH, useIsLandscape } from '../playback/landscape-layout';
import { PlaybackControls } from '../playback/playback-controls';
import { RepVideo } from '../playback/rep-video';
import { useIsDescending } from '../playback/use-is-descending';
import { usePlayback } from '../playback/use-playback';
import { useSessionVideo } from '../playback/use-session-video';
import { VideoStatus } from '../playback/video-status';
import { findCheck } from '../report/reps';
import { RepDetails } from './rep-details';
import { RepEditor } from './rep-editor';
import { RepHeader } from './rep-header';
import { SwipeArea } from './swipe-area';
import { useRepEditing } from './use-rep-editing';

const WHOLE_VIDEO = { startMs: 0, endMs: Infinity };

interface RepViewerProps {
  session: Session;
  report: Report;
  rep: Rep;
  initialCheckId: string | undefined;
}

export function RepViewer({ session, report, rep, initialCheckId }: RepViewerProps): ReactElement {
  const isLandscape = useIsLandscape();
  const [isExpandedByUser, setIsExpandedByUser] = useState<boolean>();
  const isExpanded = isExpandedByUser ?? isLandscape;
  const [isDrawingVisible, setIsDrawingVisible] = useState(true);
  const [checkId, setCheckId] = useState(initialCheckId);
  const editing = useRepEditing(session, rep);
  const selectedCheck = findCheck(rep, checkId);

  const poseTrack = usePoseTrack(session.id, report.version);
  const isDescending = useIsDescending(poseTrack.data, rep);
  const { player, loadState } = useSessionVideo(session.id);
  const isLoaded = loadState.status === 'ready';
  const clips = useMemo(() => [{ player, offsetMs: 0, activeRange: WHOLE_VIDEO }], [player]);
  const playback = usePlayback(isLoaded ? clips : null, rep, selectedCheck?.atMs);
  // A proof is true of one frame only.
  const visibleCheck = playback.pausedAtMs === selectedCheck?.atMs ? selectedCheck : undefined;

  function showProof(nextCheckId: string, { atMs }: Measurement): void {
    setCheckId(nextCheckId);
    setIsDrawingVisible(true);
    playback.pauseAt(atMs);
  }

  function createRepOpener(offset: -1 | 1): (() => void) | undefined {
    const adjacentRep = report.reps[report.reps.findIndex(({ index }) => index === rep.index) + offset];
    if (!adjacentRep) return undefined;
    return () => {
      router.setParams({ index: adjacentRep.index, check: undefined });
      playback.play();
    };
  }
  const navigation = { onPrevious: createRepOpener(-1), onNext: createRepOpener(1) };

  return (
    <SafeAreaView style={[styles.screen, isLandscape && styles.landscapeScreen]}>
      <View style={styles.stage}>
        <SwipeArea {...navigation}>
          {poseTrack.data && (
            <RepVideo
              player={player}
              poseTrack={poseTrack.data}
              rep={rep}
              timeMs={playback.timeMs}
              isDrawingVisible={isDrawingVisible}
              check={visibleCheck}
            />
          )}
          <VideoStatus resources={[poseTrack, loadState]} />
        </SwipeArea>
        <IconButton icon="close" label="Close" onPress={goBack} style={[styles.floating, styles.close]} />
        {isLoaded && (
          <IconButton
            icon={isDrawingVisible ? 'layers' : 'layers-off-outline'}
            label={isDrawingVisible ? 'Hide drawing' : 'Show drawing'}
            onPress={() => setIsDrawingVisible(!isDrawingVisible)}
            style={[styles.floating, styles.drawingToggle]}
          />
        )}
      </View>

      <View style={isLandscape ? styles.sidePanel : isExpanded && styles.expandedPanel}>
        <RepHeader
          rep={rep}
          repCount={report.reps.length}
          isExpanded={isExpanded}
          onToggle={() => setIsExpandedByUser(!isExpanded)}
          {...navigation}
        />
        {isExpanded ? (
          <ScrollView style={styles.details} contentContainerStyle={styles.detailsContent}>
            <RepDetails rep={rep} selectedCheck={visibleCheck} onSelectCheck={showProof} />
            <RepEditor rep={rep} verdict={editing.verdict} onChange={editing.saveVerdict} />
          </ScrollView>
        ) : (
          <View style={styles.summary}>{visibleCheck && <Text>{visibleCheck.summary}</Text>}</View>
        )}
        <PlaybackControls
          playback={playback}
          series={[{ signal: rep.signal, color: 'ink' }]}
          isDescending={isDescending}
          phases={rep.phases}
        />
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: DARK_PALETTE.paper },
  landscapeScreen: { flexDirection: 'row' },
  stage: { flex: 1, overflow: 'hidden' },
  floating: { position: 'absolute', top: SPACING.sm, backgroundColor: DARK_PALETTE.scrim },
  close: { left: SPACING.sm },
  drawingToggle: { right: SPACING.sm },
  sidePanel: { width: SIDE_PANEL_WIDTH },
  expandedPanel: { height: '62%' },
  details: { flex: 1, borderTopWidth: 1, borderBottomWidth: 1, borderColor: DARK_PALETTE.rule },
  detailsContent: { paddingHorizontal: PAGE_MARGIN, paddingBottom: SPACING.lg },
  summary: { flexGrow: 1, paddingHorizontal: PAGE_MARGIN },
});
