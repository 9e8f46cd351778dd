export { readArchive } from '@spotting/core/photos/readArchive';
export { writeArchive } from '@spotting/core/photos/writeArchive';
export { readMetadata } from './readMetadata';
