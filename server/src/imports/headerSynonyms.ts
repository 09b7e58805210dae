import {LANGUAGES} from '@frondlet/core/documents';
import {
  listImportFields,
  type ImportCollection,
  type ImportField,
} from '@frondlet/core/imports';
import {createSearchKey} from '@frondlet/core/text';
import {getServerTexts} from '../i18n/serverTexts';
import {getFieldHeader} from './importTexts';

const BOTANICAL_NAMES = `botanical name, botanical, scientific name, latin name, latin,
  nombre botánico, nombre científico, nom botanique, nom scientifique, nom latin,
  botanischer name, lateinischer name, wissenschaftlicher name`;
const COMMON_NAMES = `common name, nombre común, nom commun, nom usuel, nom vernaculaire,
  deutscher name, trivialname`;
const SPECIES_NAMES = `species, species name, plant species, plant type, type of plant, plant name, variety,
  especie, especies, tipo de planta, variedad, espèce, type de plante, variété,
  art, pflanzenart, pflanzenname, sorte`;
const GENERIC_NAMES = 'name, nombre, nom, bezeichnung';
const PLANT_NAMES = 'plant, planta, plante, pflanze';
const NOTE_NAMES = `notes, note, comments, comment, remarks, remark,
  notas, nota, observaciones, comentarios, remarques, remarque, commentaires, commentaire, observations,
  notizen, notiz, bemerkungen, bemerkung, anmerkungen, anmerkung, kommentar, hinweise`;

/** Comma-separated, in English, Spanish, French and German. An earlier name is the better match. */
const SYNONYMS: Record<ImportField, string> = {
  code: `plant code, plant number, plant no, plant id, item code, asset code, asset tag, asset number, asset id,
    inventory number, stock code, item number, item no, serial number, barcode, sku, tag, label, reference, ref,
    código, código de planta, código de la planta, número de planta, número de inventario, referencia, etiqueta,
    code plante, code de la plante, numéro de plante, numéro d'inventaire, identifiant, étiquette,
    pflanzencode, pflanzennummer, pflanzen-nr, pflanzen-id, inventarnummer, inventar-nr, artikelnummer, artikel-nr, kennung,
    id, number, no, número, nº, n°, nummer, nr`,
  species: `${SPECIES_NAMES}, ${COMMON_NAMES}, ${BOTANICAL_NAMES}, ${PLANT_NAMES},
    type, tipo, typ, ${GENERIC_NAMES}`,
  potDescription: `pot, pot type, planter, container, pot size,
    maceta, descripción de la maceta, macetero, tiesto, description du pot, bac, contenant, cache-pot,
    topf, topfbeschreibung, übertopf, gefäß, pflanzgefäß, kübel, topfgröße`,
  purchaseDate: `date of purchase, date purchased, purchased, purchased on, date bought, bought, bought on,
    acquisition date, date acquired, acquired, fecha de compra, fecha compra, fecha de adquisición, comprado,
    date d'achat, date achat, date d'acquisition, acheté le, kaufdatum, einkaufsdatum, anschaffungsdatum,
    gekauft am, gekauft, date, fecha, datum`,
  notes: `${NOTE_NAMES}, description, descripción, beschreibung`,
  name: `customer name, company name, client name, business name, account name, customer, company, client,
    organisation, organization, nombre del cliente, razón social, cliente, empresa,
    nom du client, raison sociale, société, entreprise, kundenname, firmenname, kunde, firma, unternehmen,
    full name, ${GENERIC_NAMES}`,
  contact: `contact person, contact name, contact details, contacto, persona de contacto,
    personne de contact, interlocuteur, kontakt, kontaktperson, ansprechpartner, ansprechperson,
    phone, phone number, telephone, tel, mobile, teléfono, telefon, telefonnummer`,
  email: `email address, mail, contact email, correo electrónico, correo, courriel, adresse e-mail, adresse mail,
    e-mail-adresse, mailadresse`,
  billingAddress: `invoice address, postal address, bill to, dirección de facturación, adresse de facturation,
    rechnungsadresse, rechnungsanschrift, address, dirección, domicilio, adresse, anschrift`,
  commonName: `${COMMON_NAMES}, ${GENERIC_NAMES}, ${SPECIES_NAMES}, ${PLANT_NAMES}`,
  botanicalName: BOTANICAL_NAMES,
  careNotes: `care, care instructions, care tips, cuidados, notas de cuidado, entretien, conseils d'entretien,
    notes d'entretien, pflege, pflegehinweise, pflegetipps, ${NOTE_NAMES}`,
  defaultDailyRate: `daily rate, day rate, rate per day, price per day, tarifa diaria, precio por día,
    tarif journalier, prix par jour, tagessatz, tagespreis, tagesmiete, preis pro tag`,
  careIntervalDays: `care interval, intervalo de cuidado, intervalle d'entretien, pflegeintervall`,
};

/** Ignores case, accents, punctuation, a remark in brackets, and ä written as ae. */
function normalizeHeader(header: string): string {
  return createSearchKey(header)
    .replace(/\([^()]*\)|\[[^[\]]*\]$|[^\p{L}\p{N}°]/gu, '')
    .replace(/([aou])e/g, '$1');
}

interface HeaderMatch {
  field: ImportField;
  /** The lower rank is the better match. */
  rank: number;
}

export type HeaderMatcher = (header: string) => HeaderMatch | undefined;

/** Matches the field names, the headers that exports have in any language, and the synonyms. */
export function createHeaderMatcher(
  collection: ImportCollection,
): HeaderMatcher {
  const fields = listImportFields(collection);
  const names = [
    ...fields.map(field => [field, field] as const),
    ...LANGUAGES.flatMap(language =>
      fields.map(
        field =>
          [
            getFieldHeader(getServerTexts(language).spreadsheets, field),
            field,
          ] as const,
      ),
    ),
    ...fields.flatMap(field =>
      SYNONYMS[field].split(',').map(name => [name, field] as const),
    ),
  ];
  const matchesByName = new Map(
    names
      .map(
        ([name, field], rank) =>
          [normalizeHeader(name), {field, rank}] as const,
      )
      .reverse(),
  );
  return header => matchesByName.get(normalizeHeader(header));
}
