export const profile = {
  'profile.appearance': 'Appearance',
  'profile.theme.dark': 'Dark',
  'profile.theme.light': 'Light',
  'profile.theme.system': 'System',
} as const;
