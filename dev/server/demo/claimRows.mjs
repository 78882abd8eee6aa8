const COMPANY_CARD = { paymentMethod: 'company_card' };
const CASH = { paymentMethod: 'cash' };
const SELLERS = {
  Accommodation: 'Hotel Centralny',
  Fuel: 'Stacja paliw Kalisz',
  Meals: 'Bistro Rynek',
  'Office supplies': 'Hurtownia Biurowa',
  'Training and events': 'Biuro Targów',
  Travel: 'Kasa biletowa Kalisz',
};

/** The paid claims that fill the spending report: days ago, claimant, title, then the amount in each category. */
// prettier-ignore
const PAID_CLAIMS = [
  [132, 'seller', 'Customer visits in Silesia', { Accommodation: '760.00', Fuel: '342.18', Meals: '94.00' }],
  [118, 'employee', 'Timber auction in Żywiec', { Accommodation: '310.00', Fuel: '268.55' }],
  [104, 'designer', 'Design festival in Łódź', { 'Training and events': '590.00', Travel: '124.00', Meals: '68.50' }],
  [91, 'seller', 'Hotel trade show in Kraków', { Accommodation: '980.00', 'Training and events': '420.00', Travel: '276.00' }],
  [77, 'employee', 'Assembly in Gniezno', { Fuel: '301.72', Meals: '186.00' }],
  [63, 'seller', 'Customer visits on the coast', { Accommodation: '645.00', Fuel: '412.90', Meals: '132.40' }],
  [52, 'receptionist', 'Toner and paper', { 'Office supplies': '389.99' }],
  [26, 'seller', 'Christmas visits to customers', { Fuel: '295.30', Meals: '348.00' }],
].map(([daysAgo, by, title, amounts]) => ({
  key: title, title, by, daysAgo,
  lines: Object.entries(amounts).map(([category, amountGross]) => ({ category, amountGross, seller: SELLERS[category] })),
  commands: [[daysAgo - 1, by, 'submit'], [daysAgo - 2, 'approver', 'approve'], [daysAgo - 6, 'admin', 'mark-paid']],
}));

/**
 * A line with a `seller` has a receipt, and one with a `route` is mileage. `commands` are
 * `[daysAgo, person, action, reason]`.
 */
// prettier-ignore
export const CLAIMS = [
  ...PAID_CLAIMS,
  { key: 'tradeFair', title: 'Trade fair in Poznań', by: 'employee', daysAgo: 2, commands: [], lines: [
    { category: 'Accommodation', amountGross: '390.00', vat: 8, seller: 'Hotel Mercure Poznań', ...COMPANY_CARD },
    { category: 'Travel', route: 'Kalisz – Poznań', distanceKm: '139' },
    { category: 'Meals', amountGross: '10.13', currency: 'EUR', exchangeRate: '4.25', seller: 'Expo Bistro' },
    { category: 'Training and events', description: 'Entry ticket', amountGross: '150.00', vat: 23, ...CASH },
  ] },
  { key: 'hotelVisit', title: 'Customer visit in Kołobrzeg', by: 'seller', daysAgo: 5, commands: [[3, 'seller', 'submit']], lines: [
    { category: 'Accommodation', amountGross: '412.00', vat: 8, seller: 'Hotel Bałtyk' },
    { category: 'Fuel', amountGross: '286.40', vat: 23, seller: 'Stacja paliw Wałcz', ...COMPANY_CARD },
    { category: 'Parking and tolls', amountGross: '24.00', vat: 23, ...CASH },
    { category: 'Parking and tolls', description: 'Hotel car park', amountGross: '24.00', vat: 23, ...CASH },
  ] },
  { key: 'samples', title: 'Fabric samples from Berlin', by: 'designer', daysAgo: 4, commands: [[1, 'designer', 'submit']], lines: [
    { category: 'Other', description: 'Upholstery samples', amountGross: '84.50', currency: 'EUR', exchangeRate: '4.2871', seller: 'Stoffhaus Berlin' },
  ] },
  { key: 'lunch', title: 'Lunch with the sawmill', by: 'employee', daysAgo: 9, lines: [
    { category: 'Meals', amountGross: '238.00', vat: 8, seller: 'Karczma Pod Skrzycznem' },
  ], commands: [[8, 'employee', 'submit'], [7, 'approver', 'reject', 'Please add who was at the lunch.']] },
  { key: 'stationery', title: 'Stamps and envelopes', by: 'receptionist', daysAgo: 12, lines: [
    { category: 'Office supplies', amountGross: '96.80', vat: 23, ...CASH },
  ], commands: [[11, 'receptionist', 'submit'], [10, 'approver', 'approve']] },
  { key: 'measuring', title: 'Measuring at the customer’s', by: 'employee', daysAgo: 14, lines: [
    { category: 'Travel', route: 'Kalisz – Łódź – Kalisz', distanceKm: '236' },
  ], commands: [[13, 'employee', 'submit'], [12, 'admin', 'approve']] },
  { key: 'course', title: 'Safety course', by: 'employee', daysAgo: 41, lines: [
    { category: 'Training and events', amountGross: '450.00', vat: 0, seller: 'Ośrodek Szkoleń BHP' },
  ], commands: [[40, 'employee', 'submit'], [39, 'approver', 'approve'], [33, 'admin', 'mark-paid']] },
  { key: 'conference', title: 'Sales conference in Warsaw', by: 'approver', daysAgo: 6, lines: [
    { category: 'Travel', description: 'Train, there and back', amountGross: '298.00', vat: 8, seller: 'Kasa biletowa Kalisz' },
  ], commands: [[4, 'approver', 'submit']] },
];
