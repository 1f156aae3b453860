import type { chip as english } from '../en/chip';

export const chip: typeof english = {
  illustration: {
    idCard: 'DOCUMENTO DE IDENTIDAD',
    passport: 'PASAPORTE',
    surname: 'APELLIDOS',
    name: 'NOMBRE',
    birthDate: 'NACIMIENTO',
    expiryDate: 'VALIDEZ',
    supportNumber: 'NUM SOPORTE',
    passportNumber: 'PASAPORTE N.º',
  },
};
