import {useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {EMPTY_LOCATION, type RentalSide} from '@frondlet/core/documents';
import {hasSignatureStroke} from '@frondlet/core/rentals';
import {computeSnapshotChecksum} from '@frondlet/core/signatures';
import {useClock} from '../../../shared/hooks/data';
import {
  useLocationCapture,
  type LocationCapture,
} from '../../location/hooks/useLocationCapture';
import type {
  CapturedSignature,
  FlowDetails,
  FlowKind,
  FlowLine,
  FlowReferences,
  FlowStart,
  FlowValues,
  RequiredItem,
} from '../flow.types';
import {hasEvidence, refreshDefaultDates} from '../utils/flowDetails.utils';
import {
  createFlowLines,
  listMissingDetails,
  listUnavailableLines,
} from '../utils/flowLines.utils';
import {useActiveRentals} from './useActiveRentals';
import {useFlowReferences} from './useFlowReferences';

const FLOW_SIDES: Record<FlowKind, readonly RentalSide[]> = {
  rentOut: ['out'],
  returnRental: ['return'],
  replacePlant: ['return', 'out'],
};

export type ChangeDetails = (
  change: Partial<FlowDetails> | ((details: FlowDetails) => FlowDetails),
) => void;

export interface FlowForm {
  values: FlowValues;
  references: FlowReferences;
  locationCapture: LocationCapture;
  lines: readonly FlowLine[];
  /** The plants that cannot go out. Empty once signed: a signed handover is always saved. */
  unavailableLines: readonly FlowLine[];
  /** values.signature, while it confirms the current lines. */
  validSignature: CapturedSignature | undefined;
  /** False while the summary is incomplete, so that the customer is not asked to sign twice. */
  canSign: boolean;
  changeDetails: ChangeDetails;
  changeSignerName: (signerName: string) => void;
  changeSignaturePath: (svgPath: string) => void;
  /** Returns the user's names of those `items` that `side` lacks. */
  describeMissing: (side: RentalSide, items: RequiredItem[]) => string[];
}

function computeLineChecksum(lines: readonly FlowLine[]): number {
  return computeSnapshotChecksum(lines.map(line => line.snapshot));
}

export function useFlowForm({kind, values: initial}: FlowStart): FlowForm {
  const {t} = useTranslation();
  const clock = useClock();
  const [details, setDetails] = useState(initial.details);
  const [signerName, setSignerName] = useState(initial.signerName);
  const [signature, setSignature] = useState(initial.signature);
  // Held from signing until the user's next edit, so that a sync never voids a signature.
  const [signedReferences, setSignedReferences] = useState<FlowReferences>();
  const currentReferences = useFlowReferences();
  const references = signedReferences ?? currentReferences;

  const isOnSite = hasEvidence({details, signerName, signature});

  // A flow that stays open overnight gets the same dates as one that is resumed.
  const {today} = currentReferences;
  const [renderedDate, setRenderedDate] = useState(today);
  if (renderedDate !== today) {
    setRenderedDate(today);
    if (!isOnSite) {
      setDetails(refreshDefaultDates(details, today));
    }
  }

  const activeRentals = useActiveRentals(details.customerId);
  const locationCapture = useLocationCapture({
    initialLocation: initial.location,
    deliveryLocations: activeRentals.map(rental => rental.deliveryLocation),
    isPositionFinal: isOnSite,
  });
  const {location} = locationCapture;
  // A lookup that finishes after signing completes the record but not what was signed.
  const displayedLocation =
    signature?.hasAddress === false && location.source === 'gps'
      ? EMPTY_LOCATION
      : location;

  const lines = useMemo(
    () => createFlowLines(details, references, displayedLocation),
    [details, references, displayedLocation],
  );
  const missingDetails = useMemo(
    () => ({
      out: listMissingDetails('out', details, lines, references),
      return: listMissingDetails('return', details, lines, references),
    }),
    [details, lines, references],
  );
  const validSignature = useMemo(
    () =>
      signature && signature.summaryChecksum === computeLineChecksum(lines)
        ? signature
        : undefined,
    [signature, lines],
  );
  const unavailableLines = validSignature
    ? []
    : listUnavailableLines(lines, references);
  const isMissingByItem: Partial<Record<RequiredItem, boolean>> = {
    availablePlants: unavailableLines.length > 0,
    signerName: signerName.trim() === '',
    signature: !hasSignatureStroke(validSignature?.svgPath ?? ''),
  };

  return {
    values: useMemo(
      () => ({details, signerName, signature}),
      [details, signerName, signature],
    ),
    references,
    locationCapture,
    lines,
    unavailableLines,
    validSignature,
    canSign:
      unavailableLines.length === 0 &&
      FLOW_SIDES[kind].every(side =>
        [...missingDetails[side]].every(item => item === 'photo'),
      ),
    changeDetails: useCallback(change => {
      setSignedReferences(undefined);
      setDetails(current =>
        typeof change === 'function'
          ? change(current)
          : {...current, ...change},
      );
    }, []),
    changeSignerName: setSignerName,
    changeSignaturePath: svgPath => {
      setSignedReferences(svgPath ? references : undefined);
      setSignature(
        svgPath
          ? {
              svgPath,
              signedAt: clock.getCurrentInstant(),
              summaryChecksum: computeLineChecksum(lines),
              hasAddress: displayedLocation.address !== undefined,
            }
          : undefined,
      );
    },
    describeMissing: (side, items) =>
      items
        .filter(item => isMissingByItem[item] ?? missingDetails[side].has(item))
        .map(item => t(`rentals.missing.${item}`)),
  };
}
