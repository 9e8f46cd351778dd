export const KIND_LOOKS = {
  spotted: { icon: 'binoculars', tone: 'success' },
  flown: { icon: 'plane', tone: 'info' },
} as const;
