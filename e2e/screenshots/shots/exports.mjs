export const shots = {
  documents: { route: 'Documents', steps: [{ tap: 'exports.title.documents' }] },
};
