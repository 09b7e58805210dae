import 'i18next';
import type {Translation} from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: Translation};
  }
}
