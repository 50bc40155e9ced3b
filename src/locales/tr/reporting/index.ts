export const reporting = { errors: {} };
