export const graduation = { errors: {} };
