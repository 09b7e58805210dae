export const labels = {title: 'Plant labels'};
