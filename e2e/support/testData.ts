/** The village of the case builder's default case. */
export const VILLAGE = /^Yangxigang village/;
/** For a second case, which openCase does not open. */
export const HUDA_VILLAGE_ID = '421182103216';
export const TAG_NOS = ['142118200012345', '142118200012346', '142118200012347'];
export const TAG_FIELD = 'Tag will not scan? Type its number';

export const GRANTED = {
  camera: 'granted',
  location: 'granted',
  backgroundLocation: 'granted',
  notifications: 'granted',
} as const;
