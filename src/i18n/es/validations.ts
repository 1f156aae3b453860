import type { validations as english } from '../en/validations';

export const validations: typeof english = {
  filter: {
    label: 'Filtrar por tipo',
    all: 'Todo',
    verify: 'Verificaciones',
    read: 'Lecturas',
    cover: 'Copias',
  },
  search: 'Buscar localizador',
  today: 'Hoy',
  yesterday: 'Ayer',
  locator: 'Localizador',
  loading: 'Abriendo tus validaciones',
  types: { verify: 'Verificación', read: 'Lectura del chip', cover: 'Copia tapada' },
  statuses: {
    queued: 'Se enviará con conexión',
    sending: 'Enviando',
    completed: 'Completada',
    refused: 'Rechazada',
    failed: 'Fallida',
    expired: 'Caducada',
  },
  empty: {
    title: 'Tu registro privado',
    body: 'Aún no hay nada: aquí aparecerán tus verificaciones, lecturas y copias.',
    action: 'Ir a Inicio',
  },
  emptyFilter: {
    verify: {
      title: 'No hay verificaciones',
      body: 'Aquí aparecen las solicitudes que respondes.',
    },
    read: { title: 'No hay lecturas', body: 'Cada lectura de tu chip aparece aquí.' },
    cover: { title: 'No hay copias', body: 'Aquí aparecen las copias tapadas que exportas.' },
    action: 'Mostrar todo',
  },
  emptySearch: {
    title: 'Ningún localizador coincide',
    body: 'Un localizador tiene 10 letras y cifras, y nunca contiene 0, O, 1 ni I.',
    bodyWithFilter: 'Solo se ha buscado en «{{filter}}». El localizador puede ser de otro tipo.',
    searchAll: 'Buscar en todos los tipos',
  },
  unreadable: {
    corrupt: {
      title: 'Entrada dañada',
      description: 'No se puede leer',
      message: 'Esta entrada está dañada y no se puede leer. Las demás no están afectadas.',
    },
    newer_version: {
      title: 'Entrada de una versión más nueva',
      description: 'Actualiza Sigilo para leerla',
      message:
        'La guardó una versión más nueva de Sigilo. Consérvala y actualiza la app para leerla.',
    },
    keep: 'Conservar',
  },
  failures: {
    keystore_unavailable: {
      title: 'No se pudo abrir tu registro',
      body: 'El teléfono no ha dado acceso a la clave que lo protege. No se ha borrado nada. Reinténtalo o reinicia el teléfono.',
    },
    key_lost: {
      title: 'Falta la clave de tu registro',
      body: 'Puede pasar al restaurar una copia de seguridad o al cambiar de teléfono. Sin la clave no se pueden leer las entradas antiguas. Empieza un registro nuevo para seguir usando Sigilo.',
    },
    file_error: {
      title: 'No se pudo leer tu registro',
      body: 'Puede que el teléfono no tenga espacio. Libera un poco y reinténtalo.',
    },
  },
  reset: {
    action: 'Empezar un registro nuevo',
    title: '¿Empezar un registro nuevo?',
    message: 'Se eliminarán para siempre todas las entradas antiguas y sus localizadores.',
    confirm: 'Eliminar y empezar',
  },
  detail: {
    title: 'Validación',
    business: 'Empresa',
    type: 'Tipo',
    document: 'Documento',
    date: 'Fecha',
    issuer: 'Emitido por',
    genuineness: 'Comprobación del documento',
    chipCheck: 'Comprobación del chip',
    requestId: 'Referencia de la solicitud',
    faceScore: 'Parecido facial',
    format: 'Formato',
    status: 'Estado',
    expiredDocument: '{{document}} (caducado)',
    sent: 'Qué se envió',
    nothingSent: 'Ninguna respuesta ni dato del documento',
    share: 'Compartir justificante',
    shareFailed: 'No se pudo compartir. Reinténtalo o copia el localizador.',
  },
  chipAuthenticity: {
    passed: 'Chip original',
    not_supported: 'Este chip no la ofrece',
    incomplete: 'Sin completar',
    failed: 'No superada',
  },
  evidence: {
    sod: 'Firma del emisor',
    dg1: 'Grupo de datos 1: la zona de lectura mecánica',
    dg15: 'Grupo de datos 15: la clave pública del chip',
    active_auth_signature: 'La firma del chip para esta solicitud',
  },
  explanations: {
    queued: 'Mantén Sigilo abierto. La respuesta se enviará en cuanto vuelva la conexión.',
    sending: 'Mantén Sigilo abierto hasta que la empresa confirme.',
    refused: 'Rechazaste esta solicitud o la dejaste sin terminar.',
    expired: 'La solicitud caducó. Pide a la empresa un enlace nuevo.',
    tampered: 'Los datos del chip no superaron las comprobaciones, así que no se envió nada.',
    face_mismatch: 'El selfi no coincidió con la foto del documento, así que no se envió nada.',
    rejected: 'La empresa recibió la respuesta y no la aceptó. Pídele un enlace nuevo.',
    redirected: 'La empresa intentó desviar la respuesta a otra dirección. Sigilo no la siguió.',
    unreachable: 'La empresa no confirmó la respuesta tras varios intentos.',
    not_sent: 'Sigilo se cerró antes de enviar la respuesta. Abre de nuevo el enlace.',
    delivery_unknown:
      'Sigilo se cerró antes de que la empresa confirmara. Indícale el localizador para saber si llegó la respuesta.',
  },
  receipt: { title: 'Justificante de Sigilo', host: 'Dirección', timestamp: 'Fecha (UTC)' },
  deletion: {
    title: '¿Eliminar esta entrada?',
    message:
      'También se elimina su localizador y no se puede deshacer. Lo que ya enviaste o compartiste sigue en manos de quien lo recibió.',
    pendingMessage: 'Su respuesta sigue pendiente. Al eliminar la entrada se cancela el envío.',
    confirm: 'Eliminar entrada',
    failed: 'No se pudo eliminar la entrada. Libera espacio en el teléfono y reinténtalo.',
  },
  missing: {
    title: 'Esta entrada ya no existe',
    body: 'Se eliminó de este teléfono.',
    action: 'Ver todas las validaciones',
  },
};
