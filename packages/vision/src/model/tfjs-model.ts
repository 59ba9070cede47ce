/** The fields of a TensorFlow.js graph model that the ONNX translation reads. */
export interface TfjsModel {
  modelTopology: { node: TfjsNode[] };
  weightsManifest: { weights: TfjsWeightSpec[] }[];
  /** All weights, concatenated in manifest order. */
  weightData: Uint8Array;
}

export interface TfjsNode {
  name: string;
  op: string;
  input: string[];
  attr: {
    /** NHWC order. */
    strides?: { list: { i: string[] } };
    /** Base64-encoded operator names. */
    fused_ops?: { list: { s: string[] } };
  };
}

interface TfjsWeightSpec {
  name: string;
  shape: number[];
  dtype: 'float32' | 'int32';
  quantization?: { dtype: 'float16' };
}

export interface TfjsWeight {
  shape: number[];
  data: Uint8Array;
}

export function indexWeights({ weightsManifest, weightData }: TfjsModel): Map<string, TfjsWeight> {
  const weights = new Map<string, TfjsWeight>();
  let byteOffset = 0;
  for (const { name, shape, quantization } of weightsManifest.flatMap((group) => group.weights)) {
    const bytesPerElement = quantization ? 2 : 4;
    const byteLength = shape.reduce((product, size) => product * size, bytesPerElement);
    weights.set(name, { shape, data: weightData.subarray(byteOffset, byteOffset + byteLength) });
    byteOffset += byteLength;
  }
  return weights;
}
