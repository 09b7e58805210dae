import type {ServerTexts} from '../en';

export const labels: ServerTexts['labels'] = {title: 'Étiquettes de plantes'};
