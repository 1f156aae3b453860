import type { Licence, LicenceFile } from '../../src/services/settings/licences';
import { listBundledComponents } from './bundledComponents';
import { reflowText } from './licenceText';
import { listShippedPackages } from './listShippedPackages';
import { readPackageLicence } from './readPackageLicence';

/** One entry per name. Versions of a package whose texts differ contribute each text. */
function mergeVersions(licences: Licence[]): Licence[] {
  const licenceByName = new Map<string, Licence>();
  for (const licence of licences) {
    const text = reflowText(licence.text);
    const existing = licenceByName.get(licence.name);
    if (!existing) licenceByName.set(licence.name, { ...licence, text });
    else if (!existing.text.includes(text)) existing.text += `\n\n${text}`;
  }
  return [...licenceByName.values()];
}

export function collectLicences(): LicenceFile {
  const packageLicences = listShippedPackages()
    .map(readPackageLicence)
    .sort((first, second) => first.name.localeCompare(second.name, 'en'));
  const licences = mergeVersions([...listBundledComponents(), ...packageLicences]);
  const texts = [...new Set(licences.map(({ text }) => text))];
  return {
    entries: licences.map(({ text, ...entry }) => ({ ...entry, textIndex: texts.indexOf(text) })),
    texts,
  };
}
