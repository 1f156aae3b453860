import { buildMrzLines } from '../../../dev/specimens/buildMrzLines';
import { parseMrz } from '../../emrtd/lds/parseMrz';
import { evaluateClaim } from './evaluateClaim';

function createFacts(values, facts = {}) {
  return { mrz: parseMrz(buildMrzLines('TD1', values).join('')), today: '2027-01-10', ...facts };
}

function evaluateName(name, param, fullName?) {
  const facts = createFacts({ name }, { additionalDetails: { fullName } });
  return evaluateClaim({ kind: 'name_match', param }, facts);
}

describe('name_match', () => {
  test.each([
    ['MUNOZ<DE<LA<PENA<<MARIA<JOSE', 'María José Muñoz de la Peña'],
    ['MUNOZ<DE<LA<PENA<<MARIA<JOSE', 'Muñoz de la Peña, María José'.normalize('NFD')],
    ['MUNXXOZ<<INIGO', 'Íñigo Muñoz'],
    ['RUIZ<<ANA', '  ana\u00a0  RUIZ\u200b '],
    ['RUIZ<<ANA', 'Ruiz,Ana'],
    ['MUELLER<<JURGEN', 'Jürgen Müller'],
    ['MUXXLLER<<JOERG', 'Jörg Müller'],
    ['WEISS<<ANNA', 'Anna Weiß'],
    ['WEISS<<ANNA', 'ANNA WEIẞ'],
    ['SOERENSEN<<AASE', 'Åse Sørensen'],
    ['THORDARSON<<AEVAR', 'Ævar Þórðarson'],
    ['WALESA<<LUKASZ', 'Łukasz Wałęsa'],
    ['YILDIZ<<ISMAIL', 'İsmail Yıldız'],
    ['NGUYEN<<DUC<THANG', 'Nguyễn Đức Thắng'],
    ['OCONNOR<<MARY<JANE', 'Mary‑Jane O’Connor'],
    ['ST<JOHN<<MARCELLI', 'Marcel·lí St. John'],
    ['SHCHERBAKOVA<<IULIIA', 'Юлия Щербакова'],
    ['DJOKOVIC<<NOVAK', 'Novak Đoković'],
    ['DJORDJEVIC<<MILOS', 'Милош Ђорђевић'],
    ['VALKOV<<DIMITAR', 'Димитър Вълков'],
    ['ZGHURSKYI<<YURII', 'Юрій Згурський'],
    ['LUKIANENKO<<YEVHEN', 'Євген Лук’яненко'],
    ['MAMMADOV<<ALI', 'Əli Məmmədov'],
    ['GANIEV<<ALI', 'Али Ғаниев'],
    ['VAN<DIJK<<IJSBRAND', 'Ĳsbrand van Dĳk'],
    ['STEFANESCU<<IONUT', 'Ionuț Ștefănescu'],
    ['DANGELO<<LUCA', 'Ｌｕｃａ　Ｄ＇Ａｎｇｅｌｏ'],
    ['KUMAR<AL<RAJU', 'Kumar A/L Raju'],
    ['RUIZ<GARCIA<<ANA', 'RUIZ<GARCIA<<ANA'],
    ['SUKARTI', 'Sukarti'],
    ['<<SITI<AMINAH', 'Siti Aminah'],
  ])('%s is %s', (name, param) => {
    expect(evaluateName(name, param)).toBe(true);
  });

  test.each([
    ['RUIZ<GARCIA<<ANA', 'Ana García Ruiz'],
    ['RUIZ<GARCIA<<ANA', 'García Ana Ruiz'],
    ['RUIZ<GARCIA<<ANA', 'Ana Ruiz'],
    ['RUIZ<<ANA<MARIA', 'María Ana Ruiz'],
    ['RUIZ<<ANA', 'Anabel Ruiz'],
    ['RUIZ<<ANA', 'Ana María Ruiz'],
    ['RUIZ<<ANA', 'AnaRuiz'],
    ['RUIZ<<ANA', '王 Ana Ruiz'],
    ['RUIZ<<ANA', 'Ana Ruiz 2'],
    ['RUIZ<<ANA', '., -'],
    ['FERNANDEZ<RODRIGUEZ<<FRANCISCO<JAVIER', 'Ь'],
    ['MUELLER<<JOERG', 'Jorg Muller'],
  ])('%s is not %s', (name, param) => {
    expect(evaluateName(name, param)).toBe(false);
  });

  describe('with a full name field', () => {
    const name = 'FERNANDEZ<RODRIGUEZ<<FRANCISCO<JAVIER';
    const fullName = 'FERNÁNDEZ<RODRÍGUEZ<<FRANCISCO<JAVIER';

    test.each([
      ['Francisco Javier Fernández Rodríguez', true],
      ['Fernández Rodríguez, Francisco Javier', true],
      ['Francisco Fernández Rodríguez', true],
      ['Fran Fernández Rodríguez', false],
      ['Francisco Fernández Rodríguez Soler', false],
      ['Javier Francisco Fernández Rodríguez', false],
    ])('%s is compared up to its length: %s', (param, expected) => {
      expect(evaluateName(name, param)).toBe(expected);
    });

    test('the field may end inside a transliteration', () => {
      expect(evaluateName('SCHWARZENBERGER<HOFMANN<<MAGUEL', 'Magül Schwarzenberger Hofmann')).toBe(
        true,
      );
      expect(evaluateName('SCHWARZENBERGER<HOFMANN<<MARIAE', 'Mariæ Schwarzenberger Hofmann')).toBe(
        true,
      );
    });

    test('DG11 settles the rest of the name', () => {
      expect(evaluateName(name, 'Francisco Javier Fernandez Rodriguez', fullName)).toBe(true);
      expect(evaluateName(name, 'Francisco José Fernández Rodríguez', fullName)).toBe(false);
    });

    test.each([
      ['is in another script', '王<<小明'],
      ['has only the surname', 'FERNÁNDEZ<RODRÍGUEZ'],
      ['does not mark where the surname ends', 'FERNÁNDEZ RODRÍGUEZ FRANCISCO JAVIER'],
    ])('a DG11 name that %s leaves the decision to the field', (_name, dg11Name) => {
      expect(evaluateName(name, 'Francisco Javier Fernández Rodríguez', dg11Name)).toBe(true);
    });

    test('a Cyrillic DG11 name does not refute the national spelling in the field', () => {
      const field = 'HRYHORASHCHENKO<<OLEKSANDRA<HALYNA';
      const dg11Name = 'ГРИГОРАЩЕНКО<<ОЛЕКСАНДРА<ГАЛИНА';
      expect(evaluateName(field, 'Oleksandra Halyna Hryhorashchenko', dg11Name)).toBe(true);
    });
  });

  test('DG11 is ignored when the field is not full', () => {
    expect(evaluateName('RUIZ<<ANA', 'Eva Soler', 'SOLER<<EVA')).toBe(false);
  });

  test('a name with 3^200 spellings is compared without expanding them', () => {
    const fullName = `${'UE'.repeat(199)}X`;
    expect(evaluateName('UE'.repeat(15), 'Ü'.repeat(200), fullName)).toBe(false);
    expect(evaluateName('UE'.repeat(15), 'Ü'.repeat(200))).toBe(true);
  });
});

