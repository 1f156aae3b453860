import { Skia } from '@shopify/react-native-skia';
import { createElement } from 'react';

import { appLifecycle } from './src/adapters/appLifecycle';
import { createDeviceAuthenticator } from './src/adapters/deviceAuthenticator';
import { expoCallbackClient } from './src/adapters/expoCallbackClient';
import { expoCamera } from './src/adapters/expoCamera';
import { expoClipboard } from './src/adapters/expoClipboard';
import { createExpoDevice } from './src/adapters/expoDevice';
import { expoFeedback } from './src/adapters/expoFeedback';
import { createExpoLinks } from './src/adapters/expoLinks';
import { expoNetwork } from './src/adapters/expoNetwork';
import { expoRandomBytes } from './src/adapters/expoRandom';
import { fonts } from './src/adapters/fonts';
import { createNfc } from './src/adapters/nfc';
import { createOnnxInference } from './src/adapters/onnxInference';
import { pdfPrinter } from './src/adapters/pdfPrinter';
import { photoPicker } from './src/adapters/photoPicker';
import { registerApp } from './src/adapters/registerApp';
import { createScreenProtection } from './src/adapters/screenProtection';
import { createSecureStorage } from './src/adapters/secureStorage';
import { shareSheet } from './src/adapters/shareSheet';
import { systemClock } from './src/adapters/systemClock';
import { createTemporaryFiles } from './src/adapters/temporaryFiles';
import { App } from './src/App';
import { createChipReader } from './src/emrtd/reader/createChipReader';
import type { Services } from './src/ports/services';
import { createFaceMatcher } from './src/services/face/createFaceMatcher';
import { createMrzScanner } from './src/services/mrz-scan/createMrzScanner';
import { createTextDetector } from './src/services/suggestions/createTextDetector';
import { createBundledTrustStore } from './src/services/trust/trustStore';
import { createValidationLog } from './src/services/validations/createValidationLog';
import { createAppStores } from './src/store/appStores';

const clock = systemClock;
const randomBytes = expoRandomBytes;
const inference = createOnnxInference();
const secureStorage = createSecureStorage();

const services: Services = {
  callbackClient: expoCallbackClient,
  camera: expoCamera,
  chipReader: createChipReader(createNfc(), randomBytes),
  clipboard: expoClipboard,
  clock,
  device: createExpoDevice(),
  deviceAuthenticator: createDeviceAuthenticator(),
  faceMatcher: createFaceMatcher(Skia, inference, clock, randomBytes),
  feedback: expoFeedback,
  fonts,
  lifecycle: appLifecycle,
  links: createExpoLinks(),
  mrzScanner: createMrzScanner(Skia, inference),
  network: expoNetwork,
  pdfPrinter,
  photoPicker,
  randomBytes,
  screenProtection: createScreenProtection(),
  secureStorage,
  shareSheet,
  skia: Skia,
  temporaryFiles: createTemporaryFiles(),
  textDetector: createTextDetector(Skia, inference),
  trustStore: createBundledTrustStore(),
  validationLog: createValidationLog({ secureStorage, clock, randomBytes }),
};

registerApp(createElement(App, { services, stores: createAppStores(services) }));
