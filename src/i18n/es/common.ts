import type { common as english } from '../en/common';

export const common: typeof english = {
  appName: 'Sigilo',
  back: 'Atrás',
  cancel: 'Cancelar',
  close: 'Cerrar',
  continue: 'Continuar',
  delete: 'Eliminar',
  done: 'Hecho',
  no: 'No',
  openSettings: 'Abrir Ajustes',
  tryAgain: 'Reintentar',
  viewInValidations: 'Ver en Validaciones',
  yes: 'Sí',
  step: 'Paso {{number}} de {{total}}',
  readerNote: 'Para leer el chip hace falta un teléfono con lector sin contacto.',
  documentKinds: {
    national_id: 'Documento de identidad',
    passport: 'Pasaporte',
    other: 'Documento',
  },
  tabs: { Home: 'Inicio', Validations: 'Validaciones', Settings: 'Ajustes' },
  locator: {
    title: 'Tu localizador',
    spelled: 'Localizador {{characters}}',
    qrCode: 'Código QR del localizador',
    copy: 'Copiar localizador',
    copied: 'Copiado',
    copyFailed: 'No se pudo copiar. Reinténtalo',
  },
  crash: {
    title: 'Algo ha fallado',
    body: 'Sigilo ha tenido que detener lo que hacía. Tus validaciones siguen en este teléfono.',
    action: 'Volver a Inicio',
  },
};
