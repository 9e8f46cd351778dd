export const shell = {
  'shell.loadFailed': 'Your logbook could not be opened',
  'shell.loadFailedDetail': 'Nothing has been erased. {{reason}}',
  'shell.noServer':
    'This build has no usable server address. Build it with EXPO_PUBLIC_API_URL set, to an https:// address for a release.',
  'shell.openElsewhere': 'Your logbook is open in another tab',
  'shell.openElsewhereDetail':
    'One tab at a time keeps your entries safe. Close the other one, and this tab will take over.',
  'shell.damaged': 'Part of your logbook could not be read',
  'shell.damagedDetail':
    'The unreadable part was set aside on this phone, not erased, so some entries may be missing. Any that were backed up come back with the next sync.',
  'shell.damagedClose': 'Continue',
  'shell.offline': 'You are offline. Logging still works.',
  'shell.online': 'Back online',
} as const;
