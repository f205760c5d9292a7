import {defineField, defineMaterial} from './builders';

export const ID_CARD = defineMaterial(
  'id-card',
  '身份证|ID card',
  '正反两面|Front and back',
);
export const HOUSEHOLD_REGISTER = defineMaterial(
  'household-register',
  '户口簿|Household register',
  '首页和本人页|The first page and your own page',
);
export const PORTRAIT = defineMaterial(
  'portrait',
  '证件照|ID photo',
  '近期白底免冠照|Recent, without a hat, on a white background',
);
export const PROOF_OF_ADDRESS = defineMaterial(
  'proof-of-address',
  '居住证明|Proof of address',
  '租赁合同或不动产权证，须含签字页|A lease or title deed, with the signature page',
);
export const BANK_CARD = defineMaterial(
  'bank-card',
  '银行卡|Bank card',
  '有卡号的一面|The side with the card number',
);
export const BUSINESS_LICENCE = defineMaterial(
  'business-licence',
  '营业执照|Business licence',
);
export const BIRTH_CERTIFICATE = defineMaterial(
  'birth-certificate',
  '出生医学证明|Birth certificate',
);
export const MEDICAL_RECORDS = defineMaterial(
  'medical-records',
  '病历资料|Medical records',
  '加盖医院印章的诊断证明或出院小结|A diagnosis or discharge summary with the hospital’s stamp',
);

export const ADDRESS_FIELDS = [
  defineField('district', 'single_choice', '所在区|District', {
    section: '居住信息|Where you live',
    reusable: true,
    options: {
      lakeside: '湖滨区|Lakeside',
      oldTown: '古城区|Old Town',
      riverside: '江东区|Riverside',
      westHill: '西山区|West Hill',
    },
  }),
  defineField('homeAddress', 'text', '详细地址|Home address', {
    hint: '街道、小区、楼栋和门牌号|Street, estate, building and flat',
    reusable: true,
  }),
];

export const BANK_FIELDS = [
  defineField('bankName', 'text', '开户银行|Bank', {
    section: '收款账户|Where to pay you',
    reusable: true,
  }),
  defineField('bankAccount', 'text', '银行卡号|Card number', {
    hint: '须为本人名下的借记卡|A debit card in your own name',
    maxLength: 30,
    reusable: true,
  }),
];

export const DELIVERY_FIELDS = [
  defineField('delivery', 'single_choice', '领取方式|How to receive it', {
    section: '结果领取|Collection',
    options: {counter: '窗口自取|At the counter', post: '邮寄到家|By post'},
  }),
  defineField('postalAddress', 'text', '收件地址|Postal address', {
    showWhen: {key: 'delivery', values: ['post']},
    reusable: true,
  }),
];

export const EMPLOYER = defineField('employer', 'text', '工作单位|Employer', {
  reusable: true,
});

export const CHILD_FIELDS = [
  defineField('childName', 'text', '孩子姓名|Child’s name', {
    section: '孩子信息|Your child',
  }),
  defineField('childBirthDate', 'date', '出生日期|Date of birth', {
    dateRange: 'past',
  }),
  defineField('childSex', 'single_choice', '性别|Sex', {
    options: {female: '女|Girl', male: '男|Boy'},
  }),
];

export const REPLACEMENT_REASON = defineField(
  'replacementReason',
  'single_choice',
  '申请原因|Reason',
  {
    options: {
      lost: '遗失|Lost',
      damaged: '损坏|Damaged',
      expiring: '即将到期|Expiring',
    },
  },
);

export const REMARKS = defineField(
  'remarks',
  'long_text',
  '其他说明|Anything else',
  {required: false, maxLength: 500},
);
