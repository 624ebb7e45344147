import { PHOTO_LONG_EDGE } from '@tagworth/contract';
import { Platform } from 'react-native';
import { createPhotoLibrary } from './createPhotoLibrary';

const PNG_RESPONSE = { assets: [{ uri: 'file:///tmp/a.png', type: 'image/png' }] };

const convertPngToJpeg = async pngUri => `${pngUri}.jpg`;

afterEach(() => jest.restoreAllMocks());

function pickPhoto(response) {
  return createPhotoLibrary(async () => response, convertPngToJpeg).pickPhoto();
}

test.each([
  [
    { assets: [{ uri: 'file:///tmp/a.jpg', type: 'image/jpg' }] },
    { status: 'picked', uri: 'file:///tmp/a.jpg' },
  ],
  [{ didCancel: true }, { status: 'canceled' }],
  [{ errorCode: 'permission' }, { status: 'denied' }],
])('maps the response %j to %j', async (response, expected) => {
  expect(await pickPhoto(response)).toEqual(expected);
});

test("rejects with the picker's error message", async () => {
  const response = { errorCode: 'others', errorMessage: 'Unsupported file type' };

  await expect(pickPhoto(response)).rejects.toThrow('Unsupported file type');
});

test('rejects a response without an asset', async () => {
  await expect(pickPhoto({ assets: [] })).rejects.toThrow('no asset URI');
});

test('limits both dimensions to PHOTO_LONG_EDGE', async () => {
  const launchPicker = jest.fn().mockResolvedValue({ didCancel: true });

  await createPhotoLibrary(launchPicker, convertPngToJpeg).pickPhoto();

  expect(launchPicker).toHaveBeenCalledWith(
    expect.objectContaining({ maxWidth: PHOTO_LONG_EDGE, maxHeight: PHOTO_LONG_EDGE }),
  );
});

test('converts a picked PNG to JPEG', async () => {
  expect(await pickPhoto(PNG_RESPONSE)).toEqual({ status: 'picked', uri: 'file:///tmp/a.png.jpg' });
});

test('keeps a picked PNG below Android API level 26', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(25);

  expect(await pickPhoto(PNG_RESPONSE)).toEqual({ status: 'picked', uri: 'file:///tmp/a.png' });
});
