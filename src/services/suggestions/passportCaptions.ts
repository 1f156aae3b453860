import type { FieldLabel } from '../../ports/textDetector';
import { containsApproximately, foldLookAlikes } from './approximateMatch';

/** Doc 9303-3 has every caption in English, French or Spanish. The first match counts. */
const CAPTIONS: readonly (readonly [FieldLabel, string])[] = [
  ['birthplace', 'PLACEOFBIRTH LIEUDENAISSANCE LUGARDENACIMIENTO'],
  ['birthDate', 'DATEOFBIRTH DATEDENAISSANCE FECHADENACIMIENTO'],
  ['expiryDate', 'OFEXPIRY EXPIRATION CADUCIDAD'],
  ['issueDate', 'DATEOFISSUE DATEDEDELIVRANCE FECHADEEXPEDICION'],
  ['signature', 'SIGNATURE HOLDERSSIG DUTITULAIRE FIRMADELTITULAR'],
  ['issuingOffice', 'AUTHORITY AUTORITE AUTORIDAD'],
  ['nationality', 'NATIONALITY NACIONALIDAD'],
  ['name', 'SURNAME GIVENNAME PRENOMS APELLIDOS'],
  ['personalNumber', 'PERSONALNO PERSONALID IDNO'],
  ['address', 'RESIDENCE DOMICILE'],
];
const SEX_CAPTION_PATTERN = /^.{0,8}SEX[EO]?(.{0,4}|SEXE.{0,4})$/;

const keywords = CAPTIONS.flatMap(([label, list]) =>
  list.split(' ').map((word) => ({ label, word: foldLookAlikes(word) })),
);

/** The field that `text` is the caption of, if it is one. */
export function getCaptionLabel(text: string): FieldLabel | undefined {
  if (SEX_CAPTION_PATTERN.test(text)) return 'sex';
  const folded = foldLookAlikes(text);
  const match =
    keywords.find(({ word }) => folded.includes(word)) ??
    keywords.find(({ word }) => containsApproximately(folded, word));
  return match?.label;
}
