/** The EXIF, XML and ZIP libraries are large, so they load when first needed. */
export const loadPhotoTools = async (): Promise<typeof import('./photoTools')> =>
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  require('./photoTools');
