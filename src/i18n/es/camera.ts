import type { camera as english } from '../en/camera';

export const camera: typeof english = {
  starting: 'Abriendo la cámara…',
  torchOn: 'Encender la linterna',
  torchOff: 'Apagar la linterna',
  denied: {
    title: 'El acceso a la cámara está desactivado',
    body: 'Sigilo necesita la cámara para este paso. Lo que ve se queda en este teléfono.',
    allow: 'Permitir la cámara',
  },
  unavailable: {
    title: 'La cámara no está disponible',
    body: 'Puede que otra aplicación la esté usando. Ciérrala y vuelve a intentarlo.',
  },
};
