/** Kept out of the first download. */
export const loadChrono = () => import('chrono-node/en');
