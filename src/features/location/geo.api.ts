import type {Coordinates, ReverseGeocodeResponse} from '@frondlet/core/geo';
import type {ApiClient} from '../../shared/hooks/data';

export function fetchAddress(
  api: ApiClient,
  {lat, lng}: Coordinates,
  signal: AbortSignal,
): Promise<ReverseGeocodeResponse> {
  return api.requestJson({
    method: 'POST',
    path: '/geo/reverse',
    body: {lat, lng},
    signal,
  });
}
