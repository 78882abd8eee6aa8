const addAttachment = { tap: 'attachments.add' };
const takePhoto = { tap: 'attachments.sources.camera.title' };

export const shots = {
  sources: { route: 'DocumentForm', steps: [addAttachment] },
  camera: { route: 'DocumentForm', steps: [addAttachment, takePhoto] },
  'camera-denied': {
    route: 'DocumentForm',
    steps: [{ isCameraDenied: true }, addAttachment, takePhoto],
  },
  viewer: {
    endRoute: 'FileViewer',
    route: 'DocumentDetail',
    record: ['document', 'priceList'],
    steps: [{ tapText: 'Cennik Warta.csv' }],
  },
  'viewer-pdf': {
    endRoute: 'FileViewer',
    route: 'DocumentDetail',
    record: ['document', 'leaseAnnex'],
    steps: [{ tapText: 'Showroom lease annex.pdf' }],
  },
};
