function chooseFile(text) {
  const file = { name: 'firmy.csv', mimeType: 'text/csv', buffer: Buffer.from(text) };
  return { tap: 'imports.chooseFile', file };
}

export const shots = {
  start: { route: 'Import', user: 'admin' },
  preview: {
    endRoute: 'ImportFile',
    route: 'Import',
    user: 'admin',
    steps: [chooseFile('Nazwa;NIP\nStolarnia Wiór;\nTapicer Kalisz;123\n')],
  },
  rejected: {
    endRoute: 'ImportFile',
    route: 'Import',
    user: 'admin',
    steps: [chooseFile('Nazwa;NIP\n')],
  },
};
