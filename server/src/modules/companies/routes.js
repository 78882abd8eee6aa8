import { Router } from 'express';

import { listCompanies } from './repository.js';
import {
  archiveCompany,
  createCompany,
  deleteCompany,
  unarchiveCompany,
  updateCompany,
} from './service.js';
import {
  handleCreate,
  handleDelete,
  handleList,
  handleRead,
  handleUpdate,
} from '../../http/handlers.js';

export const companyRoutes = Router();

companyRoutes.get('/companies', handleList(listCompanies));
companyRoutes.get('/companies/:id', handleRead('company'));
companyRoutes.post('/companies', handleCreate('company', createCompany));
companyRoutes.patch('/companies/:id', handleUpdate('company', updateCompany));
companyRoutes.delete('/companies/:id', handleDelete('company', deleteCompany));
companyRoutes.post('/companies/:id/archive', handleUpdate('company', archiveCompany));
companyRoutes.post('/companies/:id/unarchive', handleUpdate('company', unarchiveCompany));
