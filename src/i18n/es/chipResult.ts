import type { chipResult as english } from '../en/chipResult';

export const chipResult: typeof english = {
  title: 'Tu chip',
  name: 'Nombre',
  birthDate: 'Fecha de nacimiento',
  nationality: 'Nacionalidad',
  documentNumber: 'Número del documento',
  expires: 'Caduca',
  expired: 'Caducó',
  portrait: 'Foto del chip',
  notStated: 'No consta',
  noPortrait: 'No se puede mostrar la foto',
  verdicts: {
    genuine: 'Auténtico',
    unknown_issuer: 'Emisor desconocido',
    tampered: 'Manipulado',
  },
  why: {
    genuine: 'Por qué es auténtico',
    unknown_issuer: 'Por qué el emisor es desconocido',
    tampered: 'Por qué no es de fiar',
  },
  notices: {
    tampered: {
      title: 'No te fíes de estos datos',
      body: 'Este chip no ha superado una comprobación de seguridad. Si el documento es tuyo, consulta a la oficina que lo expidió.',
    },
    unknown_issuer: {
      title: 'No podemos confirmar quién lo expidió',
      body: 'No significa que sea falso. Una actualización de la app puede traer el certificado del emisor.',
    },
    incomplete: {
      title: 'La prueba anticopia no terminó',
      body: 'Vuelve a leer el chip. Una copia nunca la termina, pero algunos chips auténticos tampoco.',
    },
    expired: {
      title: 'Este documento ha caducado',
      body: 'Puede que las empresas no lo acepten.',
    },
  },
  checks: {
    signature_trusted: {
      title: 'Firmado por {{country}}',
      body: 'La firma coincide con el certificado del emisor',
    },
    signature_untrusted: {
      title: 'Firmante no reconocido',
      body: 'Ningún certificado de {{country}} incluido en la app respalda la firma',
    },
    signature_invalid: {
      title: 'La firma no es válida',
      body: 'No corresponde a los datos que debería proteger',
    },
    hashes_valid: {
      title: 'No se ha cambiado nada',
      body: 'Los datos leídos coinciden con los firmados',
    },
    hashes_invalid: {
      title: 'Los datos se han cambiado',
      body: 'Los datos leídos difieren de los firmados',
    },
    hashes_unproven: {
      title: 'No se pueden descartar cambios',
      body: 'Los datos coinciden con una firma sin confirmar',
    },
    clone_active_authentication: {
      title: 'Chip original',
      body: 'Firmó un desafío nuevo con una clave que no se puede copiar (autenticación activa)',
    },
    clone_chip_authentication: {
      title: 'Chip original',
      body: 'Demostró tener una clave que no se puede copiar (autenticación del chip)',
    },
    clone_pace_cam: {
      title: 'Chip original',
      body: 'Al desbloquearse demostró tener una clave que no se puede copiar (PACE-CAM)',
    },
    clone_unproven: {
      title: 'Prueba anticopia no concluyente',
      body: 'El chip respondió bien, pero eso solo cuenta si supera las demás pruebas',
    },
    clone_not_supported: {
      title: 'Chip sin prueba anticopia',
      body: 'Como muchos chips antiguos, no puede demostrar que no es una copia',
    },
    clone_incomplete: {
      title: 'Prueba anticopia incompleta',
      body: 'El chip no llegó a demostrar que es el original',
    },
    clone_failed: {
      title: 'El chip puede ser una copia',
      body: 'No pudo demostrar que tiene la clave del original',
    },
  },
  save: 'Guardar en el registro',
  saveFailed: {
    title: 'La lectura no se ha guardado',
    body: 'No se pudo escribir en el registro. Libera espacio y reinténtalo.',
    leave: 'Salir sin guardar',
  },
};
