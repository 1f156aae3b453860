import type { chipScan as english } from '../en/chipScan';

export const chipScan: typeof english = {
  title: 'Lee el chip',
  waiting: {
    national_id: 'Acerca la tarjeta',
    passport: 'Acerca el pasaporte',
  },
  placement: {
    ios: {
      national_id: 'Apoya la parte de arriba del teléfono sobre la tarjeta.',
      passport:
        'Apoya la parte de arriba del teléfono en el pasaporte cerrado. Si no pasa nada, prueba en la página de la foto.',
    },
    android: {
      national_id:
        'Apoya el centro del teléfono sobre la tarjeta y deslízalo despacio hasta que vibre.',
      passport:
        'Apoya el teléfono en el pasaporte cerrado. Si no pasa nada, prueba en la página de la foto.',
    },
  },
  holdStill: 'No lo muevas',
  holdStillBody: {
    national_id: 'Mantén el teléfono apoyado en la tarjeta.',
    passport: 'Mantén el teléfono apoyado en el pasaporte.',
  },
  checking: 'Chip leído',
  checkingBody: 'Ya puedes retirar el documento.',
  stages: {
    connecting: 'Conectando',
    authenticating: 'Autenticando',
    reading: 'Leyendo los datos',
    checking: 'Comprobando la firma',
  },
  stageStates: {
    done: '{{stage}}: hecho',
    active: '{{stage}}: en curso',
    pending: '{{stage}}: pendiente',
  },
  percent: '{{percent}}\u00a0%',
  sheet: {
    keyRejected: 'El chip no aceptó la clave',
    authenticating: 'Desbloqueando el chip. No lo muevas.',
    reading: 'Leyendo, {{percent}}\u00a0%. No lo muevas.',
  },
  openNfcSettings: 'Abrir los ajustes de NFC',
  tryAnother: 'Probar otro documento',
  tagLost: { national_id: 'La tarjeta se ha movido', passport: 'El pasaporte se ha movido' },
  resume:
    'Hemos leído el {{percent}}\u00a0%. Vuelve a acercar el documento y seguiremos desde ahí.',
  failures: {
    cancelled: {
      title: 'Lectura en pausa',
      body: 'Reinténtalo cuando tengas el documento a mano.',
    },
    nfc_disabled: {
      title: 'El NFC está desactivado',
      body: 'Activa el NFC en los ajustes del teléfono. La lectura empezará cuando vuelvas.',
    },
    nfc_busy: {
      title: 'El lector está ocupado',
      body: 'El lector sin contacto del teléfono está en uso. Espera unos segundos y reinténtalo.',
    },
    no_tag: {
      title: 'No se encontró el chip',
      body: 'Comprueba que tu documento lleva el símbolo del chip, un rectángulo con un círculo dentro.',
    },
    tag_lost: {
      title: 'El documento se ha movido',
      body: 'Vuelve a acercar el documento y no lo muevas hasta el final.',
    },
    not_a_document: {
      title: 'No es un documento de identidad',
      body: 'Puede ser una tarjeta bancaria o de transporte. Aparta las demás tarjetas y acerca solo tu documento.',
    },
    unsupported_document: {
      title: 'Este documento no es compatible',
      body: 'Su chip usa una protección que Sigilo no puede abrir. Usa otro documento de identidad o pasaporte.',
    },
    different_document: {
      title: 'Ese es otro documento',
      body: 'La lectura empezará de nuevo. Usa el mismo documento de principio a fin.',
    },
    secure_channel_error: {
      title: 'Ha habido interferencias',
      body: 'Las respuestas del chip no llegaron intactas. No lo muevas y reinténtalo.',
    },
    malformed_data: {
      title: 'Los datos del chip son ilegibles',
      body: 'Prueba otra vez. Si se repite, el chip puede estar dañado: consulta a la oficina que lo expidió.',
    },
    file_too_large: {
      title: 'El chip contiene demasiados datos',
      body: 'Sigilo lee fotos de hasta {{portraitLimit}}\u00a0KB y otros archivos de hasta {{fileLimit}}\u00a0KB. Usa otro documento de identidad o pasaporte.',
    },
    unsupported_algorithm: {
      title: 'No se puede comprobar la firma',
      body: 'El emisor firma de un modo que Sigilo aún no conoce. No significa que tu documento sea falso. Actualiza la app o usa otro documento.',
    },
    unexpected: {
      title: 'La comprobación no ha terminado',
      body: 'El fallo es de la app, no de tu documento. Reinténtalo.',
    },
  },
  tips: {
    removeCase: { title: 'Quita la funda', body: 'El metal y las carteras bloquean la señal' },
    useTable: { title: 'Déjalo sobre una mesa', body: 'Y apoya el teléfono encima' },
    otherPolling: {
      title: 'Prueba otra vez',
      body: 'Algunas tarjetas, como las francesas, solo se detectan al siguiente intento',
    },
  },
};
