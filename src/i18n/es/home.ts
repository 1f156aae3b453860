import type { home as english } from '../en/home';

export const home: typeof english = {
  heroTitle: 'Identifícate.\nSin dar tu DNI.',
  heroBody: 'Sin cuenta. Nada sale de este teléfono hasta que lo apruebes.',
  actionsTitle: '¿Qué necesitas hacer?',
  verify: {
    title: 'Verificarme ante una empresa',
    body: 'Demuestra tu edad, tu nombre o que el documento es tuyo',
  },
  cover: {
    title: 'Tapar una copia',
    body: 'Oculta datos y añade una marca de agua antes de enviarla',
  },
  read: {
    title: 'Leer mi chip',
    body: 'Mira qué guarda tu documento y comprueba que es auténtico',
  },
};
