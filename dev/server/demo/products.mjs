import { createProduct } from '../../../server/src/modules/products/service.js';

/** Code, name, kind, unit, net price, VAT rate. */
const PRODUCT_ROWS = [
  ['BIU-140', 'Biurko dębowe 140 × 70 cm', 'product', 'szt.', '1890.00', '23'],
  ['BIU-160R', 'Biurko z regulacją wysokości', 'product', 'szt.', '2740.00', '23'],
  ['BLA-40', 'Blat dębowy 40 mm', 'product', 'm²', '689.50', '23'],
  ['KOM-3', 'Komoda z trzema szufladami', 'product', 'szt.', '1460.00', '23'],
  ['KRZ-01', 'Krzesło bukowe Warta', 'product', 'szt.', '349.00', '23'],
  ['KRZ-07', 'Krzesło tapicerowane Noteć', 'product', 'szt.', '529.00', '23'],
  ['LAW-180', 'Ławka jesionowa 180 cm', 'product', 'szt.', '980.00', '23'],
  ['LOZ-160', 'Łóżko hotelowe 160 × 200 cm', 'product', 'szt.', '2350.00', '23'],
  ['REG-5', 'Regał biblioteczny', 'product', 'szt.', '1120.00', '23'],
  ['STO-240', 'Stół konferencyjny 240 cm', 'product', 'szt.', '4980.00', '23'],
  ['SZA-NOC', 'Szafka nocna orzechowa', 'product', 'szt.', '415.00', '23'],
  ['U-DOS', 'Dostawa z wniesieniem', 'service', 'km', '3.20', '23'],
  ['U-MON', 'Montaż u klienta', 'service', 'godz.', '140.00', '23'],
  ['U-PRO', 'Projekt wnętrza', 'service', 'm²', '95.00', '23'],
  ['U-ZAB', 'Zabudowa kuchenna na wymiar', 'service', 'mb', '2100.00', '8'],
];

export function planProducts({ timeline, getId }) {
  for (const [code, name, kind, unit, netPrice, vatRate] of PRODUCT_ROWS) {
    const product = { id: getId('product', code), code, name, kind, unit, netPrice, vatRate };
    timeline.addAction({
      daysAgo: 135,
      by: 'admin',
      runAction: context => createProduct(context, product),
    });
  }
}
