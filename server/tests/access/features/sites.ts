export const OPEN = 'GET /sites, GET /regions';
