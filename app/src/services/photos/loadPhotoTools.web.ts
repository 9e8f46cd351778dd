import type * as onPhone from './loadPhotoTools';

export const loadPhotoTools: typeof onPhone.loadPhotoTools = () => import('./photoTools');
