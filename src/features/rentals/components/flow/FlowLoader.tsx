import {useIsFocused} from '@react-navigation/native';
import type {ComponentType, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {FlowKind, FlowStart} from '../../flow.types';
import {useFlowStart} from '../../hooks/useFlowStart';
import {UnavailableRentalScreen} from '../UnavailableRentalScreen';

export interface FlowFormProps {
  start: FlowStart;
}

interface FlowLoaderProps {
  kind: FlowKind;
  Form: ComponentType<FlowFormProps>;
}

function StartedFlow({kind, Form}: FlowLoaderProps): ReactNode {
  const {t} = useTranslation();
  const start = useFlowStart(kind);
  return start ? (
    <Form start={start} />
  ) : (
    <UnavailableRentalScreen title={t(`rentals.${kind}.title`)} />
  );
}

/**
 * Mounts `Form` once the record that the route names is on the device. A covered screen
 * unmounts it and later rereads the form draft, which another screen may have continued.
 */
export function FlowLoader(props: FlowLoaderProps): ReactNode {
  return useIsFocused() && <StartedFlow {...props} />;
}
