export const PHONE = {
  viewport: {width: 390, height: 844},
  hasTouch: true,
  isMobile: true,
};

export const DESKTOP = {
  viewport: {width: 1440, height: 900},
  hasTouch: false,
  isMobile: false,
};
