import { icaoZones } from '../../../test/support/simulatedZone';
import { parseMrz } from '../../emrtd/lds/parseMrz';
import { matchZoneValues } from './matchZoneValues';

const fields = parseMrz(icaoZones.TD3.join(''));

test.each([
  ['L898902C3', ['documentNumber']],
  ['L8989O2G3', ['documentNumber']],
  ['ZE184226B', ['personalNumber']],
  ['ERIKSSON', ['name']],
  ['ERKSSONANNAMARIA', ['name']],
  ['ANNA', ['name']],
  ['12081974', ['birthDate']],
  ['120874', ['birthDate']],
  ['12AUGAOUT74', ['birthDate']],
  ['12AUG1974', ['birthDate']],
  ['15APRAVR12', ['expiryDate']],
  ['160CT2007', ['issueDate']],
  ['1604200715042012', ['issueDate', 'expiryDate']],
  ['UTOPIA', []],
  ['SAVANNAHSTREET', []],
  ['', []],
])('the printed line "%s" shows %j', (text, expected) => {
  expect(matchZoneValues(text, fields)).toEqual(expected);
});
