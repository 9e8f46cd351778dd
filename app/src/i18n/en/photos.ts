export const photos = {
  'photoView.position': 'Photo {{number}} of {{total}}',
  'photoView.previous': 'Previous photo',
  'photoView.next': 'Next photo',
  'photoView.loading': 'Loading the photo',
  'photoView.retry': 'Photo not available. Retry',
  'photoView.problem.offline': 'This photo needs a connection to download.',
  'photoView.problem.notUploaded':
    'This photo is not in your backup yet. Open the app on the phone that added it.',
  'photoView.problem.needsSignIn': 'Sign in to download this photo.',
  'photoView.problem.failed': 'This photo could not be loaded.',
} as const;
