import type {Translation} from '../en';

export const scanning: Translation['scanning'] = {
  screenTitle: 'Escanear planta',
  panelTitle: 'Escanear plantas',
  codeLabel: 'Código de planta',
  codePlaceholder: 'Escriba un código',
  submitCode: 'Buscar esta planta',
  added: '{{code}} añadida.',
  alreadyListed: '{{code}} ya está en la lista.',
  limitReached: 'Puede seleccionar como máximo {{limit}} plantas a la vez.',
  unknownCode: 'Ninguna planta tiene el código «{{code}}».',
  unknownLabel:
    'La planta de esta etiqueta no está en este dispositivo. Puede que se haya eliminado o que aún no se haya sincronizado.',
  notALabel: 'No es una etiqueta de planta.',
  camera: {
    hint: 'Apunte la cámara a la etiqueta de la planta',
    denied: 'El acceso a la cámara está desactivado',
    unavailable: 'La cámara no está disponible',
    alternative:
      'Puede escribir el código de la planta o usar un lector de mano.',
    openSettings: 'Abrir ajustes',
  },
};
