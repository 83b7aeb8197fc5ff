export const geocodingEndpoints = {};
