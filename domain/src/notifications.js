export function markNotificationRead(notification, _input, { now }) {
  return { ...notification, readAt: notification.readAt ?? now };
}

/** A watermark stands for every earlier notification of its recipient too. */
export function markReadWatermark(notification, input, actor) {
  return { ...markNotificationRead(notification, input, actor), isReadWatermark: true };
}

/** Applies the watermarks, since a device has one before it has the records that it covers. */
export function listUnreadNotifications(notifications) {
  const watermarks = notifications.filter(notification => notification.isReadWatermark);
  const lastReadSequence = Math.max(0, ...watermarks.map(({ sequence }) => sequence));
  return notifications.filter(
    ({ readAt, sequence }) => readAt === null && sequence > lastReadSequence,
  );
}
