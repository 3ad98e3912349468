import { PixelRatio } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { captureView } from '../../../src/services/native/captureView';
import { setPlatform } from './support/platform';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const VIEW = {};
const PIXEL_SIZE = { width: 1080, height: 600 };

it.each([
  ['points', 'ios', { width: 360, height: 200 }],
  ['pixels', 'android', PIXEL_SIZE],
])('requests a base64 PNG sized in %s on %s', async (_unit, platform, expectedSize) => {
  setPlatform(platform);
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);

  await captureView(VIEW, PIXEL_SIZE);

  expect(captureRef).toHaveBeenLastCalledWith(VIEW, {
    format: 'png',
    result: 'base64',
    ...expectedSize,
  });
});

it('rejects when captureRef throws synchronously', async () => {
  captureRef.mockImplementationOnce(() => {
    throw new Error('RNViewShot is undefined');
  });

  await expect(captureView(VIEW, PIXEL_SIZE)).rejects.toThrow('RNViewShot is undefined');
});
