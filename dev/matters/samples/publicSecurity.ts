import {defineDepartment, defineField, defineMaterial} from './builders';
import {
  ADDRESS_FIELDS,
  BIRTH_CERTIFICATE,
  CHILD_FIELDS,
  DELIVERY_FIELDS,
  EMPLOYER,
  HOUSEHOLD_REGISTER,
  ID_CARD,
  PORTRAIT,
  PROOF_OF_ADDRESS,
  REPLACEMENT_REASON,
} from './common';

export const PUBLIC_SECURITY_MATTERS = defineDepartment(
  {
    id: 'public-security',
    name: '市公安局|Public Security Bureau',
    address:
      '市民中心二楼 A 区 1–8 号窗口|Counters A1–A8, 2nd floor, Civic Centre',
  },
  [
    {
      id: 'residence-permit',
      name: '居住证申领|Residence permit',
      category: 'identity',
      summary:
        '外地户籍居民凭居住证在本市享受入学、医保等公共服务。|Gives residents registered elsewhere access to local schools, insurance and other services.',
      requirements: [
        '在本市居住满 6 个月|You have lived in the city for 6 months',
        '有稳定的工作、住所，或连续就读|You have a steady job, home or course of study',
      ],
      limitDays: 15,
      fields: [
        ...ADDRESS_FIELDS,
        defineField('movedInOn', 'date', '入住日期|Date you moved in', {
          dateRange: 'past',
        }),
        defineField('grounds', 'single_choice', '居住事由|Why you live here', {
          options: {
            work: '就业|Work',
            study: '就读|Study',
            family: '投靠亲属|Family',
          },
        }),
        {...EMPLOYER, showWhen: {key: 'grounds', values: ['work']}},
        defineField('school', 'text', '就读学校|School or college', {
          showWhen: {key: 'grounds', values: ['study']},
        }),
        ...DELIVERY_FIELDS,
      ],
      materials: [ID_CARD, PROOF_OF_ADDRESS],
    },
    {
      id: 'id-card-replacement',
      name: '居民身份证补换领|Replacement ID card',
      category: 'identity',
      summary:
        '身份证遗失、损坏或即将到期时申领新证。|Replace an ID card that is lost, damaged or about to expire.',
      requirements: [
        '本市户籍|Your household is registered in the city',
        '此前已登记指纹|Your fingerprints are already on file',
      ],
      limitDays: 20,
      feeFen: 4000,
      fields: [
        REPLACEMENT_REASON,
        defineField('lostOn', 'date', '遗失日期|Date it was lost', {
          dateRange: 'past',
          showWhen: {key: 'replacementReason', values: ['lost']},
        }),
        ...DELIVERY_FIELDS,
      ],
      materials: [HOUSEHOLD_REGISTER, PORTRAIT],
    },
    {
      id: 'birth-registration',
      name: '新生儿户口登记|Register a newborn',
      category: 'family',
      summary:
        '为新生儿随父或随母登记户口。|Add your baby to either parent’s household register.',
      requirements: [
        '父母一方为本市户籍|One parent is registered in the city',
        '孩子未满 1 周岁|The child is under 1 year old',
      ],
      limitDays: 3,
      fields: [
        ...CHILD_FIELDS,
        defineField('partnerName', 'text', '另一方姓名|Other parent’s name', {
          section: '父母另一方|The other parent',
          required: false,
        }),
        defineField(
          'partnerIdNumber',
          'id_number',
          '另一方身份证号|Other parent’s ID number',
          {required: false},
        ),
        ...DELIVERY_FIELDS,
      ],
      materials: [BIRTH_CERTIFICATE, HOUSEHOLD_REGISTER, ID_CARD],
    },
    {
      id: 'passport',
      name: '普通护照申请|Passport',
      category: 'identity',
      summary:
        '网上预审通过后，到窗口采集指纹和签名。|Apply online, then give your fingerprints and signature at the counter.',
      requirements: [
        '年满 16 周岁|You are 16 or older',
        '无法定不准出境情形|You are not barred from leaving the country',
      ],
      limitDays: 7,
      feeFen: 12000,
      fullyOnline: false,
      fields: [
        defineField('birthplace', 'text', '出生地|Place of birth'),
        defineField(
          'purposes',
          'multiple_choice',
          '出境事由|Reasons for travel',
          {
            options: {
              tourism: '旅游|Tourism',
              family: '探亲|Visiting family',
              study: '留学|Study',
              business: '商务|Business',
            },
          },
        ),
        defineField('departsOn', 'date', '预计出发日期|Planned departure', {
          dateRange: 'future',
          required: false,
        }),
        defineField('contactName', 'text', '联系人姓名|Contact’s name', {
          section: '紧急联系人|Emergency contact',
          reusable: true,
        }),
        defineField(
          'contactMobile',
          'mobile',
          '联系人手机号|Contact’s mobile',
          {reusable: true},
        ),
        ...DELIVERY_FIELDS,
      ],
      materials: [ID_CARD, PORTRAIT],
    },
    {
      id: 'driving-licence-renewal',
      name: '驾驶证期满换证|Renew a driving licence',
      category: 'transport',
      summary:
        '驾驶证有效期满前 90 日内可申请换证。|Renew in the 90 days before your licence expires.',
      requirements: [
        '交通违法已处理完毕|You have no outstanding traffic violations',
        '6 个月内体检合格|You passed a medical check in the last 6 months',
      ],
      limitDays: 1,
      feeFen: 1000,
      fields: [
        defineField(
          'licenceClasses',
          'multiple_choice',
          '准驾车型|Licence classes',
          {
            options: {
              c1: 'C1 小型汽车|C1 car',
              c2: 'C2 自动挡汽车|C2 automatic car',
              d: 'D 摩托车|D motorcycle',
            },
          },
        ),
        defineField('expiresOn', 'date', '有效期截止日|Expiry date'),
        ...DELIVERY_FIELDS,
      ],
      materials: [
        PORTRAIT,
        defineMaterial('driver-medical', '身体条件证明|Medical certificate'),
      ],
    },
  ],
);
