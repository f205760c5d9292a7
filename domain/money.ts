import {z} from 'zod';

export const fen = z.int();

/** Yuan as a partner writes them. The digits are moved, never multiplied, so no fen is rounded away. */
export const yuanToFen = z
  .string()
  .regex(/^-?\d{1,12}(\.\d{1,2})?$/)
  .transform(yuan => {
    const [whole, decimals = ''] = yuan.split('.');
    return Number(`${whole}${decimals.padEnd(2, '0')}`) || 0;
  })
  .pipe(fen);

/** `1990` as `19.90`. */
export const formatYuan = (amountFen: number): string => {
  const digits = String(Math.abs(amountFen)).padStart(3, '0');
  return `${amountFen < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
};

/** `12846000` as `¥128,460.00`. */
export const formatMoney = (amountFen: number): string =>
  formatYuan(amountFen)
    .replace(/\B(?=(\d{3})+\.)/g, ',')
    .replace(/\d/, '¥$&');
