export const DOCUMENT_TYPE_APPEARANCE = {
  incoming: { icon: 'mail-open-outline', tone: 'info' },
  outgoing: { icon: 'paper-plane-outline', tone: 'success' },
  internal: { icon: 'document-text-outline', tone: 'neutral' },
  contract: { icon: 'ribbon-outline', tone: 'warning' },
  invoice: { icon: 'receipt-outline', tone: 'accent' },
};
