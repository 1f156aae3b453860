export const validations = {};
