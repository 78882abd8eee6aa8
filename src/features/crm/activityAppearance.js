export const ACTIVITY_APPEARANCE = {
  call: { icon: 'call', tone: 'info' },
  meeting: { icon: 'people', tone: 'warning' },
  note: { icon: 'chatbubble', tone: 'success' },
  email: { icon: 'mail', tone: 'neutral' },
};
