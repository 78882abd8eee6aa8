import { PendingBadge } from '../../components/PendingBadge';
import { AwaitingBadge } from '../bookings/AwaitingBadge';

export function EventPendingBadge({ event }) {
  return event.resourceId ? <AwaitingBadge /> : <PendingBadge />;
}
