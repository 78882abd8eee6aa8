import { format } from 'date-fns/format';

/** Follows the naming of camera apps, which reads the same in every language. */
export function createPhotoFileName(takenAt) {
  return `IMG_${format(takenAt, 'yyyyMMdd_HHmmss')}.jpg`;
}
