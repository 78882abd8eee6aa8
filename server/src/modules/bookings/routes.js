import { Router } from 'express';

import { listBookings } from './repository.js';
import { cancelBooking, createBooking, updateBooking } from './service.js';
import { handleCreate, handleList, handleRead, handleUpdate } from '../../http/handlers.js';

export const bookingRoutes = Router();

bookingRoutes.get('/bookings', handleList(listBookings));
bookingRoutes.get('/bookings/:id', handleRead('booking'));
bookingRoutes.post('/bookings', handleCreate('booking', createBooking));
bookingRoutes.patch('/bookings/:id', handleUpdate('booking', updateBooking));
bookingRoutes.post('/bookings/:id/cancel', handleUpdate('booking', cancelBooking));
