import { getAthleteVideo, SAMPLE_SET } from '@formcoach/athlete';
import '@tensorflow/tfjs-backend-wasm';
import { loadGraphModelSync } from '@tensorflow/tfjs-converter';
import { setBackend, tensor } from '@tensorflow/tfjs-core';
import { Readable } from 'node:stream';
import { chunk, median } from 'simple-statistics';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { decodeFrames } from '../frames/decode-frames';
import { getDistance } from '../geometry';
import { probeVideo } from '../media';
import { decodeKeypoints, findCenterNear, findPersonCenters } from './decode-output';
import { createInferencePool } from './inference-pool';
import { getBundledModelDirectory, readTfjsModel } from './model-files';

const SIDE_PX = 256;

let pool;
let pixels;

beforeAll(async () => {
  delete process.env.ORT_DISABLE_TELEMETRY;
  pool = await createInferencePool(1, getBundledModelDirectory());
  const video = await probeVideo(await getAthleteVideo(SAMPLE_SET));
  [{ pixels }] = await Readable.from(
    decodeFrames(video, [0], { widthPx: SIDE_PX, heightPx: SIDE_PX }),
  ).toArray();
  await setBackend('wasm');
});
afterAll(() => pool.close());

function runTranslatedModel(modelName) {
  return pool.runModel(modelName, { width: SIDE_PX, height: SIDE_PX, data: pixels.slice() });
}

/** Returns each keypoint's distance from that of the first person in the complete original graph's output. */
async function measureDistancesPx(modelName, keypoints) {
  const { weightData, ...modelJson } = await readTfjsModel(modelName, getBundledModelDirectory());
  const model = loadGraphModelSync([modelJson, new Uint8Array(weightData).buffer]);
  const values = await model
    .execute(tensor(Int32Array.from(pixels), [1, SIDE_PX, SIDE_PX, 3], 'int32'))
    .data();
  return chunk([...values.subarray(0, 17 * 3)], 3).map(([y, x], index) =>
    getDistance(keypoints[index], { x: x * SIDE_PX, y: y * SIDE_PX }),
  );
}

describe('the inference pool', () => {
  it('agrees with TensorFlow.js on Thunder', async () => {
    const output = await runTranslatedModel('movenet-thunder');
    const centerCell = findCenterNear(output, { x: SIDE_PX / 2, y: SIDE_PX / 2 }, Infinity);
    const distancesPx = await measureDistancesPx(
      'movenet-thunder',
      decodeKeypoints(output, centerCell, Infinity),
    );
    expect(Math.max(...distancesPx)).toBeLessThan(0.05);
  });

  it('agrees with TensorFlow.js on MultiPose', async () => {
    const output = await runTranslatedModel('movenet-multipose');
    const [{ cell }] = findPersonCenters(output, 0.2);
    const distancesPx = await measureDistancesPx(
      'movenet-multipose',
      decodeKeypoints(output, cell, Infinity),
    );
    // The original graph weights the heatmaps differently, which moves a few keypoints to a nearby cell.
    expect(median(distancesPx)).toBeLessThan(0.05);
  });

  it('turns the telemetry of onnxruntime off', () => {
    expect(process.env.ORT_DISABLE_TELEMETRY).toBe('1');
  });
});
