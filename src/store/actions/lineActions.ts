export const lineActions = {};
