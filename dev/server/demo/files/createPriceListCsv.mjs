const LINES = [
  'Code,Product,Net price (PLN)',
  'WA-T160,Warta table 160 cm,3490.00',
  'WA-T200,Warta table 200 cm,4190.00',
  'WA-C01,Warta chair,690.00',
  'WA-B160,Warta bed 160 cm,4590.00',
  'WA-W02,Warta two-door wardrobe,5290.00',
  'WA-D120,Warta desk 120 cm,2190.00',
];

export function createPriceListCsv() {
  const bytes = Buffer.from(`${LINES.join('\r\n')}\r\n`);
  return { fileName: 'Cennik Warta.csv', mimeType: 'text/csv', bytes };
}
