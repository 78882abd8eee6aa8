import { listAttachments } from '@parafa/domain/attachments';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDocumentCommands } from './useDocumentCommands';
import { useCurrentUser } from '../../../entities/users/useCurrentUser';
import { getLockCode, listAllowedActions, listBarActions } from '../documentActions';

const ACTION_APPEARANCE = {
  edit: { icon: 'create-outline', tone: 'accent', titleKey: 'common.edit' },
  register: {
    icon: 'checkmark-done-outline',
    tone: 'success',
    titleKey: 'documents.action.register',
  },
  addVersion: { icon: 'layers-outline', tone: 'accent', titleKey: 'documents.action.addVersion' },
  addAttachment: {
    icon: 'attach-outline',
    tone: 'accent',
    titleKey: 'documents.action.addAttachment',
  },
  startWorkflow: {
    icon: 'git-branch-outline',
    tone: 'info',
    titleKey: 'documents.action.startWorkflow',
  },
  markPaid: { icon: 'cash-outline', tone: 'success', titleKey: 'finance.command.mark-paid.action' },
  markUnpaid: {
    icon: 'arrow-undo-outline',
    tone: 'warning',
    titleKey: 'finance.command.mark-unpaid.action',
  },
  share: { icon: 'people-outline', tone: 'info', titleKey: 'documents.action.share' },
  archive: { icon: 'archive-outline', titleKey: 'documents.action.archive' },
  restore: { icon: 'arrow-undo-outline', tone: 'success', titleKey: 'documents.action.restore' },
  delete: { icon: 'trash-outline', titleKey: 'common.delete', isDanger: true },
};

/** One sheet is open at a time. `attachmentId` outlives the closing, since a picker runs after it. */
function useSheetState() {
  const [sheet, setSheet] = useState({ name: null });
  return {
    ...sheet,
    openSheet: (name, attachmentId) => setSheet({ name, attachmentId }),
    closeSheet: () => setSheet(current => ({ ...current, name: null })),
  };
}

/** What the user can do on a document's detail, and the sheet that is open for it. */
export function useDocumentActions(document, runningProcess) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const commands = useDocumentCommands(document);
  const sheet = useSheetState();

  function chooseAttachment() {
    const attachments = listAttachments(document);
    if (attachments.length === 1) sheet.openSheet('filePicker', attachments[0].id);
    else sheet.openSheet('attachmentChoice');
  }

  const handlers = {
    edit: () => navigation.navigate('DocumentForm', { id: document.id }),
    register: commands.registerDraft,
    addVersion: chooseAttachment,
    addAttachment: () => sheet.openSheet('filePicker'),
    startWorkflow: () => sheet.openSheet('startWorkflow'),
    markPaid: commands.markPaid,
    markUnpaid: commands.markUnpaid,
    share: () => sheet.openSheet('share'),
    archive: commands.archiveDocument,
    restore: commands.restoreDocument,
    delete: commands.deleteDraft,
  };

  function describeAction(name) {
    const { titleKey, ...appearance } = ACTION_APPEARANCE[name];
    return { ...appearance, name, title: t(titleKey), onPress: handlers[name] };
  }

  const allowedActions = listAllowedActions(user, document, runningProcess);
  return {
    menuActions: allowedActions.map(describeAction),
    barActions: listBarActions(document, allowedActions).map(describeAction),
    canAddFile: allowedActions.includes('addAttachment'),
    lockCode: getLockCode(user, document, runningProcess),
    addFiles: commands.addFiles,
    sheet,
  };
}
