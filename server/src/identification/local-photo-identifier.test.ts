import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { Catalog } from '../catalog/catalog';
import { readCatalog } from '../catalog/read-catalog';
import { decodePhoto } from '../media/decode-photo';
import { readDemoPhoto } from '../media/demo-photo';
import { SERVER_DIRECTORY } from '../server-paths';
import { InferencePool } from './inference-pool';
import { LocalPhotoIdentifier } from './local-photo-identifier';
import { createPipeline, renderPipeline } from './observation/image-operations';

const CASIO_WATCH = { itemType: 'wristwatch', brand: 'Casio', model: 'F-91W' };

let identifier;
beforeAll(async () => {
  identifier = new LocalPhotoIdentifier(await InferencePool.start(), new Catalog(readCatalog()));
});
afterAll(() => identifier.onApplicationShutdown());

async function readPicture(name) {
  return decodePhoto(
    await readFile(path.join(SERVER_DIRECTORY, '../test/fixtures/photos', `${name}.jpg`)),
  );
}

async function identifyPicture(name) {
  const result = await identifier.identifyItem(await readPicture(name));
  return result.identification ?? result;
}

describe('LocalPhotoIdentifier with the real models', () => {
  it('identifies the demo picture', async () => {
    const result = await identifier.identifyItem(await decodePhoto(await readDemoPhoto()));
    expect(result.identification).toMatchObject(CASIO_WATCH);
  });

  it.each([90, 180])('reads a watch that is turned by %i degrees', async angle => {
    const image = await renderPipeline(createPipeline(await readPicture('watch')).rotate(angle));
    expect((await identifier.identifyItem(image)).identification).toMatchObject(CASIO_WATCH);
  });

  it('reads the title and author of a book', async () => {
    expect(await identifyPicture('book')).toMatchObject({
      itemType: 'book',
      model: 'Pride and Prejudice',
      facts: { author: 'Jane Austen' },
    });
  });

  it('reads an ISBN', async () => {
    expect((await identifyPicture('book-barcode')).facts.isbn).toBe('9780141439518');
  });

  it('reads a rating plate of a brand that the catalog lacks', async () => {
    expect(await identifyPicture('label')).toMatchObject({
      itemType: 'electric_kettle',
      brand: 'Velmora',
      model: 'EK-1740',
    });
  });

  it('completes a T-shirt from a close-up of its label', async () => {
    const result = await identifier.refineFromCloseUp(
      await readPicture('t-shirt-label'),
      await identifyPicture('t-shirt'),
    );
    expect(result.identification).toMatchObject({
      itemType: 't_shirt',
      brand: 'Patagonia',
      facts: { color: 'blue', size: 'M' },
    });
  });

  it.each([
    ['wall', 'no_item'],
    ['dark', 'too_dark'],
    ['blurred', 'blurred'],
  ])('refuses %s.jpg as %s', async (name, cause) => {
    expect(await identifyPicture(name)).toEqual({ status: 'not_identified', cause });
  });

  it.each([
    [1, 1],
    [1600, 1],
  ])('refuses a blank image of %i x %i pixels', async (width, height) => {
    const data = new Uint8Array(width * height * 3).fill(200);
    expect((await identifier.identifyItem({ data, width, height })).status).toBe('not_identified');
  });

  it('rejects when the signal aborts during inference', async () => {
    const controller = new AbortController();
    const result = identifier.identifyItem(await readPicture('wall'), controller.signal);
    controller.abort();
    await expect(result).rejects.toMatchObject({ name: 'AbortError' });
  });
});
