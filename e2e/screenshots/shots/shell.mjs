export const shots = {
  crash: {
    route: 'Documents',
    steps: [{ isIdGeneratorFailing: true }, { tap: 'documents.list.add' }],
  },
};
