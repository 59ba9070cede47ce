import type { Point, PoseTrack, Rep, Report, Session } from '@formcoach/contract';
import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { clamp, useDerivedValue } from 'react-native-reanimated';
import {
  Button,
  DARK_PALETTE,
  Dialog,
  Icon,
  joinDetails,
  ScoreNumeral,
  SPACING,
  Text,
  VerdictBadge,
} from '../../ui';
import type { ColorToken } from '../../ui';
import { RepVideo } from '../playback/rep-video';
import type { Playback } from '../playback/use-playback';
import type { SessionVideo } from '../playback/use-session-video';
import { RepGrid } from '../report/rep-grid';
import { describeRep, isStruck } from '../report/reps';

export const CAPTION_HEIGHT = 56;

export interface ComparedRep {
  session: Session;
  report: Report;
  rep: Rep;
  label: string | undefined;
  /** Ties the pane to its curve on the scrubber. */
  color: ColorToken;
  onSelectRep: (repIndex: number) => void;
}

export interface ComparedVideo extends ComparedRep {
  video: SessionVideo;
}

interface ComparePaneProps extends ComparedVideo {
  poseTrack: PoseTrack;
  focusPoints: Point[] | undefined;
  playback: Playback;
}

export function ComparePane({
  report,
  rep,
  label,
  color,
  onSelectRep,
  video,
  poseTrack,
  focusPoints,
  playback: { timeMs },
}: ComparePaneProps): ReactElement {
  const [isPickingRep, setIsPickingRep] = useState(false);
  const closePicker = (): void => setIsPickingRep(false);
  const { startMs, turnMs, endMs } = rep;
  const videoTimeMs = useDerivedValue(() => clamp(timeMs.get() + turnMs, startMs, endMs));

  return (
    <View style={styles.fill}>
      <RepVideo
        player={video.player}
        poseTrack={poseTrack}
        rep={rep}
        timeMs={videoTimeMs}
        focusPoints={focusPoints}
        isDrawingVisible
      />
      <Pressable
        role="button"
        aria-label={joinDetails(label, describeRep(rep))}
        accessibilityHint="Chooses another rep"
        onPress={() => setIsPickingRep(true)}
        style={({ pressed }) => [
          styles.caption,
          { borderTopColor: DARK_PALETTE[color] },
          pressed && styles.pressed,
        ]}
      >
        <ScoreNumeral score={rep.score} />
        <View style={styles.fill}>
          <Text variant="label">{joinDetails(label, `Rep ${rep.index}`)}</Text>
          <View style={styles.verdictRow}>
            <VerdictBadge verdict={rep.verdict} />
            <Icon name="menu-down" size={20} color="fadedInk" />
          </View>
        </View>
      </Pressable>
      <Dialog
        visible={isPickingRep}
        title="Choose a rep"
        onDismiss={closePicker}
        actions={<Button variant="neutral" label="Cancel" onPress={closePicker} />}
      >
        <RepGrid
          reps={report.reps.filter((candidate) => !isStruck(candidate))}
          selectedRepIndex={rep.index}
          onSelect={({ index }) => {
            closePicker();
            onSelectRep(index);
          }}
        />
      </Dialog>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  caption: {
    minHeight: CAPTION_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderTopWidth: 3,
  },
  pressed: { backgroundColor: DARK_PALETTE.tint },
  verdictRow: { flexDirection: 'row', alignItems: 'center' },
});
