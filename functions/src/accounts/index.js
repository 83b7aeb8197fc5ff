export const accountsEndpoints = {};
