export const timetableEndpoints = {};
