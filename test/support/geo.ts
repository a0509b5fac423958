/** Degrees of latitude in a kilometre. */
export const KM = 180 / (Math.PI * 6371);
