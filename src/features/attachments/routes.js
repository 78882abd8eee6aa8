import { FileViewerScreen } from './screens/FileViewerScreen';

export const attachmentRoutes = {
  FileViewer: { component: FileViewerScreen },
};
