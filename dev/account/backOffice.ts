import {z} from 'zod';
import type {CheckResult} from '../../domain/account/checkRules';
import {idNumberField} from '../../domain/account/idNumber';
import type {IdentityClaim} from '../../domain/account/schemas';
import type {Page} from '../../domain/endpoint';
import {defineBackOfficeEndpoint} from '../backOffice/endpoint';
import type {FakePartnerPage} from '../backOffice/partnerPage';
import {generateIdNumber, generatePhone} from '../samples/people';

export type Person = IdentityClaim & {phone: string};

export interface CreatedResident {
  token: string;
  phone: string;
  idNumber: string;
  patientId: string;
}

interface FaceCheckSummary {
  checkId: string;
  state: string;
  phoneMasked: string;
  idNumberMasked: string;
}

const checkOutcome = z.object({
  passed: z.boolean(),
  atCounter: z.boolean().optional(),
});
export type CheckOutcome = z.infer<typeof checkOutcome>;

export const accountBackOffice = {
  createResident: defineBackOfficeEndpoint<CreatedResident>(
    'post',
    '/residents',
  )({
    fullName: z.string().default('王秀英'),
    phone: z.string().default(generatePhone),
    idNumber: z.string().default(() => generateIdNumber()),
  }),
  /** Checks that have not passed, newest first. */
  listFaceChecks: defineBackOfficeEndpoint<Page<FaceCheckSummary>>(
    'get',
    '/face-checks',
  )({}),
  finishFaceCheck: defineBackOfficeEndpoint(
    'post',
    '/face-checks',
  )({idNumber: idNumberField(), ...checkOutcome.shape}),
  finishFaceCheckById: defineBackOfficeEndpoint(
    'post',
    '/face-checks/:checkId',
  )({checkId: z.string(), ...checkOutcome.shape}),
};

export const toCheckResult = (
  {passed, atCounter}: CheckOutcome,
  now: Date,
): CheckResult => {
  const at = now.toISOString();
  return passed
    ? {state: 'passed', by: atCounter ? 'counter' : 'face', at}
    : {state: 'failed', failure: 'face_mismatch', at};
};

export const createFaceCheckPage = (
  phoneMasked: string,
  finishCheck: (outcome: CheckOutcome) => unknown,
): FakePartnerPage => ({
  heading: {en: 'Qinghe Identity Service', zh: '清河市身份认证平台'},
  lines: [
    {
      en: `This check is for the Linban account of ${phoneMasked}. Stop if that isn’t your number.`,
      zh: `本次核验用于手机号 ${phoneMasked} 的邻办账号，如非本人号码请勿继续。`,
    },
    {en: 'This stand-in uses no camera.', zh: '这是模拟页面，不会使用摄像头。'},
  ],
  choices: [
    {
      label: {en: 'Face matches', zh: '人脸一致'},
      choose: () => finishCheck({passed: true}),
    },
    {
      label: {en: 'Face does not match', zh: '人脸不一致'},
      choose: () => finishCheck({passed: false}),
    },
  ],
});
