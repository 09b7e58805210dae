import type {ColumnType} from './spreadsheet.types';

const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN_NAMESPACE = `${SCHEMAS}/spreadsheetml/2006/main`;
const RELATIONSHIP_NAMESPACE = `${SCHEMAS}/officeDocument/2006/relationships`;
const XML_DECLARATION =
  '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>';

const XML_ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
};
// Besides XML_ENTITIES: the characters that XML cannot hold or normalises, which OOXML spells _xHHHH_.
const ESCAPED_CHARACTER_PATTERN =
  /[&<>"\ufffe\uffff]|(?![\t\n])\p{Cc}|_(?=[xX][\da-fA-F]{4})/gu;

/** Indexes into the cellXfs of STYLES_XML. */
export const STYLE_INDEXES: Record<ColumnType | 'header', number> = {
  number: 0,
  text: 1,
  money: 2,
  date: 3,
  dateTime: 4,
  header: 5,
};

// The built-in format 49 is "@", and 4 is "#,##0.00".
const STYLES_XML = `${XML_DECLARATION}
<styleSheet xmlns="${MAIN_NAMESPACE}">
  <numFmts count="2">
    <numFmt numFmtId="164" formatCode="yyyy-mm-dd"/>
    <numFmt numFmtId="165" formatCode="yyyy-mm-dd hh:mm"/>
  </numFmts>
  <fonts count="2">
    <font><sz val="11"/><name val="Calibri"/></font>
    <font><b/><sz val="11"/><name val="Calibri"/></font>
  </fonts>
  <fills count="2">
    <fill><patternFill patternType="none"/></fill>
    <fill><patternFill patternType="gray125"/></fill>
  </fills>
  <borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
  <cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
  <cellXfs count="6">
    <xf numFmtId="0" fontId="0" fillId="0" borderId="0" xfId="0"/>
    <xf numFmtId="49" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
    <xf numFmtId="4" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
    <xf numFmtId="164" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
    <xf numFmtId="165" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
    <xf numFmtId="0" fontId="1" fillId="0" borderId="0" xfId="0" applyFont="1"/>
  </cellXfs>
  <cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
</styleSheet>`;

export const SHEET_END_XML = '</sheetData></worksheet>';

export function escapeText(text: string): string {
  return text.replace(
    ESCAPED_CHARACTER_PATTERN,
    character =>
      XML_ENTITIES[character] ??
      `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
  );
}

export function getSheetPath(sheetIndex: number): string {
  return `xl/worksheets/sheet${sheetIndex + 1}.xml`;
}

/** Freezes the first row. A column's style applies to the rows that the user adds, so that a typed 007 stays text. */
export function formatSheetStart(
  columns: {type: ColumnType; width: number}[],
): string {
  const columnElements = columns.map(
    ({type, width}, index) =>
      `<col min="${index + 1}" max="${index + 1}" width="${width}" style="${STYLE_INDEXES[type]}" customWidth="1"/>`,
  );
  return `${XML_DECLARATION}
<worksheet xmlns="${MAIN_NAMESPACE}">
  <sheetViews><sheetView workbookViewId="0">
    <pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>
  </sheetView></sheetViews>
  <cols>${columnElements.join('')}</cols>
  <sheetData>`;
}

function formatRelationships(parts: {type: string; path: string}[]): string {
  const elements = parts.map(
    ({type, path}, index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIP_NAMESPACE}/${type}" Target="${path}"/>`,
  );
  return `${XML_DECLARATION}
<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${elements.join('')}</Relationships>`;
}

/** Returns every part of a workbook except its worksheets, by path. */
export function formatWorkbookParts(
  sheetNames: string[],
): Record<string, string> {
  const parts = [
    ...sheetNames.map((_name, index) => ({
      type: 'worksheet',
      path: getSheetPath(index),
    })),
    {type: 'styles', path: 'xl/styles.xml'},
  ];
  const overrides = [
    {type: 'sheet.main', path: 'xl/workbook.xml'},
    ...parts,
  ].map(
    ({type, path}) =>
      `<Override PartName="/${path}" ContentType="application/vnd.openxmlformats-officedocument.spreadsheetml.${type}+xml"/>`,
  );
  const sheetElements = sheetNames.map(
    (name, index) =>
      `<sheet name="${escapeText(name)}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`,
  );
  return {
    '[Content_Types].xml': `${XML_DECLARATION}
<Types xmlns="${SCHEMAS}/package/2006/content-types">
  <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
  <Default Extension="xml" ContentType="application/xml"/>
  ${overrides.join('')}
</Types>`,
    '_rels/.rels': formatRelationships([
      {type: 'officeDocument', path: 'xl/workbook.xml'},
    ]),
    'xl/workbook.xml': `${XML_DECLARATION}
<workbook xmlns="${MAIN_NAMESPACE}" xmlns:r="${RELATIONSHIP_NAMESPACE}">
  <bookViews><workbookView/></bookViews>
  <sheets>${sheetElements.join('')}</sheets>
</workbook>`,
    'xl/_rels/workbook.xml.rels': formatRelationships(
      parts.map(({type, path}) => ({type, path: path.replace('xl/', '')})),
    ),
    'xl/styles.xml': STYLES_XML,
  };
}
