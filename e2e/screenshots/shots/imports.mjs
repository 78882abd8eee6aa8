import { randomUUID } from 'node:crypto';

const fileScreen = { route: 'Import', endRoute: 'ImportFile', user: 'admin' };

function createFile(content) {
  return { name: 'dane.csv', mimeType: 'text/csv', buffer: Buffer.from(content) };
}

function chooseFile(content) {
  return { tap: 'imports.chooseFile', file: createFile(content) };
}

/** Each capture imports a product with a new code. It is archived, so no other shot lists it. */
const choosePriceList = {
  tap: 'imports.chooseFile',
  get file() {
    return createFile(
      [
        'Code;Name;Unit;Net price;VAT rate;Active',
        `${randomUUID()};Stołek sosnowy;szt.;89;23;No`,
        'BIU-160R;Biurko z regulacją wysokości;szt.;2740;23;Yes',
        'REG-90;Regał dębowy;szt.;1,234;23;Yes',
      ].join('\n'),
    );
  },
};

export const shots = {
  start: { route: 'Import', user: 'admin' },
  offline: { route: 'Import', user: 'admin', network: 'offline' },
  progress: { ...fileScreen, network: 'stalled', steps: [chooseFile('Nazwa\nStolarnia Wiór\n')] },
  error: { ...fileScreen, network: 'failing', steps: [chooseFile('Nazwa\nStolarnia Wiór\n')] },
  preview: {
    ...fileScreen,
    steps: [chooseFile('Nazwa;NIP\nStolarnia Wiór;\nTapicer Kalisz;123\n')],
  },
  'missing-column': { ...fileScreen, steps: [chooseFile('Podmiot;NIP\nStolarnia Wiór;\n')] },
  encoding: { ...fileScreen, steps: [chooseFile(Buffer.from('Nazwa\nWi\xF3r\n', 'latin1'))] },
  rejected: { ...fileScreen, steps: [chooseFile('Nazwa;NIP\n')] },
  result: {
    ...fileScreen,
    steps: [{ tap: 'imports.kinds.products.label' }, choosePriceList, { tap: 'imports.start_one' }],
  },
};
