import type { selfie as english } from '../en/selfie';

export const selfie: typeof english = {
  title: 'Selfi',
  attempt: 'Intento {{number}} de {{total}}',
  progress: 'Progreso del selfi',
  privacy: 'Tu cara nunca sale de este teléfono',
  prompts: {
    preparing: {
      title: 'Preparando',
      body: 'Te pediremos que parpadees despacio.',
    },
    no_face: {
      title: 'Pon la cara en el óvalo',
      body: 'Sujeta el teléfono a la altura de los ojos.',
    },
    too_dark: {
      title: 'Busca más luz',
      body: 'Gírate hacia una ventana o una lámpara.',
    },
    multiple_faces: {
      title: 'Solo tú, por favor',
      body: 'Se ve más de una cara.',
    },
    too_far: {
      title: 'Acércate',
      body: 'Deja que tu cara llene el óvalo.',
    },
    too_close: {
      title: 'Aléjate un poco',
      body: 'Toda tu cara tiene que caber en el óvalo.',
    },
    off_center: {
      title: 'Centra la cara',
      body: 'Mueve el teléfono hasta que tu cara quede en el centro.',
    },
    turned_away: {
      title: 'Mira a la pantalla',
      body: 'Mira de frente, como en la foto de tu documento.',
    },
    hold_still: {
      title: 'No te muevas',
      body: 'Mantén los ojos abiertos y mira a la pantalla.',
    },
    close_eyes: {
      title: 'Parpadea despacio',
      body: 'Cierra los ojos hasta notar una vibración o contar hasta tres.',
    },
    open_eyes: {
      title: 'Abre los ojos',
      body: 'Sigue mirando a la pantalla.',
    },
    checking: {
      title: 'Comprobando',
      body: 'Comparando tu cara con la foto de tu chip.',
    },
  },
  spoken: {
    closeEyes: 'Parpadea despacio: cierra los ojos hasta que notes una vibración.',
    openEyes: 'Abre los ojos.',
    interrupted: 'Abre los ojos. {{guidance}}.',
  },
  failures: {
    no_match: {
      title: 'No coincide con tu foto',
      body: 'Tu selfi no se parece lo suficiente a la foto de tu chip.',
    },
    no_blink: {
      title: 'No te hemos visto parpadear',
      body: 'El parpadeo demuestra que estás aquí en persona.',
    },
    face_changed: {
      title: 'La cara ha cambiado',
      body: 'La misma persona tiene que estar en el óvalo de principio a fin.',
    },
    unusable_portrait: {
      title: 'No se puede usar la foto de tu chip',
      body: 'Sigilo no puede compararla con un selfi, así que no puede confirmar que eres el titular. No se ha enviado nada.',
    },
    model_failure: {
      title: 'No se ha podido comprobar tu cara',
      body: 'No has gastado ningún intento. Cierra otras aplicaciones para liberar memoria y vuelve a intentarlo.',
    },
  },
  attemptsLeft_one: 'Queda {{count}} intento',
  attemptsLeft_other: 'Quedan {{count}} intentos',
  tips: {
    light: { title: 'Ponte frente a la luz', body: 'Evita tener una ventana o una lámpara detrás' },
    uncover: { title: 'Muestra toda la cara', body: 'Quítate las gafas, el gorro o la mascarilla' },
    wait: { title: 'Espera al aviso', body: 'Mantén los ojos abiertos hasta entonces' },
    hold: {
      title: 'Mantén los ojos cerrados',
      body: 'Hasta notar la vibración o contar despacio hasta tres',
    },
    steady: { title: 'Sujeta firme el teléfono', body: 'Apoya los codos en algo' },
  },
  skip: 'Seguir sin el selfi',
  decline: 'Rechazar la solicitud',
};
