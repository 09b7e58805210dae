import {useLayoutEffect, useRef, useState} from 'react';
import {LIMITS} from '@frondlet/core/limits';
import type {
  CameraPreviewHandle,
  CapturedImage,
} from '../../../services/device/device.types';
import {useMediaActions} from '../../../shared/hooks/data';
import {useDeviceServices} from '../../../shared/hooks/useDeviceServices';

type CameraState = 'closed' | 'open' | 'denied' | 'unavailable';

type PhotoError =
  | {reason: 'limitReached' | 'failed'}
  | {reason: 'limitExceeded'; omittedCount: number};

export interface PhotoFieldOptions {
  photoIds: readonly string[];
  onChange: (photoIds: string[]) => void;
  /** Reports while photos are being resized, so that a form can defer Save. */
  onBusyChange?: (isBusy: boolean) => void;
}

interface PhotoFieldState {
  cameraState: CameraState;
  isBusy: boolean;
  error: PhotoError | undefined;
  openCamera: () => Promise<void>;
  setCameraState: (cameraState: CameraState) => void;
  capturePhoto: (preview: CameraPreviewHandle) => Promise<void>;
  pickFromLibrary: () => Promise<void>;
  removePhoto: (photoId: string) => void;
}

export function usePhotoField(options: PhotoFieldOptions): PhotoFieldState {
  const {camera} = useDeviceServices();
  const media = useMediaActions();
  const [cameraState, setCameraState] = useState<CameraState>('closed');
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState<PhotoError>();
  // Storing is asynchronous, and the form can change in the meantime.
  const optionsRef = useRef(options);
  useLayoutEffect(() => {
    optionsRef.current = options;
  });

  function getRemainingCount(): number {
    return LIMITS.photosPerRecord - optionsRef.current.photoIds.length;
  }

  function checkCapacity(): boolean {
    const hasCapacity = getRemainingCount() > 0;
    setError(hasCapacity ? undefined : {reason: 'limitReached'});
    return hasCapacity;
  }

  function changePhotoIds(photoIds: string[]): void {
    optionsRef.current = {...optionsRef.current, photoIds};
    optionsRef.current.onChange(photoIds);
  }

  function changeBusyState(isNowBusy: boolean): void {
    setIsBusy(isNowBusy);
    optionsRef.current.onBusyChange?.(isNowBusy);
  }

  function reportFailure(): void {
    setError({reason: 'failed'});
    setCameraState('closed');
  }

  async function addImage(image: CapturedImage): Promise<void> {
    const result = await media.storePhoto(image);
    if (result.status === 'stored') {
      changePhotoIds([...optionsRef.current.photoIds, result.mediaId]);
    } else {
      reportFailure();
    }
  }

  async function addLibraryImages(images: CapturedImage[]): Promise<void> {
    const acceptedImages = images.slice(0, getRemainingCount());
    const omittedCount = images.length - acceptedImages.length;
    if (omittedCount > 0) {
      setError({reason: 'limitExceeded', omittedCount});
    }
    changeBusyState(true);
    // One at a time: each decoded image occupies tens of megabytes.
    for (const image of acceptedImages) {
      await addImage(image);
    }
  }

  return {
    cameraState,
    isBusy,
    error,
    setCameraState,
    openCamera: async () => {
      if (checkCapacity()) {
        const permission = await camera.requestPermission();
        setCameraState(permission === 'granted' ? 'open' : permission);
      }
    },
    capturePhoto: async preview => {
      changeBusyState(true);
      await preview.capturePhoto().then(addImage).catch(reportFailure);
      changeBusyState(false);
      if (getRemainingCount() <= 0) {
        setCameraState('closed');
      }
    },
    pickFromLibrary: async () => {
      if (checkCapacity()) {
        setCameraState('closed');
        await camera
          .pickFromLibrary(getRemainingCount())
          .then(addLibraryImages)
          .catch(reportFailure);
        changeBusyState(false);
      }
    },
    removePhoto: photoId => {
      setError(undefined);
      changePhotoIds(optionsRef.current.photoIds.filter(id => id !== photoId));
    },
  };
}
