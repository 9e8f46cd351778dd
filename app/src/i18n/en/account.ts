export const account = {
  'account.drafts': { one: '{{count}} draft', other: '{{count}} drafts' },
  'account.recentlyDeleted': {
    one: '{{count}} recently deleted entry',
    other: '{{count}} recently deleted entries',
  },
  'account.trackedFleets': { one: '{{count}} tracked fleet', other: '{{count}} tracked fleets' },
  'account.homeAirport': 'the home airport, if it has none',
  'account.adoptsMore': 'Your account will take over {{things}}.',
  'account.adoptsNoBin': 'Recently deleted stays out of your account.',

  'account.email': 'E-mail address',
  'account.email.pending': '{{email}} is waiting for its code',
  'account.confirm': 'Confirm address',
  'account.confirm.needed': 'Confirm your e-mail address to get Pro and back up.',
  'account.confirm.sent': 'Enter the code that was sent to {{email}}.',
  'account.confirm.resent': 'Another code is on its way',
  'account.confirm.done': 'Your address is confirmed',
  'account.confirm.other': 'Use another address',
  'account.change': 'Change address',
  'account.change.intro': 'You sign in with {{email}}.',
  'account.change.keep': 'To keep it, enter it again here.',
  'account.change.new': 'New e-mail',
  'account.change.done': 'Your address is saved',

  'account.delete.photos': {
    one: '1 photo is at full size only in the backup, and would go with it.',
    other: '{{count}} photos are at full size only in the backup, and would go with it.',
  },
  'account.delete.download': {
    one: 'Download the photo first',
    other: 'Download {{count}} photos first',
  },
  'account.delete.downloading': 'Downloading photos',
  'account.delete.locations': {
    one: 'You added a spotting location',
    other: 'You added {{count}} spotting locations',
  },
  'account.delete.locationsDetail':
    'What you leave stays public, without your name. What you withdraw goes with its ratings.',
  'account.delete.leaveLocations': 'Leave for other spotters',
  'account.delete.withdrawLocations': 'Withdraw',
  'account.delete.unread':
    'This phone has not yet downloaded the whole backup, so some entries may go with it.',

  'account.gone': 'This account no longer exists',
  'account.goneDetail':
    'This phone still holds {{things}}. You can keep using the logbook without an account. Its entries and drafts then move into the next account that signs in here.',
  'account.gonePhotos': {
    one: '1 photo is not on this phone at full size.',
    other: '{{count}} photos are not on this phone at full size.',
  },
  'account.goneEmpty': 'This account no longer exists, so you are signed out.',
  'account.keep': 'Keep on this phone',
  'account.erase': 'Erase from this phone',
  'account.eraseTitle': 'Erase {{things}}?',
  'account.eraseNoBackup': 'There is no backup any more, so this cannot be undone.',
  'account.eraseForGood': 'Erase for good',
  'account.appleGrant': 'One more step at Apple',
  'account.appleGrantDetail':
    'Your account is deleted, but Apple could not be told. In Settings, tap your name, then Sign in with Apple, and remove this app.',

  'left.open': 'Other logbooks on this phone',
  'left.title': 'Other logbooks',
  'left.intro': 'Each was left here by an account that signed out.',
  'left.none': 'No other logbooks',
  'left.unnamed': 'An earlier account',
  'left.empty': 'an empty logbook',
  'left.holds': 'Left {{things}}.',
  'left.exists': 'Sign in to that account to open it.',
  'left.gone': 'The account has been deleted, so this is the only copy.',
  'left.unchecked': 'Could not check whether the account still exists. {{reason}}',
  'left.move': 'Move into my logbook',
  'left.moveTitle': 'Move {{things}}?',
  'left.moveToAccount':
    'Its entries, drafts and tracked fleets become part of {{name}}’s account. Recently deleted stays out of it.',
  'left.moveToPhone':
    'They join the logbook on this phone, which moves into the next account that signs in here.',
  'left.moved': 'Moved into your logbook',
  'left.erased': 'Erased from this phone',
  'left.eraseBackedUp':
    'Only this phone’s copy is erased. Whatever is in that account’s backup stays there.',
  'left.eraseUnsent': {
    one: '1 entry is not backed up, and goes for good.',
    other: '{{count}} entries are not backed up, and go for good.',
  },
  'left.countsToLimit': {
    one: 'An account that signed out here has 1 entry, which counts toward the free limit.',
    other:
      'An account that signed out here has {{count}} entries, which count toward the free limit.',
  },
} as const;
