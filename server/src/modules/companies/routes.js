import { Router } from 'express';

import { listCompanies } from './repository.js';
import { createCompany, updateCompany } from './service.js';
import { handleCreate, handleList, handleRead, handleUpdate } from '../../http/handlers.js';

export const companyRoutes = Router();

companyRoutes.get('/companies', handleList(listCompanies));
companyRoutes.get('/companies/:id', handleRead('company'));
companyRoutes.post('/companies', handleCreate('company', createCompany));
companyRoutes.patch('/companies/:id', handleUpdate('company', updateCompany));
