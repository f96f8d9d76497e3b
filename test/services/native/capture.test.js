import { NativeModules, PixelRatio } from 'react-native';
// The library's JavaScript runs unchanged, as on iOS. It reads its native module on import.
const captureRef = jest.fn(async () => '');
NativeModules.RNViewShot = { captureRef };
const { capture } = require('../../../src/services/native/capture');

const VIEW_REF = { current: 7 };
const PIXEL_SIZE = { width: 1080, height: 1350 };

test('requests a base64 PNG', async () => {
  await capture.captureView(VIEW_REF, PIXEL_SIZE);

  expect(captureRef).toHaveBeenLastCalledWith(
    VIEW_REF.current,
    expect.objectContaining({ format: 'png', result: 'base64' }),
  );
});

test('converts the pixel size to the points that iOS expects', async () => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);

  await capture.captureView(VIEW_REF, PIXEL_SIZE);

  expect(captureRef).toHaveBeenLastCalledWith(
    VIEW_REF.current,
    expect.objectContaining({ width: 360, height: 450 }),
  );
});

test('rejects when the view is not mounted', async () => {
  await expect(capture.captureView({ current: null }, PIXEL_SIZE)).rejects.toThrow(
    'failed to resolve view',
  );
});
