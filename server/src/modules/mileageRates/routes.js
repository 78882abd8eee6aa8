import { Router } from 'express';

import { listMileageRates } from './repository.js';
import { createMileageRate, deleteMileageRate, updateMileageRate } from './service.js';
import {
  handleCreate,
  handleDelete,
  handleList,
  handleRead,
  handleUpdate,
  restrictToAdmins,
} from '../../http/handlers.js';

export const mileageRateRoutes = Router();

mileageRateRoutes.get('/mileage-rates', handleList(listMileageRates));
mileageRateRoutes.get('/mileage-rates/:id', handleRead('mileage_rate'));
mileageRateRoutes.post(
  '/mileage-rates',
  handleCreate('mileage_rate', restrictToAdmins(createMileageRate)),
);
mileageRateRoutes.patch(
  '/mileage-rates/:id',
  handleUpdate('mileage_rate', restrictToAdmins(updateMileageRate)),
);
mileageRateRoutes.delete(
  '/mileage-rates/:id',
  handleDelete('mileage_rate', restrictToAdmins(deleteMileageRate)),
);
