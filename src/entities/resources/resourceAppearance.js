export const KIND_APPEARANCE = {
  room: { icon: 'business-outline', tone: 'info' },
  vehicle: { icon: 'car-outline', tone: 'success' },
  equipment: { icon: 'construct-outline', tone: 'warning' },
};
