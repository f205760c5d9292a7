import fc from 'fast-check';
import {
  computeCheckDigit,
  maskIdNumber,
  parseIdNumber,
} from '../../../domain/account/idNumber';
import {parseMobile} from '../../../domain/account/mobile';
import {maskName, personNameField} from '../../../domain/account/personName';
import {emailAddressField} from '../../../domain/mail/schemas';
import {addDays} from '../../../domain/time';

fc.configureGlobal({seed: 20270108, numRuns: 200});

const TODAY = '2027-01-08';

const createDigitsArbitrary = length =>
  fc.stringMatching(new RegExp(`^[0-9]{${length}}$`));

const appendCheckDigit = body => body + computeCheckDigit(body);

const toFullWidth = character =>
  String.fromCharCode(character.charCodeAt(0) + 0xfee0);

/** Variants of `text` with separators, invisible marks, lower case and full-width characters. */
const createTypedArbitrary = text =>
  fc
    .tuple(
      ...Array.from(text, character =>
        fc.tuple(
          fc.constantFrom(
            character,
            character.toLowerCase(),
            toFullWidth(character),
          ),
          fc.constantFrom('', '', ' ', '\u3000', '-', '\u200b', '\u202c'),
        ),
      ),
    )
    .map(pairs => pairs.flat().join(''));

const withTypedVariant = arbitrary =>
  arbitrary.chain(text =>
    fc.tuple(fc.constant(text), createTypedArbitrary(text)),
  );

describe('ID number', () => {
  const idNumbers = fc
    .tuple(createDigitsArbitrary(6), fc.nat(40_000), createDigitsArbitrary(3))
    .map(([district, ageInDays, serial]) =>
      appendCheckDigit(
        district + addDays(TODAY, -ageInDays).replaceAll('-', '') + serial,
      ),
    );

  test('a generated number satisfies ISO 7064 MOD 11-2', () => {
    fc.assert(
      fc.property(idNumbers, idNumber => {
        const remainder = Array.from(idNumber).reduce(
          (sum, digit) => (sum * 2 + (digit === 'X' ? 10 : Number(digit))) % 11,
          0,
        );
        expect(remainder).toBe(1);
      }),
    );
  });

  test('every typed variant parses to the canonical number', () => {
    fc.assert(
      fc.property(withTypedVariant(idNumbers), ([idNumber, typedText]) => {
        expect(parseIdNumber(typedText, TODAY)).toEqual({value: idNumber});
      }),
    );
  });

  test('changing any one character is rejected', () => {
    fc.assert(
      fc.property(
        idNumbers,
        fc.nat(17),
        fc.nat(9),
        (idNumber, index, digit) => {
          fc.pre(idNumber[index] !== String(digit));
          const mistyped =
            idNumber.slice(0, index) + digit + idNumber.slice(index + 1);
          expect(parseIdNumber(mistyped, TODAY)).toHaveProperty('errorMessage');
        },
      ),
    );
  });

  test('swapping two adjacent characters is rejected', () => {
    fc.assert(
      fc.property(idNumbers, fc.nat(16), (idNumber, index) => {
        const [first, second] = idNumber.slice(index);
        fc.pre(first !== second);
        const mistyped =
          idNumber.slice(0, index) + second + first + idNumber.slice(index + 2);
        expect(parseIdNumber(mistyped, TODAY)).toHaveProperty('errorMessage');
      }),
    );
  });

  test.each([
    ['an abolished district', '11010319491231002'],
    ['a Hong Kong residence permit', '81000019900101001'],
    ['a Macao residence permit', '82000019900101001'],
    ['a Taiwan residence permit', '83000019900101001'],
    ['a permanent residence card', '93384019850505001'],
    ['a leap day', '33010220000229001'],
    ['a child born today', '33010220270108001'],
  ])('accepts %s', (_, body) => {
    const idNumber = appendCheckDigit(body);
    expect(parseIdNumber(idNumber, TODAY)).toEqual({value: idNumber});
  });

  test.each([
    ['110105491231002', /18 characters/],
    ['11010519491231002X1', /18 characters/],
    ['110105194912310021', /check digit/],
    [appendCheckDigit('33010219000229001'), /not a real date/],
    [appendCheckDigit('33010219901301001'), /not a real date/],
    [appendCheckDigit('33010220270109001'), /in the future/],
  ])('rejects %s with the cause', (text, expectedCause) => {
    expect(parseIdNumber(text, TODAY).errorMessage.en).toMatch(expectedCause);
  });

  test('is masked as the first 3 characters, asterisks and the last 4', () => {
    expect(maskIdNumber('11010519491231002X')).toBe('110***********002X');
  });
});

