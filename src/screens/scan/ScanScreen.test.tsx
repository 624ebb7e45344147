import { act, screen, waitFor } from '@testing-library/react-native';
import {
  createTestServices,
  pressControl,
  readStoredState,
  renderApp,
  type TestServices,
} from '../../../test/app';
import { QUOTA } from '../../../test/stand-in-backend/responses';
import { createDraft } from '../../domain';
import { ApiError } from '../../services';
import { itemAdded, selectItems } from '../../store';

const RESALE_RANGE = '$40 – $60';

let services: TestServices;
beforeEach(() => {
  services = createTestServices();
});

async function openScan() {
  await renderApp(services);
  await pressControl('Scan an item');
}

async function scanPhoto() {
  await openScan();
  await pressControl('Take photo');
}

async function readStoredItems() {
  return selectItems(await readStoredState(services));
}

function stallUpload() {
  services.api.createValuation.mockReturnValue(new Promise(() => {}));
}

describe('a successful scan', () => {
  test.each(['Take photo', 'Choose a photo'])('from "%s" shows the result', async control => {
    await openScan();
    await pressControl(control);
    expect(await screen.findByText(RESALE_RANGE)).toBeOnTheScreen();
  });

  test('updates the scans left on Home', async () => {
    await openScan();
    services.api.getQuota.mockResolvedValue({ ...QUOTA, scansUsed: 1, scansLeft: 4 });

    await pressControl('Take photo');
    await pressControl('Back');

    expect(await screen.findByText('4 free scans left')).toBeOnTheScreen();
  });

  test('leads to the camera with "Scan next"', async () => {
    await scanPhoto();
    await pressControl('Scan next');
    expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
  });
});

describe('an upload', () => {
  test('starts after the draft and its photo are stored', async () => {
    stallUpload();

    await scanPhoto();

    const [draft] = await readStoredItems();
    expect(services.device.storedPhotos.has(draft.photoName)).toBe(true);
  });

  test('is aborted by Cancel', async () => {
    stallUpload();
    await scanPhoto();
    await waitFor(() => expect(services.api.createValuation).toHaveBeenCalled());

    await pressControl('Cancel');

    const [, { signal }] = services.api.createValuation.mock.lastCall!;
    expect(signal.aborted).toBe(true);
  });

  test('is retried with the same idempotency key', async () => {
    services.api.createValuation.mockRejectedValueOnce(new ApiError('internal_error'));
    await scanPhoto();

    await pressControl('Try again');
    await screen.findByText(RESALE_RANGE);

    const [[, firstOptions], [, secondOptions]] = services.api.createValuation.mock.calls;
    expect(secondOptions.idempotencyKey).toBe(firstOptions.idempotencyKey);
  });
});

describe('a rejected photo', () => {
  test.each([
    [new ApiError('not_identified'), /No item found/],
    [new ApiError('not_identified', 'Too dark', 'too_dark'), /too dark/],
    [new ApiError('unreadable_photo'), /can’t be read as a photo/],
    [new ApiError('photo_too_large'), /too large/],
  ])('names the cause of %s', async (error, expectedText) => {
    services.api.createValuation.mockRejectedValue(error);
    await scanPhoto();
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('leaves no draft and no photo', async () => {
    services.api.createValuation.mockRejectedValue(new ApiError('not_identified'));

    await scanPhoto();
    await pressControl('Retake photo');

    expect(await readStoredItems()).toEqual([]);
    expect(services.device.storedPhotos.size).toBe(0);
  });
});

describe('a draft', () => {
  test('captured offline is not sent on reconnection', async () => {
    services.device.setNetworkConnected(false);
    await scanPhoto();
    await screen.findByText('Saved as a draft');

    await act(async () => services.device.setNetworkConnected(true));

    expect(await readStoredItems()).toMatchObject([{ valuation: null }]);
    expect(services.api.createValuation).not.toHaveBeenCalled();
  });

  test('is sent with no scans left, since the server may replay its valuation', async () => {
    services.api.getQuota.mockResolvedValue({ ...QUOTA, scansUsed: 5, scansLeft: 0 });
    await renderApp(services, [itemAdded(createDraft())]);

    await pressControl(/Saved photo/);
    await pressControl('Price it now');

    expect(await screen.findByText(RESALE_RANGE)).toBeOnTheScreen();
  });
});

describe('the capture step', () => {
  test('turns the torch on', async () => {
    await openScan();
    await pressControl('Light', 'switch');
    expect(services.device.CameraView.mock.lastCall![0].isTorchOn).toBe(true);
  });

  test('links to the system settings when the camera is blocked', async () => {
    services.device.permissions.requestCamera.mockResolvedValue('blocked');
    await openScan();

    await pressControl('Open settings');

    expect(services.device.permissions.openSettings).toHaveBeenCalled();
  });

  test('keeps the library available when the camera is blocked', async () => {
    services.device.permissions.requestCamera.mockResolvedValue('blocked');
    await openScan();

    await pressControl('Choose a photo');

    expect(await screen.findByText(RESALE_RANGE)).toBeOnTheScreen();
  });

  test('explains a denied library permission', async () => {
    services.device.photoLibrary.pickPhoto.mockResolvedValue({ status: 'denied' });
    await openScan();

    await pressControl('Choose a photo');

    expect(screen.getByText(/isn’t allowed to open your photos/)).toBeOnTheScreen();
  });

  test('reports a photo that cannot be stored', async () => {
    services.device.photoStore.savePhoto.mockRejectedValue(new Error('Disk full'));
    await scanPhoto();
    expect(screen.getByText(/The photo couldn’t be saved/)).toBeOnTheScreen();
  });
});
