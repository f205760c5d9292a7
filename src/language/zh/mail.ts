import type * as en from '../en';
import type {Translation} from '../translation';

export const mail: Translation<typeof en.mail> = {
  status: {
    on: '收据会发到您的邮箱',
    off: '用邮箱接收收据',
    unavailable: '本地区暂未提供邮件收据',
  },
  statusHelp: {
    on: '每次支付成功后发送一封。',
    off: '每次支付成功后发送一封，不发其他邮件。邮箱不能用于登录。',
    unavailable: '收据可在“支付记录”中查看。',
  },
  add: '添加邮箱',
  change: '更换',
  removeQuestion: '删除这个邮箱？',
  removeEffect: '删除后不再发送邮件，收据仍可在“支付记录”中查看。',
  confirmTitle: '确认邮箱',
  intro: '我们会向该邮箱发送验证码，确认是您本人使用。',
  address: '邮箱地址',
  codeSent: '验证码已发送，5 分钟内有效。如未收到，请查看垃圾邮件。',
  confirm: '确认',
};
