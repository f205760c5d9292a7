import fc from 'fast-check';
import {
  formatAccountNumber,
  parseAccountNumber,
} from '../../../domain/bills/accountNumber';
import {
  describeBillPayment,
  formatBillingPeriod,
  maskAddress,
} from '../../../domain/bills/descriptions';
import {getPayableAmount} from '../../../domain/bills/rules';

const OPTIONS = {seed: 8640};
const anyAccountNo = fc.stringMatching(/^0{0,3}\d{4,20}$/);

describe('account numbers', () => {
  const toFullWidth = digit => String.fromCharCode(0xff10 + Number(digit));

  test('separators and full-width digits do not change the number', () => {
    const anySeparator = fc.constantFrom(
      '',
      ' ',
      '\u3000',
      '-',
      '－',
      '\u200b',
    );
    fc.assert(
      fc.property(anyAccountNo, anySeparator, (accountNo, separator) => {
        const rawText = [...accountNo].map(toFullWidth).join(separator);
        expect(parseAccountNumber('water', rawText)).toEqual({
          value: accountNo,
        });
      }),
      OPTIONS,
    );
  });

  test('a formatted number parses to the original, with its leading zeros', () => {
    fc.assert(
      fc.property(anyAccountNo, accountNo => {
        expect(
          parseAccountNumber('gas', formatAccountNumber('gas', accountNo)),
        ).toEqual({value: accountNo});
      }),
      OPTIONS,
    );
  });

  test('a mobile number loses its country code', () => {
    expect(parseAccountNumber('mobile', '+86 138-0000-0001')).toEqual({
      value: '13800000001',
    });
  });

  test.each(['', ' - ', '户号123', '1'.repeat(33)])('rejects %p', rawText => {
    expect(parseAccountNumber('water', rawText)).toHaveProperty('errorMessage');
  });
});

describe('payable amount', () => {
  test.each([3000, 5000, 10_000, 20_000])(
    'accepts a top-up of %i fen with nothing due',
    amountFen => {
      expect(getPayableAmount('mobile', 0, amountFen)).toBe(amountFen);
    },
  );

  test.each([undefined, 0, 50, 4000, -5000])(
    'rejects a top-up of %p fen',
    amountFen => {
      expect(() => getPayableAmount('mobile', 4000, amountFen)).toThrow(
        'Choose a top-up',
      );
    },
  );

  test('uses the amount due when the client sends none', () => {
    expect(getPayableAmount('water', 8640)).toBe(8640);
  });

  test('rejects every amount other than the amount due', () => {
    fc.assert(
      fc.property(
        fc.integer({min: 1}),
        fc.integer(),
        (dueFen, requestedFen) => {
          fc.pre(requestedFen !== dueFen);
          expect(() => getPayableAmount('cable', dueFen, requestedFen)).toThrow(
            'has changed',
          );
        },
      ),
      OPTIONS,
    );
  });
});

test.each([
  ['2026-12-01', '2026-12-31', 'Dec 2026'],
  ['2028-01-01', '2028-02-29', 'Jan 2028 – Feb 2028'],
  ['2026-11-01', '2026-12-15', '1 Nov 2026 – 15 Dec 2026'],
])('formats the period from %s to %s', (from, to, expected) => {
  expect(formatBillingPeriod({from, to}, 'en')).toBe(expected);
});

describe('masking', () => {
  test.each([
    ['湖滨区文苑路128号3幢502室', '湖滨区文苑路****'],
    ['文苑路１２８号３幢５０２室', '文苑路****'],
    ['文三路十八号三幢五〇二室', '文三路****'],
    ['青山镇石桥村东头王家院子', '青山镇石桥村****'],
    ['Wenyuan Road 128, Block 3, Flat 502', 'Wenyuan Road ****'],
  ])('masks the address %s', (address, expected) => {
    expect(maskAddress(address)).toBe(expected);
  });

  test('a payment’s detail has the label, the masked holder and the masked number', () => {
    const {detail} = describeBillPayment(
      {type: 'mobile', accountNo: '13800000002', label: 'Mum'},
      {holderName: '陈桂芳'},
    );

    expect(detail.en).toBe('Mum · **芳 · 138****0002');
  });
});
