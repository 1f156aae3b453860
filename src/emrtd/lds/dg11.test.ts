import { hex } from '@scure/base';

import { encodeDg11 } from '../../../dev/specimens/encodeFiles';
import { parseDg11 } from './dg11';

describe('parseDg11', () => {
  it('reads a UTF-8 name and the full birth date', () => {
    const details = { fullName: 'MUÑOZ<DE<LA<PEÑA<<MARÍA<JOSÉ', fullBirthDate: '19240314' };
    expect(parseDg11(encodeDg11(details))).toEqual(details);
  });

  it('reads a birth date packed as BCD', () => {
    expect(parseDg11(hex.decode('6b075f2b0419240314')).fullBirthDate).toBe('19240314');
  });

  it('leaves out an empty name and an irregular date', () => {
    expect(parseDg11(encodeDg11({ fullName: '', fullBirthDate: '14 03 1924' }))).toEqual({});
  });
});
