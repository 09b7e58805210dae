import {useState} from 'react';
import {createId} from '../../../shared/hooks/data';
import {useRouteParams} from '../../../shared/hooks/useAppNavigation';
import type {FlowKind, FlowStart} from '../flow.types';
import {hasEvidence, refreshDefaultDates} from '../utils/flowDetails.utils';
import {
  createNewFlow,
  findSavedDraft,
  matchesFlowParams,
} from '../utils/flowStart.utils';
import {getDraftGroupId, restoreSavedDraft} from '../utils/savedDraft.utils';
import {useFlowReferences} from './useFlowReferences';
import {useStoredFlows} from './useStoredFlows';

/**
 * Decides once what the route opens: an unfinished flow, a saved draft or a new flow.
 * Returns undefined while the route names a record that is absent or in the wrong state.
 */
export function useFlowStart(kind: FlowKind): FlowStart | undefined {
  const [params] = useRouteParams<'RentOut'>();
  const references = useFlowReferences();
  const {listFlows, getUnsyncedValues} = useStoredFlows();

  function resolveStart(): FlowStart | undefined {
    const formDraft = listFlows(kind).find(({key, values}) =>
      params.formId
        ? key === params.formId
        : matchesFlowParams(values.details, params),
    );
    if (formDraft) {
      const {key, values} = formDraft;
      // A return that waits for its signature keeps the day on which the plants were collected.
      const details = hasEvidence(values)
        ? values.details
        : refreshDefaultDates(values.details, references.today);
      return {
        kind,
        formId: key,
        origin: 'formDraft',
        values: {
          ...values,
          details: params.customerId
            ? {...details, isRentalFixed: false}
            : details,
        },
      };
    }
    const draft = kind === 'rentOut' && findSavedDraft(params, references);
    const values = draft
      ? restoreSavedDraft(
          draft,
          references,
          getUnsyncedValues(getDraftGroupId(draft)),
        )
      : createNewFlow(kind, params, references);
    const formId = params.formId ?? createId();
    return (
      values && {kind, formId, origin: draft ? 'savedDraft' : 'new', values}
    );
  }

  const [start, setStart] = useState(resolveStart);
  const resolvedStart = start ?? resolveStart();
  if (resolvedStart !== start) {
    setStart(resolvedStart);
  }
  return resolvedStart;
}