describe('mobile number', () => {
  const mobiles = fc.stringMatching(/^1[3-9][0-9]{9}$/);

  test('every typed variant parses to 11 digits', () => {
    const prefixes = fc.constantFrom(
      '',
      '+86',
      '0086 ',
      '＋８６',
      '(+86) ',
      '\u202d+86 ',
    );
    fc.assert(
      fc.property(
        prefixes,
        withTypedVariant(mobiles),
        (prefix, [mobile, typedText]) => {
          expect(parseMobile(prefix + typedText)).toEqual({value: mobile});
        },
      ),
    );
  });

  test('a missing or extra digit is rejected', () => {
    fc.assert(
      fc.property(mobiles, mobile => {
        expect(parseMobile(mobile.slice(0, -1))).toHaveProperty('errorMessage');
        expect(parseMobile(`${mobile}0`)).toHaveProperty('errorMessage');
      }),
    );
  });

  test.each([
    ['0571-8842 6610', /landline/],
    ['+852 9123 4567', /mainland China/],
    ['+1 380 000 0001', /mainland China/],
    ['0044 7700 900123', /mainland China/],
    ['12800000001', /starts with 13 to 19/],
    ['', /11 digits/],
  ])('rejects "%s" with the cause', (text, expectedCause) => {
    expect(parseMobile(text).errorMessage.en).toMatch(expectedCause);
  });
});

describe('name', () => {
  const ideographs = fc
    .oneof(
      fc.integer({min: 0x3400, max: 0x9fff}),
      fc.integer({min: 0xf900, max: 0xfa6d}),
      fc.integer({min: 0x20000, max: 0x2a6df}),
    )
    .map(codePoint => String.fromCodePoint(codePoint));
  const names = fc.string({unit: ideographs, minLength: 1, maxLength: 8});

  test('rare and compatibility ideographs are unchanged', () => {
    fc.assert(
      fc.property(names, name => {
        expect(personNameField.parse(name)).toBe(name);
      }),
    );
  });

  test('any middle dot becomes U+00B7', () => {
    const dots = fc.constantFrom(...'·•・･‧∙⋅．.', ' · ');
    fc.assert(
      fc.property(names, dots, names, (givenName, dot, familyName) => {
        expect(personNameField.parse(givenName + dot + familyName)).toBe(
          `${givenName}\u00b7${familyName}`,
        );
      }),
    );
  });

  test('parsing is idempotent, so the form and the server agree', () => {
    const texts = fc.string({
      unit: fc.oneof(ideographs, fc.constantFrom(...' .·•\u3000\u200baZ')),
      minLength: 1,
    });
    fc.assert(
      fc.property(texts, text => {
        const {data: name} = personNameField.safeParse(text);
        fc.pre(name !== undefined);
        expect(personNameField.parse(name)).toBe(name);
      }),
    );
  });

  test.each([
    ['刘䶮', '刘䶮'],
    [' 王\u3000𠮷\u200b', '王𠮷'],
    ['Mary  J. O’Neil-Smith', 'Mary J. O’Neil-Smith'],
    ['Mary\r\n\u0085Smith', 'Mary Smith'],
    ['𠮷'.repeat(100), '𠮷'.repeat(100)],
  ])('accepts %s', (text, expectedName) => {
    expect(personNameField.parse(text)).toBe(expectedName);
  });

  test.each([
    '',
    ' \u200b ',
    '\u0007\u3164',
    '王'.repeat(101),
    '王\0',
    '王\ud842',
  ])('rejects %j', text => {
    expect(personNameField.safeParse(text).success).toBe(false);
  });

  test('masking keeps a whole last character', () => {
    expect(maskName('王𠮷')).toBe('*𠮷');
  });

  test('masking keeps the initials of a Latin name', () => {
    expect(maskName('Chen Guifang')).toBe('C*** G***');
  });
});

describe('email address', () => {
  test('input from a Chinese keyboard parses to the canonical address', () => {
    expect(
      emailAddressField.parse(' Chen．Jing＠ｅｘａｍｐｌｅ。com\u200b'),
    ).toBe('chen.jing@example.com');
  });

  test.each([
    'chen',
    'chen@example',
    'a@example.com, b@example.com',
    'a@example.com\r\nBcc: b@example.com',
    `${'a'.repeat(250)}@example.com`,
  ])('rejects %j', text => {
    expect(emailAddressField.safeParse(text).success).toBe(false);
  });
});
