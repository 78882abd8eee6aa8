import { CLAIM_COMMANDS } from '@parafa/domain/claimFlow';
import { Router } from 'express';

import { listClaims } from './repository.js';
import {
  createClaim,
  deleteClaim,
  removeClaimLine,
  runClaimCommand,
  saveClaimLine,
  updateClaim,
} from './service.js';
import {
  handleCreate,
  handleDelete,
  handleList,
  handleRead,
  handleUpdate,
} from '../../http/handlers.js';

export const claimRoutes = Router();

claimRoutes.get('/expenses', handleList(listClaims));
claimRoutes.get('/expenses/:id', handleRead('expense_claim'));
claimRoutes.post('/expenses', handleCreate('expense_claim', createClaim));
claimRoutes.patch('/expenses/:id', handleUpdate('expense_claim', updateClaim));
claimRoutes.delete('/expenses/:id', handleDelete('expense_claim', deleteClaim));
claimRoutes.post('/expenses/:id/save-line', handleUpdate('expense_claim', saveClaimLine));
claimRoutes.post('/expenses/:id/remove-line', handleUpdate('expense_claim', removeClaimLine));
for (const action of CLAIM_COMMANDS) {
  claimRoutes.post(
    `/expenses/:id/${action}`,
    handleUpdate('expense_claim', (context, id, body) =>
      runClaimCommand(context, id, { ...body, action }),
    ),
  );
}
