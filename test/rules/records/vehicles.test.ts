import fc from 'fast-check';
import {
  findProvinceByIdNumber,
  PROVINCES,
} from '../../../domain/records/provinces';
import {
  formatPlate,
  parsePlate,
  parseVinLast6,
  prefixProvince,
} from '../../../domain/records/vehicles';

const toFullWidth = text =>
  text.replace(/[!-~]/g, character =>
    String.fromCharCode(character.charCodeAt(0) + 0xfee0),
  );

describe('parsePlate', () => {
  test.each([
    ['浙a·12345', '浙A12345'],
    [' 浙A. 1234b ', '浙A1234B'],
    ['浙A•D12345', '浙AD12345'],
    ['浙AG12345', '浙AG12345'],
    ['浙A12345F', '浙A12345F'],
    ['浙O12345', '浙O12345'],
    ['京A1234学', '京A1234学'],
    ['鲁Q1234挂', '鲁Q1234挂'],
    ['粤ZA123港', '粤ZA123港'],
    ['\u202a粤Z1234澳', '粤Z1234澳'],
  ])('accepts %s as %s', (rawText, value) => {
    expect(parsePlate(rawText)).toEqual({value});
  });

  test.each([
    ['A12345', /province/],
    ['折A12345', /province/],
    ['浙12345', /A letter comes after/],
    ['浙A1O345', /I or O/],
    ['浙Ai2345', /I or O/],
    ['浙A1234', /5 letters or digits/],
    ['浙A123456', /5 letters or digits/],
    ['浙AD123456', /5 letters or digits/],
    ['浙A12学34', /5 letters or digits/],
  ])('rejects %s with the cause', (rawText, cause) => {
    expect(parsePlate(rawText).errorMessage.en).toMatch(cause);
  });

  test('case, character width and the display dot do not change the result', () => {
    const plates = fc
      .tuple(
        fc.constantFrom(...PROVINCES),
        fc.stringMatching(/^[A-Z][DF]?[A-HJ-NP-Z0-9]{5}$/),
      )
      .map(([{abbreviation}, suffix]) => abbreviation + suffix);

    fc.assert(
      fc.property(plates, plate => {
        const rawText = toFullWidth(formatPlate(plate).toLowerCase());
        expect(parsePlate(rawText)).toEqual({value: plate});
      }),
      {seed: 1},
    );
  });
});

describe('parseVinLast6', () => {
  test('normalises case and width and keeps leading zeros', () => {
    expect(parseVinLast6('００a 12b')).toEqual({value: '00A12B'});
  });

  test.each([
    ['12345o', /I, O or Q/],
    ['Q12345', /I, O or Q/],
    ['12345', /last 6/],
    ['1234567', /last 6/],
  ])('rejects %s with the cause', (rawText, cause) => {
    expect(parseVinLast6(rawText).errorMessage.en).toMatch(cause);
  });
});

test('a typed plate gets the selected province', () => {
  expect(prefixProvince('A12345', '浙')).toBe('浙A12345');
});

test('a pasted plate keeps its own province', () => {
  expect(prefixProvince('沪A12345', '浙')).toBe('沪A12345');
});

test('a masked ID number identifies its province', () => {
  expect(findProvinceByIdNumber('440***********0427').abbreviation).toBe('粤');
});
