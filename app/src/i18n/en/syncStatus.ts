const tasks = {
  'sync.task.session': 'your account',
  'sync.task.signOuts': 'your sign-out',
  'sync.task.purchases': 'your purchases',
  'sync.task.homeAirport': 'your home airport',
  'sync.task.fleets': 'the fleet lists',
  'sync.task.register': 'the aircraft register',
  'sync.task.trackedFleets': 'your tracked fleets',
  'sync.task.photos': 'the photos kept on this phone',
  'sync.task.badges': 'your badges',
} as const;

export type SyncTaskName = keyof typeof tasks extends `sync.task.${infer Name}` ? Name : never;

export const syncStatus = {
  ...tasks,
  'sync.tasksFailed': 'Could not update {{tasks}}. {{reason}}',
  'sync.state.signedOut': 'On this phone only',
  'sync.state.needsSignIn': 'Sign in to back up',
  'sync.state.needsPro': 'Backup needs Pro',
  'sync.state.offline': 'Offline',
  'sync.state.failed': 'Backup failed',
  'sync.state.syncing': 'Syncing…',
  'sync.state.waiting': 'Waiting to sync',
  'sync.state.waitingForWifi': 'Waiting for Wi-Fi',
  'sync.state.photosMissing': 'Photos missing',
  'sync.state.backedUp': 'Backed up',
  'sync.state.standIn': 'Stand-in server',
  'sync.glance': 'Backup: {{status}}',
  'sync.glance.waiting': '{{count}} waiting',
  'sync.glance.offline': 'Offline · {{count}} waiting',
  'sync.advice.signedOut': 'Sign in and get Pro to back up your logbook automatically.',
  'sync.advice.needsSignIn': 'Your session has ended. You can still log aircraft.',
  'sync.advice.needsPro': 'New entries and changes stay on this phone until you have Pro.',
  'sync.advice.offline': 'The server cannot be reached. Syncing resumes by itself.',
  'sync.advice.waitingForWifi':
    'Your entries are backed up. Photos wait for Wi-Fi to save your mobile data.',
  'sync.advice.standIn': 'This development build talks to no server, so nothing is backed up.',
  'sync.waiting': '{{things}} waiting.',
  'sync.both': '{{first}} and {{second}}',
  'sync.refused': { one: '1 entry was refused.', other: '{{count}} entries were refused.' },
  'sync.photosMissing': {
    one: '1 photo is not in your backup. It is on the phone that added it: open the app there, on Wi-Fi.',
    other:
      '{{count}} photos are not in your backup. They are on the phone that added them: open the app there, on Wi-Fi.',
  },
  'sync.photoFileGone': 'The file of a photo is missing from this phone.',
  'sync.blocked':
    'Something between this phone and the server refused the request (HTTP {{status}}). It may be this network’s sign-in page or firewall, or the server’s proxy.',
  'sync.blockedForSize':
    'A proxy in front of the server refuses even small uploads as too large (HTTP 413). Whoever runs the server has to raise its limit.',
  'sync.last': 'Last synced {{when}}',
  'sync.progress.backup': 'Backing up entries: {{done}} of {{total}}',
  'sync.progress.restore': 'Restoring entries: {{done}} of {{total}}',
  'sync.progress.photos': 'Backing up photos: {{done}} of {{total}}',
  'sync.now': 'Sync now',
  'sync.uploadNow': 'Upload now',
} as const;
