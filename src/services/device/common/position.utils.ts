import type {PositionResult} from '../device.types';

const STATUS_BY_ERROR_CODE: Record<number, 'denied' | 'timeout'> = {
  1: 'denied',
  3: 'timeout',
};

interface PositionRequestOptions {
  timeout: number;
  enableHighAccuracy: boolean;
}

/** The part of the W3C Geolocation API that browsers and the native library share. */
export interface PositionSource {
  getCurrentPosition(
    onSuccess: (position: {
      coords: {latitude: number; longitude: number; accuracy: number};
    }) => void,
    onError: (error: {code: number}) => void,
    options: PositionRequestOptions & {maximumAge: number},
  ): void;
}

export function requestPosition(
  source: PositionSource,
  options: PositionRequestOptions,
): Promise<PositionResult> {
  return new Promise(resolve => {
    // The source's own timeout does not run while a permission prompt is unanswered.
    const timer = setTimeout(
      () => resolve({status: 'timeout'}),
      options.timeout,
    );
    function settleRequest(result: PositionResult): void {
      clearTimeout(timer);
      resolve(result);
    }
    source.getCurrentPosition(
      ({coords}) =>
        settleRequest({
          status: 'ok',
          lat: coords.latitude,
          lng: coords.longitude,
          accuracyM: coords.accuracy,
        }),
      ({code}) =>
        settleRequest({status: STATUS_BY_ERROR_CODE[code] ?? 'unavailable'}),
      // Android's default maximumAge is infinite, which returns the previous site's position.
      {...options, maximumAge: 0},
    );
  });
}
