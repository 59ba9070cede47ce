import type { ReactElement } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { getBones } from './bones';
import { buildPath } from './build-path';
import { convertToViewportPoint, type Rect } from './framing';
import type { JointTracks } from './joint-tracks';
import { OutlinedPath } from './outlined-path';

interface SkeletonProps {
  jointTracks: JointTracks;
  timeMs: DerivedValue<number>;
  frame: Rect;
}

export function Skeleton({ jointTracks, timeMs, frame }: SkeletonProps): ReactElement {
  const path = useDerivedValue(() => {
    const bones = getBones(jointTracks, timeMs.get()).map((bone) =>
      bone.map((joint) => convertToViewportPoint(joint, frame)),
    );
    return buildPath(bones, bones.flat());
  });
  return <OutlinedPath path={path} color="ink" width={2.5} />;
}
