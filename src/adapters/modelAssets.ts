import { Asset } from 'expo-asset';

import faceDetection from '../../assets/models/face_detection.onnx';
import faceEmbedding from '../../assets/models/face_embedding.onnx';
import faceLandmark from '../../assets/models/face_landmark.onnx';
import iris from '../../assets/models/iris.onnx';
import textDetection from '../../assets/models/text_detection.onnx';
import textRecognition from '../../assets/models/text_recognition.onnx';
import type { ModelName } from '../ports/inference';

const assetIdByModel: Record<ModelName, number> = {
  face_detection: faceDetection,
  face_embedding: faceEmbedding,
  face_landmark: faceLandmark,
  iris,
  text_detection: textDetection,
  text_recognition: textRecognition,
};

/** The URI of a bundled model. On Android, the first call copies it from the APK to the cache. */
export async function getModelUri(model: ModelName): Promise<string> {
  const { localUri } = await Asset.fromModule(assetIdByModel[model]).downloadAsync();
  if (!localUri) throw new Error(`Asset of model ${model} has no localUri`);
  return localUri;
}
