import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';

import { camera } from './camera';

const mockFiles = new Map();
const mockTakePicture = jest.fn();

jest.mock('expo-camera', () => {
  const { Component } = require('react');
  return {
    Camera: { getCameraPermissionsAsync: jest.fn() },
    CameraView: class CameraView extends Component {
      takePictureAsync = mockTakePicture;
      render = () => null;
    },
  };
});

jest.mock('expo-file-system', () => ({
  File: class {
    constructor(uri) {
      this.uri = uri;
    }
    get exists() {
      return mockFiles.has(this.uri);
    }
    bytes = async () => mockFiles.get(this.uri);
    delete = () => mockFiles.delete(this.uri);
  },
}));

function startCamera() {
  const onReady = jest.fn();
  render(<camera.Preview subject="mrz" isTorchOn={false} onReady={onReady} onError={jest.fn()} />);
  fireEvent(screen.UNSAFE_getByType(CameraView), 'cameraReady');
  return onReady.mock.calls[0][0];
}

beforeEach(() => {
  let isCapturing = false;
  mockTakePicture.mockImplementation(async () => {
    if (isCapturing) throw new Error('Camera is not ready yet');
    isCapturing = true;
    await Promise.resolve();
    isCapturing = false;
    mockFiles.set('file:///cache/Camera/still.jpg', Uint8Array.of(1, 2));
    return { uri: 'file:///cache/Camera/still.jpg' };
  });
});

test.each([
  [{ granted: true, status: 'granted', canAskAgain: true }, 'granted'],
  [{ granted: false, status: 'undetermined', canAskAgain: true }, 'undetermined'],
  [{ granted: false, status: 'denied', canAskAgain: true }, 'denied'],
  [{ granted: false, status: 'denied', canAskAgain: false }, 'blocked'],
])('the permission response %j is %s', async (response, expected) => {
  Camera.getCameraPermissionsAsync.mockResolvedValue(response);

  expect(await camera.getPermission()).toBe(expected);
});

test('a still is returned in memory and its file is deleted', async () => {
  const bytes = await startCamera().captureImage();

  expect([...bytes]).toEqual([1, 2]);
  expect(mockFiles.size).toBe(0);
});

test('a capture waits for the one in progress', async () => {
  const { captureImage } = startCamera();

  expect(await Promise.all([captureImage(), captureImage()])).toHaveLength(2);
});

test('a failed capture does not fail the next one', async () => {
  const { captureImage } = startCamera();
  mockTakePicture.mockRejectedValueOnce(new Error('Image could not be captured'));

  await expect(captureImage()).rejects.toThrow();
  expect([...(await captureImage())]).toEqual([1, 2]);
});
