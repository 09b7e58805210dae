import {useEffect, useEffectEvent, useMemo, useRef, useState} from 'react';
import {EMPTY_LOCATION, type Location} from '@frondlet/core/documents';
import {LOCATION_TIMEOUT_MS} from '../../../config';
import type {PositionResult} from '../../../services/device/device.types';
import {useApi} from '../../../shared/hooks/data';
import {useDeviceServices} from '../../../shared/hooks/useDeviceServices';
import {fetchAddress} from '../geo.api';
import {
  composeLocation,
  convertToLocation,
  extractDeviceLocation,
} from '../location.utils';

const MAX_FIX_AGE_MS = 2 * 60_000;

type LocationStatus = 'locating' | PositionResult['status'];

export interface LocationCaptureOptions {
  /** A resumed form's location, read at the first render. With coordinates, no new fix is taken. */
  initialLocation?: Location;
  /** A fix near one of these takes its address. */
  deliveryLocations?: readonly Location[];
  /** True once the form has input from the site. Until then, an old fix is renewed when the app returns to the foreground. */
  isPositionFinal: boolean;
}

export interface LocationCapture {
  /** What is known so far; its identity changes only with its content. */
  location: Location;
  status: LocationStatus;
  /** The address field's text, untrimmed. */
  addressText: string;
  changeAddress: (text: string) => void;
  /** Takes a new fix. A typed address stays. */
  refreshPosition: () => void;
  /** Returns the `pendingLocation` for a save, or undefined when `location` is final. */
  getPendingLocation: () => Promise<Location> | undefined;
}

interface FixState {
  status: LocationStatus;
  deviceLocation: Location;
}

export function useLocationCapture({
  initialLocation = EMPTY_LOCATION,
  deliveryLocations = [],
  isPositionFinal,
}: LocationCaptureOptions): LocationCapture {
  const api = useApi();
  const {clock, lifecycle, location: locationService} = useDeviceServices();
  const [{status, deviceLocation}, setFix] = useState((): FixState => {
    const restoredLocation = extractDeviceLocation(initialLocation);
    return {
      status: restoredLocation.source === 'gps' ? 'ok' : 'locating',
      deviceLocation: restoredLocation,
    };
  });
  const [typedAddress, setTypedAddress] = useState(
    initialLocation.source === 'gps' ? undefined : initialLocation.address,
  );
  const [requestCount, setRequestCount] = useState(status === 'ok' ? 0 : 1);
  const positionRequestRef = useRef<Promise<PositionResult>>(undefined);

  useEffect(() => {
    if (requestCount === 0) {
      return undefined;
    }
    const abortController = new AbortController();
    const {signal} = abortController;

    async function captureLocation(): Promise<void> {
      positionRequestRef.current =
        locationService.getPosition(LOCATION_TIMEOUT_MS);
      const position = await positionRequestRef.current;
      if (signal.aborted) {
        return;
      }
      const fixLocation = convertToLocation(position);
      setFix({status: position.status, deviceLocation: fixLocation});
      if (position.status !== 'ok') {
        return;
      }
      // After a failed lookup the record keeps its coordinates, and the server adds the address at sync.
      const lookup = await fetchAddress(api, position, signal).catch(
        () => undefined,
      );
      if (lookup?.address && !signal.aborted) {
        const {address, isApproximate} = lookup;
        setFix({
          status: 'ok',
          deviceLocation: {...fixLocation, address, isApproximate},
        });
      }
    }

    void captureLocation();
    return () => abortController.abort();
  }, [api, locationService, requestCount]);

  function refreshPosition(): void {
    setTypedAddress(text => (text?.trim() ? text : undefined));
    setFix({status: 'locating', deviceLocation: EMPTY_LOCATION});
    setRequestCount(requestCount + 1);
  }

  const renewPosition = useEffectEvent(() => {
    if (!isPositionFinal) {
      refreshPosition();
    }
  });

  useEffect(() => {
    const expiryTimeMs = clock.getTimeMs() + MAX_FIX_AGE_MS;
    return lifecycle.subscribeToChanges(isInForeground => {
      if (isInForeground && clock.getTimeMs() > expiryTimeMs) {
        renewPosition();
      }
    });
  }, [clock, lifecycle, requestCount]);

  const {lat, lng, accuracyM, address, isApproximate, source} = composeLocation(
    deviceLocation,
    typedAddress,
    deliveryLocations,
  );
  return {
    location: useMemo(
      () => ({lat, lng, accuracyM, address, isApproximate, source}),
      [lat, lng, accuracyM, address, isApproximate, source],
    ),
    status,
    addressText: typedAddress ?? address ?? '',
    changeAddress: setTypedAddress,
    refreshPosition,
    getPendingLocation: () =>
      status === 'locating'
        ? positionRequestRef.current?.then(position =>
            composeLocation(
              convertToLocation(position),
              typedAddress,
              deliveryLocations,
            ),
          )
        : undefined,
  };
}
