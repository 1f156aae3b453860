import type { verifyResult as english } from '../en/verifyResult';

export const verifyResult: typeof english = {
  title: 'Resultado',
  locatorHint: 'Indícalo si la empresa tiene alguna duda.',
  useAnotherDocument: 'Usar otro documento',
  logFailed: 'No se pudo guardar este resultado en tus validaciones. Libera espacio.',
  keepOpen:
    'Mantén Sigilo abierto. La respuesta solo está en memoria y se pierde si se cierra la app.',
  sending: { title: 'Enviando tu respuesta', body: 'Esperando a que {{business}} la confirme.' },
  retrying: {
    title: 'Intentándolo de nuevo',
    body: '{{business}} aún no la ha confirmado. Reintento {{retryNumber}} de {{retryCount}}.',
  },
  queued: {
    title: 'Se enviará con conexión',
    body: 'No tienes conexión. Tu respuesta irá a {{business}} en cuanto vuelvas a conectarte, salvo que antes caduque la solicitud.',
  },
  completed: {
    title: 'Respuesta enviada',
    body: '{{business}} ha recibido las respuestas que aprobaste.',
  },
  rejected: {
    title: 'Respuesta no aceptada',
    body: '{{business}} recibió tu respuesta, pero la rechazó. Pídeles un enlace nuevo.',
  },
  redirected: {
    title: 'Respuesta no aceptada',
    body: '{{business}} pidió pasar tu respuesta a otra dirección, algo que Sigilo nunca hace. Pídeles un enlace nuevo.',
  },
  unreachable: {
    title: 'La empresa no contesta',
    body: '{{business}} no confirmó tu respuesta tras 4 intentos. Inténtalo más tarde.',
  },
  not_sent: {
    title: 'La respuesta no se ha enviado',
    body: 'No se pudo registrar antes en este teléfono. Libera espacio y vuelve a intentarlo.',
  },
  delivery_unknown: {
    title: 'Puede que la respuesta no haya llegado',
    body: 'El envío se detuvo antes de que {{business}} lo confirmara. Pregúntales indicando tu localizador.',
  },
  expired: {
    title: 'Esta solicitud ha caducado',
    body: 'No se ha enviado nada. Pide a {{business}} un enlace nuevo.',
  },
  expired_after_post: {
    title: 'Esta solicitud ha caducado',
    body: '{{business}} no confirmó tu respuesta a tiempo. Pídeles un enlace nuevo.',
  },
  declined: { title: 'Solicitud rechazada', body: '{{business}} no ha recibido nada.' },
  refusal_pending: {
    title: 'Solicitud rechazada',
    body: 'Mantén Sigilo abierto hasta que {{business}} reciba tu rechazo. No se envía nada sobre ti.',
  },
  refusal_sent: {
    title: 'Solicitud rechazada',
    body: '{{business}} ya sabe que la has rechazado. No se ha enviado nada sobre ti.',
  },
  refusal_failed: {
    title: 'Solicitud rechazada',
    body: '{{business}} no confirmó haber recibido tu rechazo. No se ha enviado nada sobre ti.',
  },
  tampered: {
    title: 'Este documento no se puede usar',
    body: 'Su chip está alterado o es una copia, así que no se ha enviado nada. Usa otro documento o acude a la oficina que lo expidió.',
  },
  face_mismatch: {
    title: 'No hemos podido confirmar que eres tú',
    body: 'El selfi ha fallado 3 veces, así que no se ha enviado nada. Pide a {{business}} un enlace nuevo.',
  },
};
