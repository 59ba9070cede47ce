import { createRequire } from 'node:module';
import { Piscina } from 'piscina';
import { readTfjsModel, type ModelName } from './model-files';
import { translateToOnnx } from './translate-to-onnx';

/** Input pixels per cell of the output grid. */
export const OUTPUT_STRIDE = 4;
/** Both sides of an input image must be multiples of this. */
export const INPUT_ALIGNMENT_PX = 32;
/** A queued second task keeps a worker busy while the main thread handles the first result. */
const TASKS_PER_THREAD = 2;

/** Interleaved RGB. */
export interface InputImage {
  width: number;
  height: number;
  data: Uint8Array<ArrayBuffer>;
}

/** MoveNet's prediction heads, each as consecutive row-major planes. Vectors are (y, x) plane pairs, in cells. */
export interface ModelOutput {
  gridWidth: number;
  gridHeight: number;
  centerLogits: Float32Array;
  keypointLogits: Float32Array;
  keypointRegressions: Float32Array;
  keypointOffsets: Float32Array;
}

export interface InferencePool {
  /** The number of simultaneous runModel calls that keeps every thread busy. */
  concurrency: number;
  /** Transfers `image.data` to a worker thread, which detaches it. */
  runModel(modelName: ModelName, image: InputImage): Promise<ModelOutput>;
  close(): Promise<void>;
}

export async function createInferencePool(
  threadCount: number,
  modelDirectory: string,
): Promise<InferencePool> {
  // The native runtime reads the process environment, which only the main thread can modify.
  process.env.ORT_DISABLE_TELEMETRY = '1';

  const onnxModels: Record<ModelName, Uint8Array> = {
    'movenet-multipose': await loadSharedOnnxModel('movenet-multipose', modelDirectory),
    'movenet-thunder': await loadSharedOnnxModel('movenet-thunder', modelDirectory),
  };
  const workers = new Piscina({
    // Resolved by package name, so that the path is also valid from inside the server's bundle.
    filename: createRequire(import.meta.url).resolve('@formcoach/vision/inference-worker'),
    // The worker needs no TypeScript loader, which it would otherwise inherit.
    execArgv: [],
    workerData: { onnxModels },
    minThreads: threadCount,
    maxThreads: threadCount,
    concurrentTasksPerWorker: TASKS_PER_THREAD,
  });

  const pool: InferencePool = {
    concurrency: threadCount * TASKS_PER_THREAD,
    async runModel(modelName, image) {
      const heads = await workers.run({ modelName, image }, { transferList: [image.data.buffer] });
      return { ...heads, gridWidth: image.width / OUTPUT_STRIDE, gridHeight: image.height / OUTPUT_STRIDE };
    },
    close: () => workers.close(),
  };
  await waitForWorkers(pool);
  return pool;
}

/** Gives every worker a minimal task. Closing a worker that is still loading a model would abort the process. */
async function waitForWorkers(pool: InferencePool): Promise<void> {
  const [width, height] = [INPUT_ALIGNMENT_PX, INPUT_ALIGNMENT_PX];
  await Promise.all(
    Array.from({ length: pool.concurrency }, () =>
      pool.runModel('movenet-thunder', { width, height, data: new Uint8Array(3 * width * height) }),
    ),
  );
}

/** Shared memory keeps each worker from retaining its own copy. */
async function loadSharedOnnxModel(modelName: ModelName, modelDirectory: string): Promise<Uint8Array> {
  const onnxModel = translateToOnnx(await readTfjsModel(modelName, modelDirectory));
  const sharedModel = new Uint8Array(new SharedArrayBuffer(onnxModel.length));
  sharedModel.set(onnxModel);
  return sharedModel;
}
