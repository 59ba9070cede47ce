import type { Measurement, TimedPoint } from '@formcoach/contract';
import { Canvas, Group } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { DerivedValue } from 'react-native-reanimated';
import { BarPath } from './bar-path';
import type { Rect } from './framing';
import type { JointTracks } from './joint-tracks';
import { ProofDrawing } from './proof-drawing';
import { Skeleton } from './skeleton';

interface OverlayCanvasProps {
  frame: Rect;
  /** Drawn on the UI thread whenever `timeMs` changes, without a React render. */
  motion?: { jointTracks: JointTracks; barPath: TimedPoint[] | null; timeMs: DerivedValue<number> };
  check?: Measurement;
}

export default function OverlayCanvas({ frame, motion, check }: OverlayCanvasProps): ReactElement {
  return (
    <Canvas style={StyleSheet.absoluteFill}>
      <Group clip={frame}>
        {motion && <Skeleton jointTracks={motion.jointTracks} timeMs={motion.timeMs} frame={frame} />}
        {motion?.barPath && <BarPath barPath={motion.barPath} timeMs={motion.timeMs} frame={frame} />}
        {check && <ProofDrawing check={check} frame={frame} />}
      </Group>
    </Canvas>
  );
}
