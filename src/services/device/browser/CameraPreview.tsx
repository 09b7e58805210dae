import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  type CSSProperties,
  type ReactElement,
} from 'react';
import {
  computeScaledSize,
  SCAN_FRAME_LONG_EDGE_PX,
  type ImageSize,
} from '../common/image.utils';
import type {CameraPreviewProps} from '../device.types';
import {
  closeCameraStream,
  createCapturedImage,
  openCameraStream,
} from './camera.utils';
import {drawImage, encodeJpeg} from './canvas.utils';

function getVideoSize(video: HTMLVideoElement): ImageSize {
  return {width: video.videoWidth, height: video.videoHeight};
}

export function CameraPreview({
  ref,
  onReady,
  onError,
}: CameraPreviewProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    let isMounted = true;
    let activeStream: MediaStream | undefined;
    openCameraStream().then(
      stream => {
        if (!isMounted || !videoRef.current) {
          closeCameraStream(stream);
          return;
        }
        activeStream = stream;
        videoRef.current.srcObject = stream;
        stream
          .getVideoTracks()[0]
          ?.addEventListener('ended', () =>
            reportError(new Error('The camera track ended')),
          );
      },
      (error: Error) => isMounted && reportError(error),
    );
    return () => {
      isMounted = false;
      closeCameraStream(activeStream);
    };
  }, []);

  useImperativeHandle(
    ref,
    () => ({
      async capturePhoto() {
        const video = videoRef.current;
        if (!video?.videoWidth) {
          throw new Error(
            'capturePhoto was called before the first video frame',
          );
        }
        return createCapturedImage(
          await encodeJpeg(video, getVideoSize(video)),
        );
      },
      async captureFrame() {
        const video = videoRef.current;
        if (!video?.videoWidth) {
          return null;
        }
        const size = computeScaledSize(
          getVideoSize(video),
          SCAN_FRAME_LONG_EDGE_PX,
        );
        const {data} = drawImage(video, size).getImageData(
          0,
          0,
          size.width,
          size.height,
        );
        return {...size, data};
      },
    }),
    [],
  );

  return (
    <video
      ref={videoRef}
      aria-hidden
      autoPlay
      muted
      playsInline
      onLoadedData={() => onReady()}
      style={videoStyle}
    />
  );
}

const videoStyle: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};
