import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  sections: { about: 'Información', data: 'Tus datos' },
  version: 'Sigilo {{version}}',
  clearSearch: 'Borrar búsqueda',
  loading: 'Cargando',
  loadFailed: { title: 'No se pudo cargar esta página', body: 'Cierra Sigilo y vuelve a abrirlo.' },
  appLock: {
    title: 'Bloqueo de la app',
    description: 'Abre Validaciones con tu cara, tu huella o tu código',
    enablePrompt: 'Activar el bloqueo de la app',
    disablePrompt: 'Desactivar el bloqueo de la app',
  },
  lock: {
    prompt: 'Desbloquea tus validaciones',
    action: 'Desbloquear',
    locked: {
      title: 'Validaciones bloqueadas',
      body: 'Usa tu cara, tu huella o el código del teléfono para verlas.',
    },
    cancelled: {
      title: 'Siguen bloqueadas',
      body: 'Se canceló el desbloqueo. Puedes usar tu cara, tu huella o el código del teléfono.',
    },
    not_enrolled: {
      title: 'Este teléfono no tiene bloqueo de pantalla',
      body: 'Sigilo usa el bloqueo del propio teléfono. Crea un código en los ajustes del teléfono y vuelve.',
    },
    locked_out: {
      title: 'Demasiados intentos',
      body: 'El teléfono ha pausado el desbloqueo con cara y huella. Espera un momento o reinténtalo con tu código.',
    },
    failed: {
      title: 'No se pudo comprobar que eres tú',
      body: 'Reinténtalo o usa el código del teléfono.',
    },
    not_saved: {
      title: 'No ha funcionado',
      body: 'No se pudo escribir en el teléfono. Libera espacio o reinícialo y vuelve a intentarlo.',
    },
  },
  clear: {
    title: 'Borrar todos los datos',
    description: 'Elimina todas las validaciones y tu última copia exportada',
    question: '¿Borrar todos los datos?',
    message:
      'Se eliminarán de este teléfono todas las validaciones y sus localizadores, y no se enviarán las respuestas pendientes. No se puede deshacer.',
    confirm: 'Eliminar todo',
    done: 'Se han borrado todos los datos de este teléfono.',
  },
  trustList: {
    title: 'Lista de confianza',
    summary: 'Versión {{version}}',
    introduction:
      'Sigilo comprueba la firma del chip con los certificados de estos emisores. Vienen con la app y nunca se descargan.',
    version: 'Versión',
    updated: 'Actualizada',
    outdated: {
      title: 'Esta lista está desactualizada',
      message:
        'Los documentos recientes pueden aparecer como «Emisor desconocido». Actualiza Sigilo para tener una lista más nueva.',
    },
    search: 'Buscar países',
    count: '{{total}} países y organizaciones',
    noMatch: {
      title: 'No está en la lista',
      body: 'Puedes leer igualmente un documento de un emisor que no figure. Aparecerá como «Emisor desconocido».',
    },
    organisations: {
      EUE: 'Unión Europea',
      RKS: 'Kosovo',
      UNO: 'Naciones Unidas',
      XOM: 'Soberana Orden de Malta',
      XPO: 'Interpol',
    },
  },
  privacy: {
    title: 'Cómo funciona la privacidad',
    description: 'Qué se guarda y qué se envía',
    topics: {
      device: {
        title: 'Todo ocurre en este teléfono',
        body: 'Sigilo no tiene cuentas, servidor ni analíticas. Leer el chip y tapar una copia funcionan sin conexión.',
      },
      face: {
        title: 'Tu cara nunca se envía',
        body: 'La foto del chip y tu selfi se comparan en este teléfono y después se descartan. Una copia tapada solo muestra tu foto si la dejas visible.',
      },
      answer: {
        title: 'Tú apruebas cada respuesta',
        body: 'La empresa solo recibe lo que ves en la pantalla de consentimiento. Si decides añadir la prueba, esta incluye la zona de lectura mecánica, con tu nombre, fecha de nacimiento y número de documento.',
      },
      signature: {
        title: 'Una respuesta no es anónima',
        body: 'Cada respuesta lleva la firma del emisor. Indica el país emisor y es siempre la misma, así que las empresas podrían reconocer el mismo documento o comprobar una suposición sobre sus datos.',
      },
      log: {
        title: 'El registro guarda muy poco',
        body: 'Está cifrado y contiene la fecha, la empresa, las respuestas enviadas, el tipo y el país del documento y los 4 últimos caracteres de su número. Ni fotos ni fecha de nacimiento.',
      },
      files: {
        title: 'Las fotos no se quedan',
        body: 'Los archivos temporales se borran al terminar o al salir de la app. Tu última copia tapada se conserva hasta el siguiente inicio de Sigilo, para que pueda leerla la app con la que la compartiste.',
      },
    },
  },
  licences: {
    title: 'Licencias',
    description: 'Programas, tipografías, modelos y datos',
    search: 'Buscar licencias',
    noMatch: { title: 'Sin resultados', body: 'Revisa lo escrito o busca una parte del nombre.' },
  },
};
