import fc from 'fast-check';
import {createSampleAnswers} from '../../../dev/matters/sampleAnswers';
import {SAMPLE_MATTERS} from '../../../dev/matters/samples';
import {defineField} from '../../../dev/matters/samples/builders';
import {generateIdNumber} from '../../../dev/samples/people';
import {formDefinition} from '../../../domain/matters/formSchema';
import {validateAnswers} from '../../../domain/matters/formValidation';
import {
  redactAnswer,
  REDACTED_ID_NUMBER,
} from '../../../domain/matters/redaction';

const TODAY = '2027-01-08';
const ID_NUMBER = generateIdNumber('1948-09-02', '126', '339901');
const OPTIONS = {options: {a: '甲|A', b: '乙|B'}};

const createField = (type, rules?) =>
  defineField('answer', type, '问|Q', rules);

const validateOne = (type, answer, rules?) => {
  const {values, errors} = validateAnswers(
    [createField(type, rules)],
    {answer},
    TODAY,
  );
  return {value: values.answer, error: errors.answer?.en};
};

test.each([
  ['date', '2027-01-07', '2027-01-07'],
  ['date', '2027/1/7', '2027-01-07'],
  ['date', '2027.1.7', '2027-01-07'],
  ['date', '20270107', '2027-01-07'],
  ['date', '2027年1月7日', '2027-01-07'],
  ['date', '２０２７。１。７', '2027-01-07'],
  ['date', '2024-02-29', '2024-02-29'],
  ['number', '１２', 12],
  ['number', '12,500', 12500],
  ['number', '3.00', 3],
  ['number', 0, 0],
  ['mobile', '+86 138-0000-0001', '13800000001'],
  ['id_number', ` ${ID_NUMBER.toLowerCase()} `, ID_NUMBER],
  ['text', ' 王𠮷 ', '王𠮷'],
  ['yes_no', false, false],
])('a %s field reads %j as %j', (type, answer, expected) => {
  expect(validateOne(type, answer)).toEqual({value: expected});
});

test.each([
  ['date', '2027-02-29', {}, 'doesn’t exist'],
  ['date', '2027117', {}, 'year, month and day'],
  ['date', '07/01/2027', {}, 'year, month and day'],
  ['date', '2027-01-09', {dateRange: 'past'}, 'after today'],
  ['date', '2027-01-07', {dateRange: 'future'}, 'before today'],
  ['number', '1,5', {}, 'in digits'],
  ['number', '3万', {}, 'no unit'],
  ['number', '1e3', {}, 'in digits'],
  ['number', '1.5', {}, 'whole number'],
  ['number', '1.234', {decimals: 2}, '2 decimal places'],
  ['number', '0', {min: 1}, '1 or more'],
  ['number', '21', {max: 20}, '20 or less'],
  ['text', '\u200b ', {}, 'fill this in'],
  ['text', '一二三', {maxLength: 2}, 'at most 2'],
  ['text', 'a\0b', {}, 'can’t be saved'],
  ['text', `母亲 ${REDACTED_ID_NUMBER}`, {}, 'Type the ID number again'],
  ['id_number', ID_NUMBER.slice(1), {}, '18 characters'],
  ['mobile', '0571 8842 6610', {}, 'landline'],
  ['yes_no', 'false', {}, 'choose'],
  ['single_choice', 'c', OPTIONS, 'choose'],
  ['multiple_choice', [], OPTIONS, 'choose'],
  ['multiple_choice', ['a', 'c'], OPTIONS, 'choose'],
])('a %s field rejects %j', (type, answer, rules, expectedMessage) => {
  expect(validateOne(type, answer, rules).error).toContain(expectedMessage);
});

test('multiple choices are deduplicated and put in the form’s order', () => {
  expect(
    validateOne('multiple_choice', ['b', 'a', 'b'], OPTIONS).value,
  ).toEqual(['a', 'b']);
});

test('an optional field may be blank', () => {
  expect(validateOne('date', '', {required: false})).toEqual({});
});

describe('conditional fields', () => {
  const fields = [
    defineField('married', 'yes_no', '问|Q'),
    defineField('spouseWorks', 'yes_no', '问|Q', {
      showWhen: {key: 'married', values: [true]},
    }),
    defineField('employer', 'text', '问|Q', {
      showWhen: {key: 'spouseWorks', values: [true]},
    }),
  ];

  test('a field is required once its condition holds', () => {
    const {errors} = validateAnswers(fields, {married: true}, TODAY);
    expect(Object.keys(errors)).toEqual(['spouseWorks']);
  });

  test('answers to hidden and unknown fields are dropped', () => {
    const answers = {
      married: false,
      spouseWorks: true,
      employer: 'A',
      extra: 1,
    };
    expect(validateAnswers(fields, answers, TODAY).values).toEqual({
      married: false,
    });
  });

  test('a form whose condition refers to a later field is invalid', () => {
    expect(
      formDefinition.safeParse({fields: [...fields].reverse()}).success,
    ).toBe(false);
  });
});

test.each(SAMPLE_MATTERS)(
  'the sample answers of $id are valid and normalized',
  matter => {
    const answers = createSampleAnswers(matter, TODAY);
    expect(validateAnswers(matter.formSchema.fields, answers, TODAY)).toEqual({
      values: answers,
      errors: {},
    });
  },
);

test('validating an accepted answer again leaves it unchanged', () => {
  const typedText = fc.string({unit: fc.constantFrom(...'0127９.,-/ 年')});
  fc.assert(
    fc.property(
      fc.constantFrom('text', 'number', 'date'),
      typedText,
      (type, answer) => {
        const {value} = validateOne(type, answer, {decimals: 2, min: 1});
        fc.pre(value !== undefined);
        expect(validateOne(type, value, {decimals: 2})).toEqual({value});
      },
    ),
    {seed: 3},
  );
});

describe('redaction for phone storage', () => {
  test('an ID number field is stored blank', () => {
    expect(redactAnswer(createField('id_number'), ID_NUMBER)).toBe('');
  });

  test.each([
    ID_NUMBER,
    ID_NUMBER.slice(0, 17),
    '339901 19480902 126x',
    '３３９９０１１９４８０９０２１２６Ｘ',
  ])('%s is removed from free text', typedNumber => {
    expect(redactAnswer(createField('long_text'), `母亲${typedNumber}。`)).toBe(
      `母亲${REDACTED_ID_NUMBER}。`,
    );
  });

  test.each(['6200 0000 0000 0005', '13800000001', '20270107'])(
    '%s is kept',
    text => {
      expect(redactAnswer(createField('text'), text)).toBe(text);
    },
  );
});
