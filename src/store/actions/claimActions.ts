export const claimActions = {};
