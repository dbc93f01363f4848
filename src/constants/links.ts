export const LINK_PREFIX = 'loftline://';
