import type {ComponentType, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {FlowKind, FlowStart} from '../../flow.types';
import {useFlowStart} from '../../hooks/useFlowStart';
import {UnavailableRentalScreen} from '../UnavailableRentalScreen';

export interface FlowFormProps {
  start: FlowStart;
}

interface FlowGateProps {
  kind: FlowKind;
  Form: ComponentType<FlowFormProps>;
}

/** Mounts `Form` once the record that the route names is on the device. */
export function FlowGate({kind, Form}: FlowGateProps): ReactNode {
  const {t} = useTranslation();
  const start = useFlowStart(kind);
  return start ? (
    <Form start={start} />
  ) : (
    <UnavailableRentalScreen title={t(`rentals.${kind}.title`)} />
  );
}
