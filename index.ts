import { Skia } from '@shopify/react-native-skia';
import { createElement } from 'react';

import { callbackClient } from './src/adapters/callbackClient';
import { camera } from './src/adapters/camera';
import { clipboard } from './src/adapters/clipboard';
import { clock } from './src/adapters/clock';
import { createDevice } from './src/adapters/device';
import { createDeviceAuthenticator } from './src/adapters/deviceAuthenticator';
import { feedback } from './src/adapters/feedback';
import { fonts } from './src/adapters/fonts';
import { lifecycle } from './src/adapters/lifecycle';
import { createLinks } from './src/adapters/links';
import { network } from './src/adapters/network';
import { createNfc } from './src/adapters/nfc';
import { createOnnxInference } from './src/adapters/onnxInference';
import { pdfPrinter } from './src/adapters/pdfPrinter';
import { photoPicker } from './src/adapters/photoPicker';
import { randomBytes } from './src/adapters/random';
import { registerApp } from './src/adapters/registerApp';
import { createScreenProtection } from './src/adapters/screenProtection';
import { createSecureStorage } from './src/adapters/secureStorage';
import { shareSheet } from './src/adapters/shareSheet';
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

const inference = createOnnxInference();
const secureStorage = createSecureStorage();

const services: Services = {
  callbackClient,
  camera,
  chipReader: createChipReader(createNfc(), randomBytes),
  clipboard,
  clock,
  device: createDevice(),
  deviceAuthenticator: createDeviceAuthenticator(),
  faceMatcher: createFaceMatcher(Skia, inference, clock, randomBytes),
  feedback,
  fonts,
  lifecycle,
  links: createLinks(),
  mrzScanner: createMrzScanner(Skia, inference),
  network,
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
