export const feedActions = {};
