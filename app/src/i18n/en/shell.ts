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
  'shell.accountGone': 'This account no longer exists',
  'shell.accountGoneDetail':
    'This phone still holds {{entries}}. You can keep using the logbook without an account, and it moves into the next account that you sign in to.',
  'shell.keepEntries': 'Keep on this phone',
  'shell.erase': 'Erase from this phone',
  'shell.eraseTitle': 'Erase {{entries}}?',
  'shell.eraseDetail': 'There is no backup any more, so this cannot be undone.',
  'shell.eraseEntries': 'Erase for good',
  'shell.accountGoneEmpty': 'This account no longer exists, so you are signed out.',
} as const;
