import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { dependencies } from '../../package.json';

const mockInstall = jest.fn();
const mockSession = {
  loadModel: jest.fn(),
  run: jest.fn(),
  inputMetadata: [{ name: 'input', isTensor: true, type: 1, shape: [2] }],
  outputMetadata: [{ name: 'eye', isTensor: true, type: 1, shape: [1] }],
};

// The package's own JavaScript runs, over the interface that its `install` puts on the global object.
jest.mock('react-native', () => ({ NativeModules: { Onnxruntime: { install: mockInstall } } }));
jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: (assetId) => ({
      downloadAsync: async () => ({ localUri: `file:///apps/My%20App.app/${assetId}.onnx` }),
    }),
  },
}));

const inputs = { input: { data: Float32Array.of(1, 2), dims: [2] } };

async function createInference() {
  const { createOnnxInference } = await import('./onnxInference');
  return createOnnxInference();
}

function getPackagePath(file) {
  return path.join(path.dirname(require.resolve('onnxruntime-react-native/package.json')), file);
}

beforeEach(() => {
  jest.resetModules();
  jest.resetAllMocks();
  delete globalThis.OrtApi;
  mockInstall.mockImplementation(() => {
    globalThis.OrtApi = {
      listSupportedBackends: () => [{ name: 'cpu' }],
      createInferenceSession: () => mockSession,
      initOrtOnce: (_logLevel, Tensor) =>
        mockSession.run.mockResolvedValue({ eye: new Tensor('float32', Float32Array.of(7), [1]) }),
    };
  });
});

describe('createOnnxInference', () => {
  test('does not load the native library before a model runs', async () => {
    await createInference();

    expect(mockInstall).not.toHaveBeenCalled();
  });

  test('returns the outputs by name', async () => {
    const { eye } = await (await createInference()).runModel('iris', inputs);

    expect([[...eye.data], eye.dims]).toEqual([[7], [1]]);
  });

  test('loads a model once, from a path without percent escapes', async () => {
    const inference = await createInference();

    await Promise.all([inference.runModel('iris', inputs), inference.runModel('iris', inputs)]);

    expect(mockSession.loadModel.mock.calls.map(([uri]) => uri)).toEqual([
      'file:///apps/My App.app/1.onnx',
    ]);
  });

  test('loads a model again after a failed load', async () => {
    const inference = await createInference();
    mockSession.loadModel.mockRejectedValueOnce(new Error('Load model failed'));
    await expect(inference.runModel('iris', inputs)).rejects.toThrow();

    await expect(inference.runModel('iris', inputs)).resolves.toHaveProperty('eye');
  });

  test('passes a view as a buffer that starts with its values', async () => {
    const input = { data: Float32Array.of(9, 1, 2).subarray(1), dims: [2] };

    await (await createInference()).runModel('iris', { input });

    const [feeds] = mockSession.run.mock.calls[0];
    expect([...new Float32Array(feeds.input.cpuData.buffer)]).toEqual([1, 2]);
  });
});

// From 1.29 the native library sends telemetry by default, and unpatched builds take the newest.
describe('the patched onnxruntime-react-native', () => {
  const gradleScript = readFileSync(getPackagePath('android/build.gradle'), 'utf8');

  test('is version 1.24.3', () => {
    expect(dependencies['onnxruntime-react-native']).toBe('1.24.3');
  });

  test('pins both Android libraries to 1.24.3', () => {
    const matches = [...gradleScript.matchAll(/onnxruntime-android(?:-qnn)?:(.+)@aar/g)];

    expect(matches.map(([, version]) => version)).toEqual(['1.24.3', '1.24.3']);
  });

  test('pins the iOS library to 1.24.3', () => {
    expect(readFileSync(getPackagePath('onnxruntime-react-native.podspec'), 'utf8')).toContain(
      'spec.dependency "onnxruntime-c", "1.24.3"',
    );
  });

  test('does not use the VersionNumber class that Gradle 9 removed', () => {
    expect(gradleScript).not.toContain('VersionNumber');
  });

  test('links for 16 KB memory pages', () => {
    expect(readFileSync(getPackagePath('android/CMakeLists.txt'), 'utf8')).toContain(
      '-Wl,-z,max-page-size=16384',
    );
  });

  test('has no unimodule.json, which would prevent Android autolinking', () => {
    expect(existsSync(getPackagePath('unimodule.json'))).toBe(false);
  });
});
