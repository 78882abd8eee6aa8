import { CalendarScreen } from './screens/CalendarScreen';
import { EventDetailScreen } from './screens/EventDetailScreen';
import { EventFormScreen } from './screens/EventFormScreen';

export const calendarRoutes = {
  Calendar: { component: CalendarScreen, path: 'calendar' },
  EventDetail: { component: EventDetailScreen, path: 'events/:id' },
  EventForm: { component: EventFormScreen },
};
