import type { verify as english } from '../en/verify';
import { verifyConsent } from './verifyConsent';
import { verifyResult } from './verifyResult';

export const verify: typeof english = {
  entry: {
    title: 'Verificarme',
    heading: 'Abre su solicitud',
    body: 'La empresa te envía un enlace o te muestra un código QR. Antes de nada verás qué pide.',
    scan: 'Escanear código QR',
    scanHint: 'En pantalla o en papel',
    paste: 'Pegar enlace',
    pasteHint: 'Cópialo de su mensaje',
    privacy: 'Nada sobre ti sale de este teléfono hasta que toques Enviar. Tu foto, nunca.',
    clipboard: {
      title: 'No hay ningún enlace que pegar',
      empty: 'No has copiado nada o no se permitió pegar. Copia el enlace y vuelve a intentarlo.',
      no_link:
        'Lo que has copiado no tiene un enlace que empiece por sigilo://verify. Copia el enlace entero.',
    },
  },
  scan: {
    title: 'Escanear código QR',
    searching: 'Apunta la cámara al código QR de la empresa',
    other_code: 'Ese código QR no es una solicitud de Sigilo',
    found: 'Abriendo la solicitud…',
    pasteInstead: 'Pegar un enlace',
  },
  replace: {
    title: '¿Abrir la nueva solicitud?',
    message: 'Se cerrará lo que estás haciendo y tendrías que empezarlo de nuevo.',
    confirm: 'Abrir la solicitud',
    dismiss: 'Seguir aquí',
  },
  blocked: {
    invalid_link: {
      title: 'Este enlace no se puede usar',
      nextStep: 'No se ha leído ni enviado nada. Pide un enlace nuevo a la empresa.',
      action: 'Probar otro enlace',
    },
    no_reader: {
      title: 'Abre este enlace en un teléfono',
      body: '$t(common.readerNote)',
      nextStep: 'No se ha leído ni enviado nada. En este dispositivo sí puedes tapar una copia.',
    },
    clock_behind: {
      title: 'La fecha del teléfono está mal',
      body: 'Marca un día del pasado, así que no se puede calcular tu edad.',
      nextStep:
        'Activa la fecha y hora automáticas en los ajustes del teléfono y vuelve a intentarlo.',
    },
    log_unavailable: {
      title: 'No se pueden guardar tus validaciones',
      body: 'Cada respuesta se registra antes en este teléfono, así que no se ha leído ni enviado nada.',
      nextStep: 'Libera espacio o revisa la pestaña Validaciones y vuelve a intentarlo.',
    },
    completed: {
      title: 'Ya has respondido',
      body: '{{business}} ({{host}}) recibió tu respuesta a esta solicitud.',
    },
    undelivered: {
      title: 'Tu respuesta no se ha entregado',
      body: '{{business}} ({{host}}) no la ha confirmado. Abre el enlace otra vez para reintentarlo.',
    },
    pending: {
      title: 'Tu respuesta está en camino',
      body: 'Mantén Sigilo abierto hasta que llegue a {{business}} ({{host}}).',
    },
  },
  rejections: {
    not_a_request: 'No es una solicitud de Sigilo.',
    too_long: 'Supera los 8 KB que puede ocupar una solicitud.',
    malformed_encoding: 'Algunos de sus caracteres se han dañado por el camino.',
    repeated_parameter: 'Repite un mismo dato, así que no queda claro qué pide.',
    invalid_request_id: 'Su número de solicitud falta, es ilegible o supera los 128 caracteres.',
    invalid_business_name:
      'El nombre de la empresa falta, tiene caracteres ocultos o supera los 200 caracteres.',
    invalid_callback:
      'La dirección para tu respuesta falta, no es válida o supera los 2048 caracteres.',
    insecure_callback: 'Tu respuesta iría por una conexión que no es segura (no es HTTPS).',
    callback_credentials:
      'La dirección para tu respuesta incluye un nombre de usuario, que puede disfrazar su destino.',
    missing_nonce: 'No tiene código de un solo uso, así que tu respuesta podría reutilizarse.',
    invalid_nonce: 'Su código de un solo uso no tiene entre 16 y 64 caracteres legibles.',
    no_claims: 'No te pide que confirmes nada.',
    malformed_claims: 'No se pueden leer sus preguntas. Puede que el enlace esté cortado.',
    unknown_claim: 'Pide algo distinto de tu edad, tu nombre o que el documento es tuyo.',
    repeated_claim:
      'Hace dos veces el mismo tipo de pregunta, lo que podría revelar más que un sí o un no.',
    invalid_age: 'La edad por la que pregunta no es un número entero entre 1 y 130.',
    invalid_name:
      'El nombre por el que pregunta falta, tiene caracteres ocultos o supera los 200 caracteres.',
    invalid_expiry: 'Su hora de caducidad falta o no está clara. Puede que el enlace esté cortado.',
  },
  review: {
    title: 'Solicitud',
    hostNote: 'El nombre lo indica el enlace. Tu respuesta va a',
    claimsLabel: 'Te piden que confirmes',
    age_over: 'Tienes {{param}} años o más',
    name_match: 'Te llamas {{param}}',
    holder: 'El documento es tuyo',
    yesOrNo: 'Se responde con sí o no',
    selfieStays: 'El selfi se queda en este teléfono',
    noSelfieAttempts: 'No quedan intentos de selfi para esta solicitud',
    declined: 'No se responde',
    nothingApproved:
      'Con todo desactivado no hay nada que responder. Al rechazar no se envía nada.',
    decline: 'Rechazar',
    expiresIn: {
      second_one: 'Caduca en {{count}} segundo',
      second_other: 'Caduca en {{count}} segundos',
      minute_one: 'Caduca en {{count}} minuto',
      minute_other: 'Caduca en {{count}} minutos',
      date: 'Caduca el {{date}}',
    },
  },
  claims: {
    age_over: 'Edad ≥ {{param}}',
    name_match: 'El nombre es {{param}}',
    holder: 'El documento es tuyo',
    yes: 'sí',
    no: 'no',
  },
  consent: verifyConsent,
  details: {
    title: 'Todo lo que se envía',
    intro: 'Esta es la respuesta completa que va a {{host}} con «{{evidence}}».',
    noChoice:
      'Aún no has elegido, así que se muestra «Solo respuestas». Elige «Respuestas con prueba» para ver qué añade.',
    bytes: '{{size}} bytes',
    dataGroup: 'Grupo de datos {{number}}: {{size}} bytes',
    values: {
      approved: 'Aprobada',
      genuine: 'Auténtico',
      unknown_issuer: 'Emisor desconocido',
      passed: 'Superada',
      not_supported: 'No disponible en este chip',
      incomplete: 'Sin terminar',
    },
    fields: {
      version: 'Versión del formato',
      outcome: 'Tu decisión',
      requestId: 'Número de solicitud de la empresa',
      nonce: 'Código de un solo uso de la empresa',
      locator: 'Tu localizador',
      evaluatedOn: 'Fecha de hoy en este teléfono',
      claims: 'Tus respuestas',
      passiveAuth: 'Comprobación del emisor',
      chipAuthenticity: 'Comprobación de chip original',
      documentExpired: 'Documento caducado',
      sod: 'Firma del emisor (objeto de seguridad)',
      dataGroups: 'Grupos de datos',
      activeAuthSignature: 'Firma del chip',
    },
    notes: {
      sod: 'Indica el país que emitió tu documento y es igual para todas las empresas, así que no te da anonimato. También contiene un hash sin sal del grupo de datos 1: quien adivine tus datos puede comprobar con él si ha acertado.',
      dataGroups:
        'El grupo de datos 1 es toda la zona de lectura mecánica, con los valores de la pantalla anterior. El grupo de datos 15, si existe, es la clave pública del chip.',
      activeAuthSignature:
        'La crea tu chip solo para esta solicitud, así que nadie puede reutilizar la prueba con otra empresa.',
    },
  },
  result: verifyResult,
};
