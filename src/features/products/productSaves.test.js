import { prepareProductSave } from './productSaves';

const VALUES = {
  kind: 'product',
  name: 'Beech chair',
  code: 'krz-1',
  unit: 'pcs',
  netPrice: '100',
  vatRate: '23',
};

test("reports a cached product's code in another letter case", () => {
  const { errors } = prepareProductSave(VALUES, { id: 'product-2' }, [
    { id: 'product-1', code: 'KRZ-1' },
  ]);

  expect(errors).toMatchObject([{ field: 'code' }]);
});

test('reports the ambiguous price 1,234', () => {
  const { errors } = prepareProductSave({ ...VALUES, netPrice: '1,234' }, { id: 'product-1' }, []);

  expect(errors).toEqual([{ field: 'netPrice', code: 'invalid_amount' }]);
});
