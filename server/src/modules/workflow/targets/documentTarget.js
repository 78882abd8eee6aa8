import { getDocumentLock } from '@parafa/domain/documentPermissions';
import { restoreStatus, suspendStatus } from '@parafa/domain/documents';

import { assertState } from '../../../records/writeGuards.js';
import { findDocument } from '../../documents/repository.js';
import { commitDocument, getManagedDocument, registerDocument } from '../../documents/service.js';

/** @type {import('./index.js').WorkflowTarget} */
export const documentTarget = {
  lockTarget(context, id) {
    const document = getManagedDocument(context, id);
    assertState(getDocumentLock(document), 'document', document);

    const previous = document.status === 'draft' ? registerDocument(context, id, {}) : document;
    commitDocument(context, {
      action: 'start-workflow',
      previous,
      document: suspendStatus(previous, 'in_workflow'),
    });
    return { title: document.title, documentType: document.type, requesterId: context.userId };
  },

  releaseTarget(context, id, { outcome }) {
    const previous = findDocument(context.database, id);
    const restored = restoreStatus(previous);
    const document = { ...restored, status: outcome ?? restored.status };
    commitDocument(context, { action: 'finish-workflow', previous, document });
  },
};
