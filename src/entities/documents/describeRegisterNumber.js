/** Only the server assigns a number, so a document whose registration is queued has none yet. */
export function describeRegisterNumber(t, { registerNo, status }) {
  return registerNo ?? t(status === 'draft' ? 'documents.noNumber' : 'documents.pendingNumber');
}
