import appManifest from '../../app.json';

export const APP_NAME = appManifest.displayName;
export const APP_VERSION = appManifest.version;
