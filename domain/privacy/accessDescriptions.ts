import type {LocalizedText} from '../language';

/** Access log texts for the account's own events. Other areas supply theirs. */
export const ACCESS_DESCRIPTIONS = {
  signIn: {en: 'Signed in with an SMS code', zh: '使用短信验证码登录'},
  identityCheck: {
    en: 'Name and ID number sent to the identity provider',
    zh: '姓名和身份证号已发送至身份认证机构',
  },
  dataExport: {
    en: 'A copy of all your data was made',
    zh: '导出了全部个人数据',
  },
} satisfies Record<string, LocalizedText>;
