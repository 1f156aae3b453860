import type { Services } from '../../src/ports/services';
import { createCameraStandIns, type CameraStandIns } from './cameraStandIns';
import { createChipStandIns, type ChipStandIns } from './chipStandIns';
import { createCoverStandIns, type CoverStandIns } from './coverStandIns';
import { createDeviceStandIns, type DeviceStandIns } from './deviceStandIns';
import { createFaceStandIns, type FaceStandIns } from './faceStandIns';
import { createLogStandIns, type LogStandIns } from './logStandIns';
import type { Host } from './standInContext';
import { createVerifyStandIns, type VerifyStandIns } from './verifyStandIns';

/** Each area's `scenario` store sets what its stand-ins do and records what they received. */
export interface StandIns {
  host: Host;
  services: Services;
  camera: CameraStandIns;
  chip: ChipStandIns;
  cover: CoverStandIns;
  device: DeviceStandIns;
  face: FaceStandIns;
  log: LogStandIns;
  verify: VerifyStandIns;
}

export function createStandIns(host: Host): StandIns {
  const device = createDeviceStandIns();
  const context = { ...host, clock: device.services.clock };
  const chip = createChipStandIns(context);
  const camera = createCameraStandIns(
    context,
    () => chip.scenario.getState().document === 'passport',
  );
  const cover = createCoverStandIns(context);
  const face = createFaceStandIns(context);
  const log = createLogStandIns(context);
  const verify = createVerifyStandIns(context);
  const services = {
    skia: host.skia,
    randomBytes: host.randomBytes,
    ...camera.services,
    ...chip.services,
    ...cover.services,
    ...device.services,
    ...face.services,
    ...log.services,
    ...verify.services,
  };
  return { host, services, camera, chip, cover, device, face, log, verify };
}
