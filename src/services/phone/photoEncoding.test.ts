import { saveDownscaledJpeg } from './photoEncoding';

function createImages(width: number, height: number) {
  const resizedImage = {
    saveToTemporaryFileAsync: jest.fn().mockResolvedValue('/tmp/photo.jpg'),
    dispose: jest.fn(),
  };
  const image = { width, height, resizeAsync: jest.fn().mockResolvedValue(resizedImage) };
  return { image, resizedImage };
}

test.each([
  [4032, 3024, 1600, 1200],
  [2268, 4030, 900, 1600],
  [640, 480, 640, 480],
])('resizes %i×%i to %i×%i', async (width, height, expectedWidth, expectedHeight) => {
  const { image } = createImages(width, height);

  await saveDownscaledJpeg(image);

  expect(image.resizeAsync).toHaveBeenCalledWith(expectedWidth, expectedHeight);
});

test('resolves to a file URI', async () => {
  expect(await saveDownscaledJpeg(createImages(640, 480).image)).toBe('file:///tmp/photo.jpg');
});

test('disposes of the resized image when the write fails', async () => {
  const { image, resizedImage } = createImages(640, 480);
  resizedImage.saveToTemporaryFileAsync.mockRejectedValue(new Error('ENOSPC'));

  await expect(saveDownscaledJpeg(image)).rejects.toThrow('ENOSPC');

  expect(resizedImage.dispose).toHaveBeenCalled();
});
