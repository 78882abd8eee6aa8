export const shots = {
  list: { route: 'Resources' },
  bookings: { route: 'Resources', steps: [{ tap: 'resources.view.mine' }] },
  empty: { route: 'Resources', user: 'admin', isEmpty: true },
  detail: { route: 'ResourceDetail', record: ['resource', 'roomA'] },
  booking: { route: 'BookingDetail', record: ['booking', '4'] },
  'booking-overlap': {
    route: 'BookingForm',
    record: ['resource', 'roomA'],
    recordParam: 'resourceId',
    params: { start: '2027-01-12T09:30:00.000Z' },
  },
  'booking-edit': { route: 'BookingForm', record: ['booking', '4'] },
  admin: { route: 'AdminResources', user: 'admin' },
  form: { route: 'ResourceForm', record: ['resource', 'roomA'], user: 'admin' },
};
