import type {Translation} from '../en';

export const errors: Translation['errors'] = {
  network:
    'No se puede conectar con el servidor. Compruebe la conexión e inténtelo de nuevo.',
  timeout: 'El servidor ha tardado demasiado en responder. Inténtelo de nuevo.',
  insecure_url: 'La dirección del servidor debe empezar por https://.',
  invalid_request: 'El servidor no lo ha aceptado. Revise los datos.',
  invalid_credentials: 'El correo o la contraseña no son correctos.',
  invalid_token: 'Su sesión ha caducado. Vuelva a iniciarla.',
  user_inactive: 'Su cuenta se ha desactivado. Contacte con su administrador.',
  plan_inactive: 'Plan inactivo, contacte con su administrador',
  forbidden: 'Solo un administrador puede hacer esto.',
  not_found:
    'El servidor no tiene este registro. Puede que aún no se haya sincronizado.',
  last_admin: 'Su organización necesita al menos un administrador activo.',
  conflict: 'Alguien lo ha cambiado entretanto. Revíselo e inténtelo de nuevo.',
  limit_exceeded: 'Es demasiado grande para procesarlo de una vez.',
  invalid_file: 'No se puede leer este archivo.',
  rate_limited: 'Demasiados intentos. Espere 15 minutos e inténtelo de nuevo.',
  internal_error:
    'El servidor ha tenido un problema. Inténtelo de nuevo en un momento.',
  service_unavailable:
    'El servidor no está disponible ahora. Inténtelo de nuevo en un momento.',
  storage_full:
    'El almacenamiento del dispositivo está lleno. Libere espacio e inténtelo de nuevo. Lo que ha introducido sigue aquí.',
  storage_unreadable:
    'No se ha podido guardar porque no se pueden leer los datos del dispositivo. Inténtelo de nuevo. Si no funciona, cierre la sesión y vuelva a iniciarla; el trabajo sin enviar se conserva.',
  storage_unwritable:
    'No se ha podido guardar en el dispositivo. Si está lleno, libere espacio e inténtelo de nuevo. Lo que ha introducido sigue aquí.',
  validation_failed: 'No se ha podido guardar. Revise los datos.',
  missing_documentation: 'Falta una foto, la revisión de estado o la firma.',
  missing_reference: 'Hace referencia a un registro que ya no existe.',
  invalid_transition: 'Ya no es posible, porque la situación ha cambiado.',
  plant_already_rented: 'Planta ya alquilada por otro usuario',
  plant_not_available: 'Esta planta está en cuidados o de baja.',
  rental_already_returned: 'Esta planta ya se ha recogido.',
  duplicate_plant_code: 'Otra planta ya tiene este código.',
  in_use: 'Todavía está en uso y no puede eliminarse.',
  stale_write: 'Otra persona ha guardado una versión más reciente.',
  unknown: 'Algo ha fallado. Inténtelo de nuevo.',
};
