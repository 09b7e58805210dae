export const scanning = {
  screenTitle: 'Scan a plant',
  panelTitle: 'Scan plants',
  codeLabel: 'Plant code',
  codePlaceholder: 'Type a plant code',
  submitCode: 'Find this plant',
  added: '{{code}} added.',
  alreadyListed: '{{code}} is already in the list.',
  limitReached: 'You can select at most {{limit}} plants at once.',
  unknownCode: 'No plant has the code “{{code}}”.',
  unknownLabel:
    'This label’s plant isn’t on this device. It may have been deleted, or it hasn’t synced yet.',
  notALabel: 'This isn’t a plant label.',
  camera: {
    hint: 'Point the camera at the plant’s label',
    denied: 'Camera access is off',
    unavailable: 'The camera isn’t available',
    alternative: 'You can type the plant’s code or use a handheld scanner.',
    openSettings: 'Open settings',
  },
};
