import type { verifyConsent as english } from '../en/verifyConsent';

export const verifyConsent: typeof english = {
  title: 'Revisar y enviar',
  goingTo: 'Se envía a {{host}}',
  issuerSignature: 'Firma del emisor',
  attached: 'Adjunta',
  document: 'Documento',
  expired: 'Caducado',
  falseReasons: {
    age_over: 'Según la fecha de nacimiento de tu chip, tienes menos de {{param}} años.',
    name_match: 'El nombre que figura en tu chip es {{name}}.',
    holder: 'El selfi no coincide con tu documento.',
    expired: 'Caducó el {{date}}. La empresa sabrá que está caducado.',
  },
  evidence: {
    choose: 'Elige qué acompaña a tus respuestas',
    fixed: 'Qué acompaña a tus respuestas',
    answers_only: 'Solo respuestas',
    answersOnlyHint: 'No se envía ningún grupo de datos. La empresa tiene que fiarse de esta app.',
    with_proof: 'Respuestas con prueba',
    withProofHint: 'La empresa puede comprobarlas y ve todo el grupo de datos 1:',
    chipSignature: 'Grupo de datos 15 (clave pública) y firma del chip',
    would_reveal_declined: 'No se ofrece la prueba: revelaría lo que has decidido no responder.',
  },
  dg1: {
    holder: '{{name}} · {{sex}} · Nacionalidad: {{nationality}}',
    birth: 'Nacimiento: {{birthDate}}',
    document: '{{heading}} · {{documentNumber}}',
    expiry: 'Caducidad: {{expiryDate}}',
    optionalData: 'Número personal: {{optionalData}}',
    sexes: { female: 'Mujer', male: 'Hombre', unspecified: 'Sexo no indicado' },
  },
  warnings: {
    unknown_issuer: {
      title: 'Emisor desconocido',
      message:
        'Sigilo no tiene el certificado que firmó este documento. La empresa lo sabrá y puede no aceptar la respuesta.',
      confirm: 'Enviar con emisor desconocido',
    },
    chip_check_incomplete: {
      title: 'Comprobación del chip sin terminar',
      message:
        'El chip no ha demostrado que es el original. La empresa lo sabrá y puede no aceptar la respuesta.',
      confirm: 'Enviar sin comprobar el chip',
    },
  },
  failures: {
    queue_full: {
      title: 'No se ha enviado',
      message: 'Ya hay 20 respuestas esperando conexión. Conéctate y vuelve a tocar Enviar.',
    },
    log_unavailable: {
      title: 'No se ha enviado',
      message:
        'No se pudo registrar antes la respuesta en este teléfono. Libera espacio y vuelve a tocar Enviar.',
    },
  },
  photoNote: 'Tu foto nunca se envía.',
  seeEverything: 'Ver qué se envía',
  chooseFirst: 'Para enviar, elige si adjuntas la prueba.',
  confirmFirst: 'Para enviar, marca la casilla del aviso.',
  send: 'Enviar',
  leave: {
    title: '¿Volver a la solicitud?',
    message: 'No se ha enviado nada. Tendrías que leer el chip otra vez.',
    confirm: 'Volver',
    dismiss: 'Seguir aquí',
  },
};
