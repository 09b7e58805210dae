export const photos = {
  label: 'Photos',
  count_one: '{{count, number}} photo',
  count_other: '{{count, number}} photos',
  takePhoto: 'Take photo',
  fromLibrary: 'From library',
  position: 'Photo {{number}} of {{total}}',
  usage: '{{number}} of {{limit}} photos',
  remove: 'Remove photo {{number}}',
  uploadState: {
    pending: 'Waiting to upload',
    failed: 'Upload failed, will be retried',
  },
  awaited: {
    thumbnail: 'Not uploaded yet',
    full: 'This photo is still on the phone that took it. It appears here once that phone has synced.',
  },
  unavailable: {
    thumbnail: 'Needs a connection',
    full: 'This photo isn’t on this device. It loads as soon as the server can be reached.',
  },
  errors: {
    limitReached:
      'You can add up to {{limit}} photos. Remove one to add another.',
    limitExceeded_one:
      'You can add up to {{limit}} photos, so {{count, number}} photo was left out.',
    limitExceeded_other:
      'You can add up to {{limit}} photos, so {{count, number}} photos were left out.',
    failed:
      'A photo couldn’t be added. Check that it’s a picture and that this device has free space, then try again.',
  },
  camera: {
    label: 'Camera',
    shutter: 'Shutter',
    denied: 'Frondlet isn’t allowed to use the camera',
    allowInSettings:
      'Allow the camera in your phone’s settings, or choose photos from your library.',
    allowInBrowser:
      'Allow the camera in your browser’s settings for this site, or choose photos from your library.',
    openSettings: 'Open settings',
    unavailable:
      'No camera is available. You can choose photos from your library instead.',
  },
  gallery: {
    label: 'Photo gallery',
    previous: 'Previous photo',
    next: 'Next photo',
  },
};
