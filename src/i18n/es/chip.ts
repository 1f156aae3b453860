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
  dates: {
    dayUnknown: '{{date}}, día desconocido',
    monthUnknown: '{{year}}, mes desconocido',
    yearUnknown: 'Año desconocido',
  },
  key: {
    title: 'Desbloquea el chip',
    documentType: 'Tipo de documento',
    can: {
      heading: 'Escribe las 6 cifras',
      body: 'Está en el anverso, abajo a la derecha. Es el CAN, no tu PIN.',
      label: 'Número de acceso (CAN)',
    },
    scanned: 'Leído con la cámara. Revisa los datos y continúa.',
    documentNumber: 'Número del documento',
    documentNumberHint: {
      national_id: 'En el DNI, el número de soporte (NUM SOPORTE)',
      passport: 'Arriba a la derecha en la página de la foto',
    },
    birthDate: 'Fecha de nacimiento',
    birthDateHint: 'Como está impresa. Si falta el día o el mes, escribe XX.',
    expiryDate: 'Fecha de caducidad',
    expiryDateHint: 'Como está impresa: día, mes y año',
    datePlaceholder: 'DD MM AAAA',
    understoodAs: 'Entendido como {{date}}',
    useAlternative: 'Quería decir {{date}}',
    expiredWarning: 'Este documento ha caducado. Aun así puedes leer su chip.',
    scan: { national_id: 'Escanear el reverso', passport: 'Escanear la página' },
    scanInstead: 'Escanear el reverso',
    typeDetails: 'Escribir los datos',
    useCan: 'Usar el número de 6 cifras',
    problems: {
      can_length: 'Faltan cifras: son 6.',
      number_required: 'Escribe el número del documento.',
      number_characters: 'Usa solo cifras y letras de la A a la Z.',
      number_too_long: 'Un número de pasaporte tiene 9 caracteres como máximo.',
      id_number_too_long:
        'El número tiene 9 caracteres como máximo, o 12 en las tarjetas belgas y portuguesas.',
      personal_number:
        'Ese es tu número de DNI o NIE. Escribe el del propio documento: el número de soporte (NUM SOPORTE) o el de pasaporte.',
      date_required: 'Escribe la fecha.',
      date_unreadable: 'Escribe el día, el mes y el año, por ejemplo 25 08 1985.',
      date_impossible: 'Esa fecha no existe. Escribe primero el día y después el mes.',
      birth_in_future: 'Esa fecha aún no ha llegado. Escribe tu fecha de nacimiento.',
      expiry_partial: 'Escribe la fecha de caducidad completa.',
      expiry_before_birth: 'Es anterior a la de nacimiento. ¿Están intercambiadas?',
    },
    rejections: {
      wrong_can: {
        title: 'Clave incorrecta: el chip no se abrió',
        body: 'Compara las 6 cifras con las de la tarjeta que acercas al teléfono.',
      },
      wrong_details: {
        title: 'Clave incorrecta: el chip no se abrió',
        body: 'Compara el número y las dos fechas con tu documento. Es fácil confundir la letra O con la cifra 0.',
      },
      can_not_supported: {
        title: 'Este chip no admite el número de 6 cifras',
        body: 'Escanea el documento o escribe sus datos.',
      },
    },
    discard: {
      title: '¿Descartar los datos?',
      body: 'Tendrás que volver a introducirlos para leer el chip.',
      confirm: 'Descartar',
      keep: 'Seguir editando',
    },
  },
  mrz: {
    title: 'Escanea los datos',
    withoutCamera: 'También puedes escribir los datos.',
    typeInstead: 'Prefiero escribirlo',
    example: {
      national_id: 'Muestra el reverso, con sus tres líneas de <<<. No se guarda ninguna foto.',
      passport:
        'Muestra la página de la foto, con sus dos líneas de <<<. No se guarda ninguna foto.',
    },
    guidance: {
      no_zone: 'Encaja el documento en el marco',
      too_dark: 'Hay poca luz. Enciende la linterna.',
      too_far: 'Acércate más',
      cut_off: 'Aléjate hasta que quepan las líneas',
      unreadable: 'No te muevas y evita los reflejos',
      confirming: 'Ya casi está. No te muevas.',
    },
  },
  scan: {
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
    checkingBody: 'Ya puedes guardar el documento.',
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
        body: 'Sigilo lee fotos de hasta {{portraitLimit}} KB y otros archivos de hasta {{fileLimit}} KB. Usa otro documento de identidad o pasaporte.',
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
  },
  result: {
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
        body: 'Vuelve a leer el chip. Un chip copiado nunca la terminaría.',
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
        body: 'El chip ofrece la prueba, pero no la completó',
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
  },
};