describe('age_over', () => {
  test.each([
    ['900314', 18, '2027-01-10', true],
    ['090110', 18, '2027-01-10', true],
    ['090111', 18, '2027-01-10', false],
    ['080229', 18, '2026-02-28', false],
    ['080229', 18, '2026-03-01', true],
    ['080229', 20, '2028-02-29', true],
    ['0901<<', 18, '2027-01-30', false],
    ['0901<<', 18, '2027-01-31', true],
    ['09<<<<', 18, '2027-12-30', false],
    ['09<<<<', 18, '2027-12-31', true],
    ['250601', 18, '2027-01-10', false],
    ['310601', 65, '2027-01-10', true],
    ['<<<<<<', 1, '2027-01-10', false],
    ['901399', 1, '2027-01-10', false],
  ])('born %s, at least %i on %s: %s', (birthDate, param, today, expected) => {
    expect(evaluateClaim({ kind: 'age_over', param }, createFacts({ birthDate }, { today }))).toBe(
      expected,
    );
  });

  test('DG11 settles the century', () => {
    const facts = createFacts(
      { birthDate: '250601' },
      { additionalDetails: { fullBirthDate: '19250601' } },
    );
    expect(evaluateClaim({ kind: 'age_over', param: 100 }, facts)).toBe(true);
  });
});

test.each([
  [{ score: 0.8, liveness: 'passed' }, true],
  [{ score: 0.79, liveness: 'passed' }, false],
  [{ score: 1, liveness: 'no_blink' }, false],
  [undefined, false],
])('holder with the face result %j is %s', (faceResult, expected) => {
  expect(evaluateClaim({ kind: 'holder' }, createFacts({}, { faceResult }))).toBe(expected);
});
