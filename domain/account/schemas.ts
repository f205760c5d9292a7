import {z} from 'zod';
import {rowId} from '../endpoint';
import {consentKind} from '../privacy/schemas';
import {instant, type LocalDate} from '../time';
import {normalizeCode, createFieldSchema} from '../validation';
import {idNumberField} from './idNumber';
import {mobileField} from './mobile';
import {personNameField} from './personName';

export const verification = z.enum(['none', 'pending', 'verified', 'failed']);
export type Verification = z.infer<typeof verification>;

export const user = z.object({
  id: rowId,
  phone: z.string(),
  realName: z.string().optional(),
  /** Empty until the resident is verified. */
  idNumberMasked: z.string(),
  verification,
  verifiedAt: instant.optional(),
  /** The consents that are given and not withdrawn. */
  consents: z.array(consentKind),
});
export type User = z.infer<typeof user>;

export const codeField = createFieldSchema<string>(rawText => {
  const value = normalizeCode(rawText);
  return /^\d{6}$/.test(value)
    ? {value}
    : {errorMessage: {en: 'The code has 6 digits.', zh: '验证码为 6 位数字。'}};
});

export const codeSentResponse = z.object({resendAfterSeconds: z.int()});

export const signInRequest = z.object({phone: mobileField, code: codeField});
export type SignInRequest = z.output<typeof signInRequest>;

export const newSession = z.object({token: z.string(), user});
export type NewSession = z.infer<typeof newSession>;

export const createIdentityClaimSchema = (today?: LocalDate) =>
  z.object({fullName: personNameField, idNumber: idNumberField(today)});
export type IdentityClaim = z.output<
  ReturnType<typeof createIdentityClaimSchema>
>;

export const identityStatus = z.object({
  status: verification,
  reason: z.string().optional(),
  /** When an account held under another phone number moves to this one. */
  movesAt: instant.optional(),
});
export type IdentityStatus = z.infer<typeof identityStatus>;

export const accountMove = z.object({
  id: rowId,
  newPhoneMasked: z.string(),
  movesAt: instant,
});
export type AccountMove = z.infer<typeof accountMove>;
