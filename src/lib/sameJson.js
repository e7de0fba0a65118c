/** Whether two values would be stored alike. */
export const sameJson = (a, b) => JSON.stringify(a) === JSON.stringify(b);
