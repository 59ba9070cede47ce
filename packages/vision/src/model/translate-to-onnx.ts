import onnxProto, { type onnx } from 'onnx-proto';
import { indexWeights, type TfjsModel, type TfjsNode, type TfjsWeight } from './tfjs-model';

const { AttributeProto, ModelProto, TensorProto } = onnxProto.onnx;
const { FLOAT, FLOAT16, UINT8 } = TensorProto.DataType;

/** The node that holds the image after normalization to [-1, 1]. */
const TFJS_INPUT_NODE = 'StatefulPartitionedCall/sub_1';

/** The final convolution of each prediction head, by ONNX output name. */
const HEAD_NODE_PATTERNS = {
  centerLogits: /\/center_0\/conv2d_\d+\/BiasAdd$/,
  keypointLogits: /\/kpt_heatmap_0\/conv2d_\d+\/BiasAdd$/,
  keypointRegressions: /\/kpt_regress_0\/conv2d_\d+\/BiasAdd$/,
  keypointOffsets: /\/kpt_offset_0\/conv2d_\d+\/BiasAdd$/,
};

/**
 * Translates MoveNet's convolutional network to a serialized ONNX model. The input `image` is NHWC RGB bytes,
 * with sides that are multiples of 32. The outputs are the prediction heads, which are not yet decoded.
 */
export function translateToOnnx(model: TfjsModel): Uint8Array {
  const tfjsNodes = model.modelTopology.node;
  const tfjsNodesByName = new Map(tfjsNodes.map((node) => [node.name, node]));
  const weights = indexWeights(model);
  const nodes = [
    createNode('Transpose', ['image'], 'image:planar', { perm: [0, 3, 1, 2] }),
    createNode('Cast', ['image:planar'], 'image:float', { to: FLOAT }),
    createNode('Mul', ['image:float', 'byteScale'], 'image:scaled'),
    createNode('Sub', ['image:scaled', 'one'], TFJS_INPUT_NODE),
  ];
  const visitedNames = new Set([TFJS_INPUT_NODE, ...weights.keys()]);

  function visitNode(name: string): void {
    if (visitedNames.has(name)) return;
    visitedNames.add(name);
    const node = getRequired(tfjsNodesByName, name);
    // A resize's second input computes the target size, which is always twice the source's.
    const dataInputs = node.op === 'ResizeBilinear' ? node.input.slice(0, 1) : node.input;
    dataInputs.forEach(visitNode);
    nodes.push(...translateNode(node, weights));
  }

  for (const [outputName, pattern] of Object.entries(HEAD_NODE_PATTERNS)) {
    for (const { name } of tfjsNodes.filter((node) => pattern.test(node.name))) {
      visitNode(name);
      nodes.push(createNode('Identity', [name], outputName));
    }
  }

  const usedNames = new Set(nodes.flatMap((node) => node.input));
  const weightTensors = [...weights]
    .filter(([name]) => usedNames.has(name))
    .map(([name, { shape, data }]) => ({ name, dataType: FLOAT16, dims: shape, rawData: data }));
  const dim = [{ dimValue: 1 }, { dimParam: 'height' }, { dimParam: 'width' }, { dimValue: 3 }];
  return ModelProto.encode({
    irVersion: 8,
    opsetImport: [{ version: 13 }],
    graph: {
      name: 'movenet',
      node: nodes,
      initializer: [
        ...weightTensors,
        { name: 'zero', dataType: FLOAT, floatData: [0] },
        { name: 'byteScale', dataType: FLOAT, floatData: [2 / 255] },
        { name: 'one', dataType: FLOAT, floatData: [1] },
        { name: 'six', dataType: FLOAT, floatData: [6] },
        { name: 'upsampleScales', dataType: FLOAT, dims: [4], floatData: [1, 1, 2, 2] },
      ],
      input: [{ name: 'image', type: { tensorType: { elemType: UINT8, shape: { dim } } } }],
      output: Object.keys(HEAD_NODE_PATTERNS).map((name) => ({
        name,
        type: { tensorType: { elemType: FLOAT } },
      })),
    },
  }).finish();
}

function translateNode(node: TfjsNode, weights: Map<string, TfjsWeight>): onnx.INodeProto[] {
  switch (node.op) {
    case '_FusedConv2D':
    case 'DepthwiseConv2dNative':
    case 'FusedDepthwiseConv2dNative':
      return translateConvolution(node, weights);
    case 'AddV2':
      return [createNode('Add', node.input, node.name)];
    case 'ResizeBilinear': {
      const [source = ''] = node.input;
      const attributes = { mode: 'linear', coordinate_transformation_mode: 'half_pixel' };
      return [createNode('Resize', [source, '', 'upsampleScales'], node.name, attributes)];
    }
    default:
      throw new Error(`Node ${node.name} has unsupported operator ${node.op}.`);
  }
}

function translateConvolution(node: TfjsNode, weights: Map<string, TfjsWeight>): onnx.INodeProto[] {
  const [source = '', kernelName = '', biasName] = node.input;
  const kernel = getRequired(weights, kernelName);
  const [kernelSize = 1, , inputChannelCount = 1] = kernel.shape;
  const isDepthwise = node.op.includes('Depthwise');
  const stride = Number(node.attr.strides?.list.i[1]);
  // TensorFlow's SAME padding puts an odd pixel at the end.
  const startPadding = Math.floor((kernelSize - stride) / 2);
  const endPadding = Math.ceil((kernelSize - stride) / 2);

  const inputs = [source, `${node.name}:kernel`];
  // The weights are float16 and in TensorFlow's layout. The runtime folds these nodes when it creates a session.
  const nodes = [
    createNode('Transpose', [kernelName], `${node.name}:transposed`, {
      perm: isDepthwise ? [2, 3, 0, 1] : [3, 2, 0, 1],
    }),
    createNode('Cast', [`${node.name}:transposed`], `${node.name}:kernel`, { to: FLOAT }),
  ];
  if (biasName) {
    nodes.push(createNode('Cast', [biasName], `${node.name}:bias`, { to: FLOAT }));
    inputs.push(`${node.name}:bias`);
  }
  return [
    ...nodes,
    createNode('Conv', inputs, `${node.name}:linear`, {
      strides: [stride, stride],
      pads: [startPadding, startPadding, endPadding, endPadding],
      group: isDepthwise ? inputChannelCount : 1,
    }),
    createActivationNode(node, `${node.name}:linear`),
  ];
}

function createActivationNode({ name, attr }: TfjsNode, source: string): onnx.INodeProto {
  const fusedOperators = attr.fused_ops?.list.s.map(atob) ?? [];
  if (fusedOperators.includes('Relu6')) return createNode('Clip', [source, 'zero', 'six'], name);
  return createNode(fusedOperators.includes('Relu') ? 'Relu' : 'Identity', [source], name);
}

function createNode(
  opType: string,
  input: string[],
  output: string,
  attributes: Record<string, number | number[] | string> = {},
): onnx.INodeProto {
  const { INT, INTS, STRING } = AttributeProto.AttributeType;
  const attribute = Object.entries(attributes).map(([name, value]) => {
    if (typeof value === 'string') return { name, type: STRING, s: Buffer.from(value) };
    return Array.isArray(value) ? { name, type: INTS, ints: value } : { name, type: INT, i: value };
  });
  return { opType, input, output: [output], attribute };
}

function getRequired<Value>(valuesByName: Map<string, Value>, name: string): Value {
  const value = valuesByName.get(name);
  if (!value) throw new Error(`The model has no node or weight named ${name}.`);
  return value;
}
