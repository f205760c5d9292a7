import {z} from 'zod';
import {idNumberField} from '../../domain/account/idNumber';
import {defineBackOfficeEndpoint} from '../backOffice/endpoint';
import type {FakePartnerPage} from '../backOffice/partnerPage';
import {generateIdNumber, generatePhone} from '../samples/people';

export interface MadeResident {
  token: string;
  phone: string;
  idNumber: string;
  patientId: string;
}

export const accountBackOffice = {
  makeResident: defineBackOfficeEndpoint<MadeResident>(
    'post',
    '/residents',
  )({
    fullName: z.string().default('王秀英'),
    phone: z.string().default(generatePhone),
    idNumber: z.string().default(() => generateIdNumber()),
  }),
  finishFaceCheck: defineBackOfficeEndpoint(
    'post',
    '/face-checks',
  )({
    idNumber: idNumberField(),
    passed: z.boolean(),
    atCounter: z.boolean().default(false),
  }),
};

export const faceCheckPage = (
  phoneMasked: string,
  finish: (passed: boolean) => unknown,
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
    {label: {en: 'Face matches', zh: '人脸一致'}, choose: () => finish(true)},
    {
      label: {en: 'Face does not match', zh: '人脸不一致'},
      choose: () => finish(false),
    },
  ],
});
