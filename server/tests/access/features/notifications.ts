export const OPEN = `
  GET /notifications, GET /notifications/unread, POST /notifications/read, GET /me/notifications, PATCH /me/notifications
  POST /devices, sync
`;
