export const attachmentRoutes = {};
