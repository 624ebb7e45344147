import { createPricedItem } from '../../../test/app/createTestServices';
import { listFactKeys } from './factFields';

test('lists the essential fact first and the flaws last', () => {
  const item = createPricedItem({ factKeys: ['flaws', 'color', 'size'], essentialFactKey: 'size' });
  expect(listFactKeys(item)).toEqual(['size', 'color', 'flaws']);
});

test('includes a detected fact that the item type does not ask for', () => {
  const item = createPricedItem({ factKeys: ['flaws'], facts: { barcode: '4006381333931' } });
  expect(listFactKeys(item)).toEqual(['barcode', 'flaws']);
});

test('includes a field for proof of purchase for an often_faked item', () => {
  const item = createPricedItem({ factKeys: ['color', 'flaws'], cautions: ['often_faked'] });
  expect(listFactKeys(item)).toEqual(['color', 'included', 'flaws']);
});
