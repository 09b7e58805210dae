import type {Translation} from '../en';

export const photos: Translation['photos'] = {
  label: 'Fotos',
  count_one: '{{count, number}} foto',
  count_other: '{{count, number}} fotos',
  takePhoto: 'Hacer foto',
  fromLibrary: 'De la galería',
  position: 'Foto {{number}} de {{total}}',
  usage: '{{number}} de {{limit}} fotos',
  remove: 'Quitar foto {{number}}',
  uploadState: {
    pending: 'Pendiente de subir',
    failed: 'Error al subir; se reintentará',
  },
  awaited: {
    thumbnail: 'Aún sin subir',
    full: 'Esta foto sigue en el teléfono que la hizo. Aparecerá aquí cuando ese teléfono se sincronice.',
  },
  unavailable: {
    thumbnail: 'Requiere conexión',
    full: 'Esta foto no está en este dispositivo. Se cargará en cuanto haya conexión con el servidor.',
  },
  errors: {
    limitReached:
      'Puede añadir hasta {{limit}} fotos. Quite una para añadir otra.',
    limitExceeded_one:
      'Puede añadir hasta {{limit}} fotos, así que se ha omitido {{count, number}} foto.',
    limitExceeded_other:
      'Puede añadir hasta {{limit}} fotos, así que se han omitido {{count, number}} fotos.',
    failed:
      'No se ha podido añadir una foto. Compruebe que es una imagen y que queda espacio en el dispositivo, e inténtelo de nuevo.',
  },
  camera: {
    label: 'Cámara',
    shutter: 'Disparador',
    denied: 'Frondlet no tiene permiso para usar la cámara',
    allowInSettings:
      'Permita la cámara en los ajustes del teléfono o elija fotos de su galería.',
    allowInBrowser:
      'Permita la cámara para este sitio en los ajustes del navegador o elija fotos de su galería.',
    openSettings: 'Abrir ajustes',
    unavailable:
      'No hay ninguna cámara disponible. Puede elegir fotos de su galería.',
  },
  gallery: {
    label: 'Galería de fotos',
    previous: 'Foto anterior',
    next: 'Foto siguiente',
  },
};
