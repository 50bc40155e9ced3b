export const management = { errors: {} };
