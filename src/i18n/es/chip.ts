import type { chip as english } from '../en/chip';
import { chipResult } from './chipResult';
import { chipScan } from './chipScan';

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
    notStated: 'Sin fecha',
  },
  key: {
    title: 'Desbloquea el chip',
    documentType: 'Tipo de documento',
    can: {
      heading: 'Escribe las 6 cifras',
      body: 'Están en el anverso, abajo a la derecha. Es el CAN, no tu PIN.',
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
    understoodAs: 'Es decir: {{date}}',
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
    typeInstead: 'Prefiero escribirlos',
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
  scan: chipScan,
  result: chipResult,
};
