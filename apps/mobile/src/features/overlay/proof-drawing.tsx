import type { Measurement } from '@formcoach/contract';
import type { ReactElement } from 'react';
import { buildPath } from './build-path';
import { CHECK_RESULT_STYLES } from './check-result-styles';
import type { Rect } from './framing';
import { OutlinedPath } from './outlined-path';
import { getProofGeometry } from './proof-geometry';

export function ProofDrawing({ check, frame }: { check: Measurement; frame: Rect }): ReactElement {
  const { measuredLines, referenceLines, arcs } = getProofGeometry(check.proof, frame);
  const { color } = CHECK_RESULT_STYLES[check.result];
  return (
    <>
      <OutlinedPath path={buildPath(referenceLines, [])} color="ink" width={2} dashed />
      <OutlinedPath path={buildPath(arcs, [])} color={color} width={2} />
      <OutlinedPath path={buildPath(measuredLines, measuredLines.flat())} color={color} width={4} />
    </>
  );
}
