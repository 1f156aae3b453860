export const selfie = {};
