import { convertPngToJpeg, saveDownscaledJpeg } from './photoEncoding';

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

describe('convertPngToJpeg', () => {
  function createImageFactory() {
    const pngImage = { width: 800, height: 600, dispose: jest.fn() };
    const opaqueImage = { ...createImages(800, 600).image, dispose: jest.fn() };
    const background = {
      renderIntoAsync: jest.fn().mockResolvedValue(opaqueImage),
      dispose: jest.fn(),
    };
    const imageFactory = {
      loadFromFileAsync: jest.fn().mockResolvedValue(pngImage),
      createBlankImageAsync: jest.fn().mockResolvedValue(background),
    };
    return { imageFactory, pngImage, background };
  }

  test('resolves to the URI of the JPEG', async () => {
    const { imageFactory } = createImageFactory();

    expect(await convertPngToJpeg(imageFactory, 'file:///tmp/a.png')).toBe('file:///tmp/photo.jpg');
  });

  test('draws the PNG over a white background of the same size', async () => {
    const { imageFactory, pngImage, background } = createImageFactory();
    const white = { r: 1, g: 1, b: 1, a: 1 };

    await convertPngToJpeg(imageFactory, 'file:///tmp/a.png');

    expect(imageFactory.createBlankImageAsync).toHaveBeenCalledWith(800, 600, true, white);
    expect(background.renderIntoAsync).toHaveBeenCalledWith(pngImage, 0, 0, 800, 600);
  });
});
