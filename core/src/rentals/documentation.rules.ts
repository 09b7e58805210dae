import type {RentalFields, RentalSide, Signature} from '../documents';

export type DocumentationItem =
  | 'customer'
  | 'startDate'
  | 'plannedReturnDate'
  | 'returnDate'
  | 'dailyRate'
  | 'photo'
  | 'condition'
  | 'signerName'
  | 'signature';

type SignatureInput = Pick<Signature, 'signerName' | 'svgPath'>;

type DocumentedRental = Partial<
  Omit<RentalFields, 'outSignature' | 'returnSignature'>
> & {
  outSignature?: SignatureInput;
  returnSignature?: SignatureInput;
};

const STROKE_PATTERN = /M[\s,.-]*\d[\d\s,.-]*[LQ][\s,.-]*\d/;

export function hasSignatureStroke(svgPath: string): boolean {
  return STROKE_PATTERN.test(svgPath);
}

/** Lists what prevents activation (side "out") or return (side "return"), in form order. */
export function listMissingDocumentation(
  rental: DocumentedRental,
  side: RentalSide,
): DocumentationItem[] {
  const {startDate = '', plannedReturnDate, returnDate} = rental;
  const signature = rental[`${side}Signature`];
  const presenceByItem: Partial<Record<DocumentationItem, unknown>> = {
    ...(side === 'out'
      ? {
          customer: rental.customerId,
          startDate,
          plannedReturnDate:
            plannedReturnDate && plannedReturnDate >= startDate,
          dailyRate: rental.dailyRate,
        }
      : {returnDate: returnDate && returnDate >= startDate}),
    photo: rental[`${side}PhotoIds`]?.length,
    condition: rental[`${side}ConditionId`],
    signerName: signature?.signerName.trim(),
    signature: signature && hasSignatureStroke(signature.svgPath),
  };
  return (Object.keys(presenceByItem) as DocumentationItem[]).filter(
    item => !presenceByItem[item],
  );
}
