import {z} from 'zod';
import {codeField} from '../account/schemas';
import {createFieldSchema, stripInvisibleCharacters} from '../validation';

const MAX_ADDRESS_LENGTH = 254;
const addressFormat = z.email();

/** Accepts the full-width characters and the ideographic full stop that Chinese keyboards produce. */
export const emailAddressField = createFieldSchema<string>(rawText => {
  const value = stripInvisibleCharacters(rawText)
    .normalize('NFKC')
    .replace(/。/g, '.')
    .trim()
    .toLowerCase();
  return value.length <= MAX_ADDRESS_LENGTH &&
    addressFormat.safeParse(value).success
    ? {value}
    : {
        errorMessage: {
          en: 'Enter one email address, like name@example.com.',
          zh: '请输入一个邮箱地址，例如 name@example.com。',
        },
      };
});

export const emailConfirmation = z.object({
  address: emailAddressField,
  code: codeField,
});

export const emailSettings = z.object({
  /** False if this deployment has no mail server. */
  available: z.boolean(),
  /** The confirmed address that receipts are sent to. */
  address: z.string().optional(),
});
export type EmailSettings = z.infer<typeof emailSettings>;
