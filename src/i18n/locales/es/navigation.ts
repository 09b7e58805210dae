import type {Translation} from '../en';

export const navigation: Translation['navigation'] = {
  main: 'Navegación principal',
  create: 'Nuevo',
  account: 'Cuenta',
  groups: {
    records: 'Registros',
    administration: 'Administración',
    app: 'Aplicación',
  },
  items: {
    Overview: {label: 'Resumen', description: 'Lo que requiere atención hoy'},
    PlantList: {label: 'Plantas', description: 'Todo su inventario'},
    RentalList: {label: 'Alquileres', description: 'Entregas y devoluciones'},
    CareList: {
      label: 'Cuidados',
      description: 'Visitas pendientes y cuidados hechos',
    },
    More: {label: 'Más', description: 'Registros, administración y ajustes'},
    CustomerList: {label: 'Clientes', description: 'Quién tiene qué plantas'},
    SpeciesList: {label: 'Especies', description: 'Nombres, pautas y tarifas'},
    ConditionList: {
      label: 'Estado',
      description: 'Valoraciones de plantas y macetas',
    },
    Statistics: {
      label: 'Estadísticas',
      description: 'Inventario y frecuencia de alquiler',
    },
    Billing: {label: 'Liquidaciones', description: 'Liquidaciones y extractos'},
    UserList: {
      label: 'Usuarios',
      description: 'Invitaciones, roles y sincronización',
    },
    OrganisationSettings: {
      label: 'Organización',
      description: 'Nombre, moneda y condiciones',
    },
    ConflictList: {
      label: 'Conflictos',
      description: 'Registros en conflicto y su solución',
    },
    AuditLog: {
      label: 'Registro de cambios',
      description: 'Quién cambió qué y cuándo',
    },
    DeletionRequestList: {
      label: 'Solicitudes de supresión',
      description: 'Suprimir datos personales a petición',
    },
    Settings: {
      label: 'Ajustes',
      description: 'Sincronización, datos y su cuenta',
    },
    Import: {
      label: 'Importar',
      description: 'Plantas, clientes y especies desde CSV o Excel',
    },
    Export: {
      label: 'Exportar',
      description: 'Todos los registros en CSV o Excel',
    },
    ChangePassword: {
      label: 'Cambiar contraseña',
      description: 'Cierra su sesión en otros dispositivos',
    },
    RequestDeletion: {
      label: 'Solicitar supresión',
      description: 'Pida que se supriman sus datos personales',
    },
    About: {
      label: 'Acerca de Frondlet',
      description: 'Versión y fuentes de datos',
    },
    RentOut: {label: 'Alquilar', description: 'Entregar plantas a un cliente'},
    ReturnRental: {label: 'Recoger', description: 'Traer plantas de vuelta'},
    RecordCare: {
      label: 'Visita de cuidados',
      description: 'Regar, abonar o podar las plantas de un cliente',
    },
    ReplacePlant: {
      label: 'Sustituir planta',
      description: 'Cambiar la planta de un cliente por otra',
    },
    PlantCreate: {
      label: 'Añadir planta',
      description: 'Dar de alta una planta nueva',
    },
    ScanPlant: {
      label: 'Escanear etiqueta',
      description: 'Abrir una planta por su código QR',
    },
  },
};
