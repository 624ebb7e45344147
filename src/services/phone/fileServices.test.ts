import { constants, existsSync } from 'node:fs';
import {
  copyFile,
  mkdir,
  mkdtemp,
  readdir,
  readFile,
  rename,
  rm,
  stat,
  unlink,
  writeFile,
} from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { Platform } from 'react-native';
import { createFileCache } from './createFileCache';
import { createPhotoStore } from './createPhotoStore';
import { createShareSheet } from './createShareSheet';
import { getCacheDirectory } from './files';

/** blob-util's `fs` on Node's, with the stricter behavior of the two platforms for each call. */
function createFileSystem(containerDirectory: string) {
  return {
    dirs: {
      DocumentDir: `${containerDirectory}/Documents`,
      CacheDir: `${containerDirectory}/Caches`,
    },
    exists: async path => existsSync(path),
    isDir: async path => (await stat(path)).isDirectory(),
    ls: readdir,
    mkdir: path => mkdir(path, { recursive: true }),
    unlink: path => rm(path, { recursive: true }),
    cp: (source, destination) => copyFile(source, destination, constants.COPYFILE_EXCL),
  };
}

let rootDirectory: string;
let fs: ReturnType<typeof createFileSystem>;

beforeEach(async () => {
  // The space makes a path differ from its percent-encoded URI.
  rootDirectory = await mkdtemp(`${tmpdir()}/tagworth files-`);
  fs = createFileSystem(`${rootDirectory}/container`);
  await mkdir(fs.dirs.DocumentDir, { recursive: true });
  await mkdir(fs.dirs.CacheDir);
  await mkdir(`${rootDirectory}/container/tmp`);
});

afterEach(async () => {
  jest.restoreAllMocks();
  await rm(rootDirectory, { recursive: true });
});

async function createSourceFile(content = 'content'): Promise<string> {
  await writeFile(`${rootDirectory}/source`, content);
  return pathToFileURL(`${rootDirectory}/source`).href;
}

function readUri(uri: string): Promise<string> {
  return readFile(fileURLToPath(uri), 'utf8');
}

describe('photo store', () => {
  test('keeps a photo after its temporary source is deleted', async () => {
    const store = createPhotoStore(fs);
    const sourceUri = await createSourceFile();
    await store.savePhoto(sourceUri, 'a.jpg');

    await unlink(fileURLToPath(sourceUri));

    expect(await readUri(await store.getPhotoUri('a.jpg'))).toBe('content');
  });

  test("finds a photo after the app's container moves", async () => {
    await createPhotoStore(fs).savePhoto(await createSourceFile(), 'a.jpg');

    await rename(`${rootDirectory}/container`, `${rootDirectory}/moved`);

    const movedStore = createPhotoStore(createFileSystem(`${rootDirectory}/moved`));
    expect(await readUri(await movedStore.getPhotoUri('a.jpg'))).toBe('content');
  });

  test('overwrites a photo of the same name', async () => {
    const store = createPhotoStore(fs);
    await store.savePhoto(await createSourceFile('first'), 'a.jpg');

    await store.savePhoto(await createSourceFile('second'), 'a.jpg');

    expect(await readUri(await store.getPhotoUri('a.jpg'))).toBe('second');
  });

  test('deletes a photo', async () => {
    const store = createPhotoStore(fs);
    await store.savePhoto(await createSourceFile(), 'a.jpg');

    await store.deletePhoto('a.jpg');

    await expect(readUri(await store.getPhotoUri('a.jpg'))).rejects.toThrow('ENOENT');
  });

  test('deletes all photos', async () => {
    const store = createPhotoStore(fs);
    await store.savePhoto(await createSourceFile(), 'a.jpg');

    await store.deleteAllPhotos();

    expect(await readdir(fs.dirs.DocumentDir)).toEqual([]);
  });

  test('ignores the deletion of a missing photo', async () => {
    await expect(createPhotoStore(fs).deletePhoto('a.jpg')).resolves.toBeUndefined();
  });

  test('describes an upload with a file URI, a name and a type', async () => {
    expect(await createPhotoStore(fs).createUpload('a.jpg')).toEqual({
      uri: expect.stringMatching(/^file:\/\/\/.*\/a\.jpg$/),
      name: 'a.jpg',
      type: 'image/jpeg',
    });
  });
});

describe('file cache', () => {
  function downloadWithStatus(status: number) {
    const config = ({ path }) => ({
      async fetch() {
        await mkdir(dirname(path), { recursive: true });
        await writeFile(path, 'response body');
        return { info: () => ({ status }) };
      },
    });
    return createFileCache({ fs, config }, jest.fn()).downloadFile(
      'https://tagworth.invalid',
      'report.pdf',
    );
  }

  test('resolves to the URI of the downloaded file', async () => {
    expect(await readUri(await downloadWithStatus(200))).toBe('response body');
  });

  test('discards the body of an HTTP error', async () => {
    await expect(downloadWithStatus(404)).rejects.toThrow('HTTP status 404');

    expect(existsSync(`${getCacheDirectory(fs)}/downloads/report.pdf`)).toBe(false);
  });

  test.each([
    ['URI', uri => uri],
    ['path', fileURLToPath],
  ])('moves a capture, returned as a %s, into the cache', async (_kind, convertUri) => {
    const sourceUri = await createSourceFile();

    const uri = await createFileCache({ fs }, async () => convertUri(sourceUri)).captureView({});

    expect(await readUri(uri)).toBe('content');
    expect(existsSync(fileURLToPath(sourceUri))).toBe(false);
  });

  test('deleteAllFiles deletes downloads', async () => {
    const uri = await downloadWithStatus(200);

    await createFileCache({ fs }, jest.fn()).deleteAllFiles();

    expect(existsSync(fileURLToPath(uri))).toBe(false);
  });

  test.each([
    ['ios', 'tmp'],
    ['android', 'Caches'],
  ])(
    "deleteAllFiles on %s deletes temporary photos but no library's directory",
    async (platform, directoryName) => {
      jest.replaceProperty(Platform, 'OS', platform);
      const directory = `${rootDirectory}/container/${directoryName}`;
      await writeFile(`${directory}/photo.jpg`, 'content');
      await mkdir(`${directory}/library`);

      await createFileCache({ fs }, jest.fn()).deleteAllFiles();

      expect(await readdir(directory)).toEqual(['library']);
    },
  );
});

describe('share sheet', () => {
  async function shareCard(open) {
    const file = { uri: await createSourceFile(), fileName: 'card #1.png', mimeType: 'image/png' };
    return createShareSheet({ open }, fs).shareFile(file);
  }

  test('shares a copy in the internal cache, named fileName', async () => {
    const open = jest.fn();

    await shareCard(open);

    const [{ url }] = open.mock.calls[0];
    expect(fileURLToPath(url)).toBe(`${fs.dirs.CacheDir}/tagworth/shared/card #1.png`);
    expect(await readUri(url)).toBe('content');
  });

  test('disables the rejection on cancel', async () => {
    const open = jest.fn();

    await shareCard(open);

    expect(open).toHaveBeenCalledWith(expect.objectContaining({ failOnCancel: false }));
  });
});
