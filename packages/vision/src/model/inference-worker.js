// JavaScript, because a worker thread loads this file directly: no TypeScript loader or bundler applies.
import { InferenceSession, Tensor } from 'onnxruntime-node';
import { move, transferableSymbol, valueSymbol, workerData } from 'piscina';

const SESSION_OPTIONS = {
  // Single-threaded sessions scale better than one multi-threaded session, and their output does not
  // depend on the core count.
  intraOpNumThreads: 1,
  // A memory pattern would reserve another buffer for each input shape.
  enableMemPattern: false,
};

const sessions = {};
for (const [modelName, onnxModel] of Object.entries(workerData.onnxModels)) {
  // The runtime rejects shared memory, so it gets a temporary copy.
  sessions[modelName] = await InferenceSession.create(new Uint8Array(onnxModel), SESSION_OPTIONS);
}

export default async function runModel({ modelName, image }) {
  const input = new Tensor('uint8', image.data, [1, image.height, image.width, 3]);
  const outputs = await sessions[modelName].run({ image: input });
  const heads = Object.fromEntries(Object.entries(outputs).map(([name, tensor]) => [name, tensor.data]));
  return move({
    [valueSymbol]: heads,
    [transferableSymbol]: Object.values(heads).map(({ buffer }) => buffer),
  });
}
