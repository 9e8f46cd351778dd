export const photoSpace = {
  'photoSpace.title': 'Photo storage',
  'photoSpace.mobileData': 'Use mobile data for photos',
  'photoSpace.wifiOnly': 'Photos wait for Wi-Fi. Entries go on any connection',
  'photoSpace.anyConnection': 'Photos and entries go on any connection',
  'photoSpace.keepAll': 'Keep all photos on this phone',
  'photoSpace.onDemand': 'Those from other phones download when opened',
  'photoSpace.keepingAll': 'Every photo is downloaded at full size',
  'photoSpace.toDownload': { one: '1 photo to download', other: '{{count}} photos to download' },
  'photoSpace.used': 'Photos take {{size}} on this phone',
  'photoSpace.free': 'Free up space',
  'photoSpace.freeTitle': 'Free up space?',
  'photoSpace.freeMessage':
    'Full-size photos that are safe in your backup leave this phone, and download again when you open them. Thumbnails stay.',
  'photoSpace.freed': {
    one: '1 photo is now kept in your backup only.',
    other: '{{count}} photos are now kept in your backup only.',
  },
  'photoSpace.nothingFreed': 'There was nothing to free.',
  'photoSpace.kept': {
    one: '1 is not backed up yet, so it stays.',
    other: '{{count}} are not backed up yet, so they stay.',
  },
} as const;
