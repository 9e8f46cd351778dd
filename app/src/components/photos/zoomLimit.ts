export const MAX_ZOOM = 6;
