import type { Valuation } from '@tagworth/contract';
import { fireEvent, screen, within } from '@testing-library/react-native';
import {
  createPricedItem,
  createTestServices,
  openItem,
  pressControl,
  type TestServices,
} from '../../../test/app';

let services: TestServices;
beforeEach(() => {
  services = createTestServices();
});

async function openShareTab(valuation: Partial<Valuation> = {}) {
  await openItem(services, createPricedItem(valuation));
  await pressControl('Share', 'tab');
}

function getCard() {
  return screen.getByTestId('share-card');
}

async function loadCardPhoto() {
  fireEvent(await within(getCard()).findByLabelText('Your photo of the item'), 'load');
}

test('shows the brand, the item name, the resale range and the disclaimer', async () => {
  await openShareTab();
  expect(getCard()).toHaveTextContent(
    /Tagworth.*Casio G-Shock GA-2100.*\$40 – \$60.*not an appraisal/,
  );
});

test.each<[Partial<Valuation>, RegExp]>([
  [{ cautions: ['often_faked'] }, /if genuine/],
  [{ cautions: ['hidden_value'] }, /Could be worth far more/],
  [{ quantity: 4 }, /for all 4/],
])('qualifies the range of an item with %j', async (valuation, expectedText) => {
  await openShareTab(valuation);
  expect(getCard()).toHaveTextContent(expectedText);
});

test('excludes the card from view flattening', async () => {
  await openShareTab();
  expect(getCard()).toHaveProp('collapsable', false);
});

test('disables sharing until the photo has loaded', async () => {
  await openShareTab();
  expect(screen.getByRole('button', { name: 'Share card' })).toBeDisabled();
});

test('shares the captured image under a plain file name', async () => {
  await openShareTab({ brand: 'AC/DC' });
  await loadCardPhoto();

  await pressControl('Share card');

  expect(services.device.shareSheet.shareFile).toHaveBeenCalledWith({
    uri: 'file:///cache/capture.png',
    fileName: 'tagworth-card.png',
    mimeType: 'image/png',
  });
});

test('shows an error when the capture fails', async () => {
  services.device.fileCache.captureView.mockRejectedValue(new Error('No space left on device'));
  await openShareTab();
  await loadCardPhoto();

  await pressControl('Share card');

  expect(await screen.findByText(/The card couldn’t be shared/)).toBeOnTheScreen();
});
