const addAttachment = { tap: 'attachments.add' };
// Taking a photo outlasts the quiet period, and a tap waits for its target.
const waitForReview = { tap: 'attachments.camera.reviewHint' };
const takePhoto = { tap: 'attachments.sources.camera.title' };

const remoteFile = {
  endRoute: 'FileViewer',
  route: 'DocumentDetail',
  record: ['document', 'stocktaking'],
  steps: [{ tapText: 'Stocktaking schedule.pdf' }],
};
const invoice = {
  endRoute: 'FileViewer',
  route: 'DocumentDetail',
  record: ['document', 'lacquer'],
  steps: [{ tapText: 'FV 18-01-27.xml' }],
};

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
  'camera-review': {
    route: 'DocumentForm',
    steps: [addAttachment, takePhoto, { tap: 'attachments.camera.shutter' }, waitForReview],
  },
  invoice,
  'invoice-end': { ...invoice, steps: [...invoice.steps, { isScrolledToEnd: true }] },
  'viewer-error': { ...remoteFile, network: 'failing' },
  // After the error, because the stalled download can finish later and cache the file.
  'viewer-loading': { ...remoteFile, network: 'stalled' },
  'viewer-offline': { ...remoteFile, network: 'offline' },
};
