import {useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import {fetchOrganisationOptions} from '../../../services/api/endpoints/organisation.api';
import type {PickerOption} from '../../../shared/components';
import {useApi, useSession} from '../../../shared/hooks/data';
import {useErrorText} from '../../../shared/hooks/useErrorText';
import {useLanguage} from '../../../shared/hooks/useLanguage';
import {joinMetadata} from '../../../shared/utils/metadata.utils';

interface OrganisationPickerOptions {
  timeZoneOptions: PickerOption[];
  currencyOptions: PickerOption[];
  loadErrorText?: string;
  reloadOptions: () => unknown;
}

/** The organisation's own values are always among the options, also while the lists cannot be loaded. */
export function useOrganisationOptions(): OrganisationPickerOptions {
  const api = useApi();
  const getErrorText = useErrorText();
  const {language} = useLanguage();
  const {timeZone, currency} = useSession().organisation;
  const {data, error, refetch} = useQuery({
    queryKey: ['organisationOptions', language],
    queryFn: () => fetchOrganisationOptions(api, language),
    staleTime: Infinity,
    meta: {isImmutable: true},
  });
  const options = useMemo(() => {
    const currencyNames = new Map(
      data?.currencies.map(({code, name}) => [code, name]),
    );
    return {
      timeZoneOptions: [...new Set([timeZone, ...(data?.timeZones ?? [])])].map(
        value => ({value, label: value.replaceAll('_', ' ')}),
      ),
      currencyOptions: [...new Set([currency, ...currencyNames.keys()])].map(
        value => ({
          value,
          label: joinMetadata([value, currencyNames.get(value)]),
        }),
      ),
    };
  }, [data, timeZone, currency]);
  return {
    ...options,
    loadErrorText: error ? getErrorText(error) : undefined,
    reloadOptions: () => refetch(),
  };
}
