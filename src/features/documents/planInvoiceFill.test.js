import { getDefaultValues, getPresetValues } from './documentFormValues';
import { planInvoiceFill } from './planInvoiceFill';

const DEFAULT_VALUES = getDefaultValues({ today: '2027-01-12', currency: 'PLN' });
const INVOICE_VALUES = {
  type: 'invoice',
  title: 'Invoice FV 1',
  counterpartyId: null,
  docDate: '2027-01-08',
  amountGross: '1230.00',
  currency: 'EUR',
  dueDate: null,
  externalNumber: 'FV 1',
};

function planFill(typedValues, record) {
  return planInvoiceFill({
    values: { ...DEFAULT_VALUES, ...typedValues },
    invoiceValues: INVOICE_VALUES,
    replaceableValues: getPresetValues(DEFAULT_VALUES, record),
  });
}

test('replaces the defaults of an untouched form', () => {
  expect(planFill({})).toEqual({ filledValues: INVOICE_VALUES, conflictingValues: {} });
});

test('keeps the currency of a typed amount', () => {
  expect(planFill({ amountGross: '50' }).conflictingValues).toEqual({
    amountGross: '1230.00',
    currency: 'EUR',
  });
});

test('does not put the amount under another currency that the user chose', () => {
  expect(planFill({ currency: 'USD' }).filledValues).not.toHaveProperty('amountGross');
});

test('reports no conflict for the same amount in another spelling', () => {
  expect(planFill({ amountGross: '1 230', currency: 'EUR' }).conflictingValues).toEqual({});
});

test('keeps a typed due date when the invoice has none', () => {
  const { filledValues, conflictingValues } = planFill({ dueDate: '2027-02-01' });

  expect({ ...filledValues, ...conflictingValues }).not.toHaveProperty('dueDate');
});

test("treats a saved document's type and date as the user's input", () => {
  expect(planFill({}, { currency: null }).conflictingValues).toEqual({
    type: 'invoice',
    docDate: '2027-01-08',
  });
});
