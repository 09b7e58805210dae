import type {CustomerFields, Location} from '@frondlet/core/documents';
import type {SeededRandom} from '../SeededRandom';

// The streets are in Bristol, with approximate coordinates. Companies and people are fictional,
// and 0117 496 0xxx is a telephone range reserved for fiction.

const STREETS = [
  ['Queen Square', 'BS1 4LH', 51.4503, -2.5947],
  ['Whiteladies Road', 'BS8 2NT', 51.4645, -2.6095],
  ['Victoria Street', 'BS1 6AA', 51.4521, -2.5876],
  ['Park Street', 'BS1 5NF', 51.4546, -2.6026],
  ['Gloucester Road', 'BS7 8AS', 51.4741, -2.5911],
  ['North Street', 'BS3 1JD', 51.4412, -2.6062],
  ['Portland Square', 'BS2 8SJ', 51.4612, -2.5857],
  ['Anchor Road', 'BS1 5TT', 51.4506, -2.6031],
  ['Regent Street', 'BS8 4HG', 51.4541, -2.6183],
  ['Avon Street', 'BS2 0PZ', 51.4518, -2.5799],
  ['Corn Street', 'BS1 1HT', 51.4544, -2.5943],
  ['Bath Road', 'BS4 3EH', 51.4437, -2.5664],
  ['Wapping Road', 'BS1 4RW', 51.4469, -2.5969],
] as const;

const COMPANY_NAMES = (
  'Harbourlight,Alder & Finch,Brightwell,Copperfield Lane,Northgate,Tidewater,' +
  'Marlowe,Kestrel,Larkspur,Ironbridge,Pennant,Quayside,Redwing,Saltmarsh,' +
  'Thornleigh,Westmere,Yarrow'
).split(',');

const BUSINESS_TYPES = (
  'Hotel,Solicitors,Dental Care,Café,Architects,Studios,Coworking,Software,' +
  'Spa,Engineering,Insurance,Brasserie,Gallery,Clinic,Events,Accountants'
).split(',');

const FIRST_NAMES =
  'Amelia,Ben,Chloe,Daniel,Farah,Jonas,Karim,Lucy,Marta,Nina,Rohan,Sofia,Tom'.split(
    ',',
  );

const LAST_NAMES =
  'Adeyemi,Bennett,Carter,Dawson,Kowalski,Lindqvist,Marchetti,Murray,Patel,Reid,Sandhu'.split(
    ',',
  );

export const DEPOT_LOCATION: Location = {
  lat: 51.4493,
  lng: -2.5652,
  accuracyM: 8,
  address: 'Unit 4, Feeder Road, Bristol BS2 0SB',
  source: 'gps',
};

export interface Site {
  customer: CustomerFields & {id: string};
  signerName: string;
  location: Location;
  interiorSeed: number;
}

/** The list lengths are coprime, so each `siteIndex` yields a distinct customer name. */
export function createSite(siteIndex: number, random: SeededRandom): Site {
  const selectItem = <Item>(items: readonly Item[]): Item =>
    items[siteIndex % items.length]!;
  const [street, postcode, lat, lng] = selectItem(STREETS);
  const companyName = `${selectItem(COMPANY_NAMES)} ${selectItem(BUSINESS_TYPES)}`;
  const isBranch = siteIndex >= COMPANY_NAMES.length * BUSINESS_TYPES.length;
  const name = isBranch ? `${companyName}, ${street}` : companyName;
  const signerName = `${selectItem(FIRST_NAMES)} ${random.pickItem(LAST_NAMES)}`;
  const address = `${random.nextInteger(1, 90)} ${street}, Bristol ${postcode}`;
  return {
    customer: {
      id: random.nextId(),
      name,
      contact: `${signerName}, 0117 496 0${random.nextInteger(100, 999)}`,
      email: `${name.toLowerCase().replace('é', 'e').replace(/\W+/g, '-')}@example.com`,
      billingAddress: address,
    },
    signerName,
    location: {
      lat: Number((lat + random.nextFloat(-0.0008, 0.0008)).toFixed(6)),
      lng: Number((lng + random.nextFloat(-0.0008, 0.0008)).toFixed(6)),
      accuracyM: random.nextInteger(5, 25),
      address,
      source: 'gps',
    },
    interiorSeed: random.nextUint32(),
  };
}
