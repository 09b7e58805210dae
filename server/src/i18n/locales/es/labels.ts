import type {ServerTexts} from '../en';

export const labels: ServerTexts['labels'] = {title: 'Etiquetas de plantas'};
