import { createHash } from 'node:crypto';
import { mkdirSync, mkdtempSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import type { ModelName } from '../../src/ports/inference';
import { resolveArgumentPath, runCommand } from '../support/command';
import { PROJECT_DIRECTORY } from '../support/projectDirectory';
import { compareModels } from './compareModels';
import { convertTfjs, type TfjsGraphModel } from './convertTfjs';
import { convertTflite } from './convertTflite';
import { editTextDetection, editTextRecognition } from './editTextModels';
import { downloadPackage, modelPackages } from './modelSources';

type ModelFiles = Record<`${ModelName}.onnx` | 'text_recognition_classes.json', Uint8Array>;

/** Byte ranges of the two TFLite files in MediaPipe's packed assets. */
const FACE_DETECTION_RANGE = [3_757_224, 3_986_256] as const;
const FACE_LANDMARK_RANGE = [2_495_952, 3_737_848] as const;
const MAX_OUTPUT_DIFFERENCE = 0.001;

function buildModelFiles(downloadDirectory: string): ModelFiles {
  const readFaceMeshFile = downloadPackage(modelPackages.faceMesh, downloadDirectory);
  const readEmbeddingFile = downloadPackage(modelPackages.faceEmbedding, downloadDirectory);
  const readIrisFile = downloadPackage(modelPackages.iris, downloadDirectory);
  const readTextFile = downloadPackage(modelPackages.text, downloadDirectory);

  const packedAssets = readFaceMeshFile('face_mesh_solution_packed_assets.data');
  const detection = packedAssets.subarray(...FACE_DETECTION_RANGE);
  const landmark = packedAssets.subarray(...FACE_LANDMARK_RANGE);
  const embedding = readEmbeddingFile('android/src/main/assets/MobileFaceNet.tflite');
  const irisGraph = JSON.parse(readIrisFile('models/iris.json').toString()) as TfjsGraphModel;
  const recognition = editTextRecognition(
    readTextFile('assets/ch_PP-OCRv4_rec_infer.onnx'),
    readTextFile('assets/ppocr_keys_v1.txt').toString(),
  );

  return {
    'face_detection.onnx': convertTflite(detection, 'BlazeFace', ['regressors', 'scores']),
    'face_landmark.onnx': convertTflite(landmark, 'FaceMesh', ['mesh', 'presence']),
    'face_embedding.onnx': convertTflite(embedding, 'MobileFaceNet', ['embedding']),
    'iris.onnx': convertTfjs(irisGraph, readIrisFile('models/iris.bin'), 'Iris', 'eye'),
    'text_detection.onnx': editTextDetection(readTextFile('assets/ch_PP-OCRv4_det_infer.onnx')),
    'text_recognition.onnx': recognition.model,
    'text_recognition_classes.json': Buffer.from(JSON.stringify(recognition.classes)),
  };
}

/** A running bundler or test never reads a partial file. */
function writeFileAtomically(filePath: string, bytes: Uint8Array): void {
  writeFileSync(`${filePath}.partial`, bytes);
  renameSync(`${filePath}.partial`, filePath);
}

async function assertSameOutputs(modelPath: string, referenceDirectory: string): Promise<void> {
  const fileName = path.basename(modelPath);
  const difference = await compareModels(modelPath, path.join(referenceDirectory, fileName));
  const summary = `${fileName} differs from the reference by at most ${difference}`;
  if (!(difference <= MAX_OUTPUT_DIFFERENCE)) {
    throw new Error(`${summary}, expected ${MAX_OUTPUT_DIFFERENCE}`);
  }
  console.log(summary);
}

runCommand(async () => {
  const { values } = parseArgs({
    options: { output: { type: 'string' }, compare: { type: 'string' } },
  });
  const outputDirectory = resolveArgumentPath(
    values.output ?? path.join(PROJECT_DIRECTORY, 'assets/models'),
  );
  mkdirSync(outputDirectory, { recursive: true });

  const downloadDirectory = mkdtempSync(path.join(tmpdir(), 'sigilo-models-'));
  try {
    for (const [fileName, bytes] of Object.entries(buildModelFiles(downloadDirectory))) {
      const filePath = path.join(outputDirectory, fileName);
      writeFileAtomically(filePath, bytes);
      console.log(`${createHash('sha256').update(bytes).digest('hex')}  ${fileName}`);
      if (values.compare && fileName.endsWith('.onnx')) {
        await assertSameOutputs(filePath, resolveArgumentPath(values.compare));
      }
    }
  } finally {
    rmSync(downloadDirectory, { recursive: true });
  }
});
