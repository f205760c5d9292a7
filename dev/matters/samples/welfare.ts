import {defineDepartment, defineField, defineMaterial} from './builders';
import {
  ADDRESS_FIELDS,
  BANK_CARD,
  BANK_FIELDS,
  EMPLOYER,
  HOUSEHOLD_REGISTER,
  ID_CARD,
  PROOF_OF_ADDRESS,
  REMARKS,
} from './common';

const PROOF_OF_INCOME = defineMaterial(
  'proof-of-income',
  '收入证明|Proof of income',
  '每位家庭成员近 12 个月的收入|The last 12 months, for everyone in the household',
);

const HOUSEHOLD_FIELDS = [
  defineField('householdSize', 'number', '家庭人数|People in your household', {
    section: '家庭情况|Your household',
    min: 1,
    max: 20,
  }),
  defineField(
    'monthlyIncomeYuan',
    'number',
    '家庭月收入（元）|Household income a month (yuan)',
    {min: 0, max: 100_000, decimals: 2},
  ),
];

const WHEN_MARRIED = {key: 'married', values: [true]};
const WHEN_EMPLOYED = {key: 'employment', values: ['employed']};

export const CIVIL_AFFAIRS_MATTERS = defineDepartment(
  {
    id: 'civil-affairs',
    name: '市民政局|Civil Affairs Bureau',
    address:
      '市民中心一楼 D 区 1–4 号窗口|Counters D1–D4, ground floor, Civic Centre',
  },
  [
    {
      id: 'old-age-allowance',
      name: '高龄津贴申请|Old-age allowance',
      category: 'family',
      summary:
        '80 周岁及以上老人每月可领取津贴，家人可代办。|A monthly allowance from the age of 80. A relative can apply for you.',
      requirements: [
        '老人年满 80 周岁|The recipient is 80 or older',
        '老人为本市户籍|The recipient is registered in the city',
      ],
      limitDays: 10,
      fields: [
        defineField(
          'forRelative',
          'yes_no',
          '是否为家人代办|Are you applying for a relative?',
        ),
        defineField('relativeName', 'text', '老人姓名|Relative’s name', {
          showWhen: {key: 'forRelative', values: [true]},
        }),
        defineField(
          'relativeIdNumber',
          'id_number',
          '老人身份证号|Relative’s ID number',
          {showWhen: {key: 'forRelative', values: [true]}},
        ),
        ...ADDRESS_FIELDS,
      ],
      materials: [
        defineMaterial(
          'recipient-social-security-card',
          '老人的社保卡|Recipient’s social security card',
          '津贴将发放到这张卡|The allowance is paid to this card',
        ),
      ],
    },
    {
      id: 'home-adaptation',
      name: '居家适老化改造补贴|Home adaptations for older people',
      category: 'family',
      summary:
        '为老人住所加装扶手、防滑等设施，工作人员上门评估。|Grab rails, non-slip floors and more, after an assessment at your home.',
      requirements: [
        '家中有 60 周岁及以上老人|Someone in the home is 60 or older',
        '住房近两年无拆迁计划|The home is not due for demolition within 2 years',
      ],
      limitDays: 20,
      fields: [
        defineField(
          'adaptations',
          'multiple_choice',
          '改造项目|What you need',
          {
            options: {
              rails: '安装扶手|Grab rails',
              floor: '地面防滑|Non-slip floors',
              shower: '浴缸改淋浴|Walk-in shower',
              alarm: '紧急呼叫器|Emergency alarm',
            },
          },
        ),
        defineField(
          'assessmentOn',
          'date',
          '希望上门日期|Preferred assessment date',
          {dateRange: 'future'},
        ),
        defineField(
          'visitMobile',
          'mobile',
          '上门联系电话|Mobile to call on the day',
          {required: false},
        ),
        ...ADDRESS_FIELDS,
      ],
      materials: [
        PROOF_OF_ADDRESS,
        defineMaterial('room-photos', '待改造区域照片|Photos of the rooms'),
      ],
    },
    {
      id: 'minimum-living-allowance',
      name: '最低生活保障申请|Minimum living allowance',
      category: 'family',
      summary:
        '家庭人均收入低于本市低保标准的，按月补足差额。|Tops up a low household income to the city’s minimum each month.',
      requirements: [
        '本市户籍|Your household is registered in the city',
        '全体成员到窗口签署经济状况核对授权书|Every member signs consent to a means test at the counter',
      ],
      limitDays: 30,
      fullyOnline: false,
      fields: [
        ...HOUSEHOLD_FIELDS,
        defineField(
          'hardship',
          'long_text',
          '困难情况说明|Describe your circumstances',
        ),
        ...ADDRESS_FIELDS,
        ...BANK_FIELDS,
      ],
      materials: [ID_CARD, HOUSEHOLD_REGISTER, PROOF_OF_INCOME],
    },
  ],
);

export const HOUSING_MATTERS = defineDepartment(
  {
    id: 'housing',
    name: '市住房保障局|Housing Bureau',
    address:
      '市民中心三楼 E 区 1–6 号窗口|Counters E1–E6, 3rd floor, Civic Centre',
  },
  [
    {
      id: 'public-rental-housing',
      name: '公租房申请|Public rental housing',
      category: 'housing',
      summary:
        '住房困难家庭可申请轮候政府公租房。|Join the waiting list for a low-rent flat owned by the city.',
      requirements: [
        '本市户籍，或持居住证满 3 年|You are registered in the city, or have held its residence permit for 3 years',
        '家庭成员在本市均无自有住房|Nobody in your household owns a home in the city',
        '家庭人均收入低于本市标准|Your income per person is below the city’s threshold',
      ],
      limitDays: 30,
      fields: [
        ...HOUSEHOLD_FIELDS,
        defineField(
          'savingsYuan',
          'number',
          '家庭存款（元）|Household savings (yuan)',
          {min: 0},
        ),
        defineField('ownsCar', 'yes_no', '是否拥有汽车|Does anyone own a car?'),
        defineField('married', 'yes_no', '是否已婚|Are you married?'),
        defineField('partnerName', 'text', '配偶姓名|Spouse’s name', {
          showWhen: WHEN_MARRIED,
        }),
        defineField(
          'partnerIdNumber',
          'id_number',
          '配偶身份证号|Spouse’s ID number',
          {showWhen: WHEN_MARRIED},
        ),
        defineField('partnerMobile', 'mobile', '配偶手机号|Spouse’s mobile', {
          showWhen: WHEN_MARRIED,
        }),
        defineField(
          'priorities',
          'multiple_choice',
          '优先保障情形|Priority grounds',
          {
            required: false,
            options: {
              senior: '有 70 周岁以上老人|Someone is over 70',
              disability: '有残疾人|Someone has a disability',
              veteran: '有退役军人|Someone is a veteran',
            },
          },
        ),
        ...ADDRESS_FIELDS,
        defineField(
          'floorArea',
          'number',
          '现住房面积（平方米）|Current floor area (m²)',
          {min: 1, max: 500, decimals: 1},
        ),
        defineField('movedInOn', 'date', '入住日期|Date you moved in', {
          dateRange: 'past',
        }),
        defineField('employment', 'single_choice', '就业状况|Employment', {
          section: '工作情况|Your work',
          options: {
            employed: '在职|Employed',
            selfEmployed: '灵活就业|Self-employed',
            retired: '退休|Retired',
            none: '无业|Not working',
          },
        }),
        {...EMPLOYER, showWhen: WHEN_EMPLOYED},
        defineField('employedSince', 'date', '入职日期|Start date', {
          dateRange: 'past',
          showWhen: WHEN_EMPLOYED,
        }),
        defineField('flatType', 'single_choice', '意向户型|Size of flat', {
          section: '选房意向|What you are looking for',
          options: {
            studio: '单间|Studio',
            oneBedroom: '一室一厅|One bedroom',
            twoBedrooms: '两室一厅|Two bedrooms',
          },
        }),
        defineField(
          'needsStepFree',
          'yes_no',
          '是否需要无障碍住房|Do you need step-free access?',
        ),
        REMARKS,
      ],
      materials: [
        ID_CARD,
        HOUSEHOLD_REGISTER,
        PROOF_OF_INCOME,
        PROOF_OF_ADDRESS,
      ],
    },
    {
      id: 'provident-fund-rent',
      name: '租房提取住房公积金|Use your provident fund for rent',
      category: 'housing',
      summary:
        '无房职工可提取公积金支付房租。|Draw on your housing provident fund to pay rent.',
      requirements: [
        '连续缴存满 3 个月|You have paid in for 3 months in a row',
        '本人及配偶在本市无自有住房|Neither you nor your spouse owns a home in the city',
      ],
      limitDays: 3,
      fields: [
        ...ADDRESS_FIELDS,
        defineField('rentYuan', 'number', '月租金（元）|Monthly rent (yuan)', {
          min: 100,
          max: 50_000,
        }),
        defineField('frequency', 'single_choice', '提取方式|How often', {
          options: {monthly: '按月|Monthly', yearly: '按年|Yearly'},
        }),
        ...BANK_FIELDS,
      ],
      materials: [PROOF_OF_ADDRESS, BANK_CARD],
    },
    {
      id: 'lease-registration',
      name: '房屋租赁合同备案|Register a lease',
      category: 'housing',
      summary:
        '备案证明可用于办理居住证和子女入学。|The certificate supports a residence permit or a school place.',
      requirements: [
        '合同签订未满 30 日|The lease was signed in the last 30 days',
      ],
      limitDays: 3,
      fields: [
        ...ADDRESS_FIELDS,
        defineField('leaseEndsOn', 'date', '租期截止日|Lease end date', {
          dateRange: 'future',
        }),
        defineField('landlordName', 'text', '出租人姓名|Landlord’s name', {
          section: '出租人|Your landlord',
        }),
        defineField(
          'landlordIdNumber',
          'id_number',
          '出租人身份证号|Landlord’s ID number',
        ),
        defineField(
          'landlordMobile',
          'mobile',
          '出租人手机号|Landlord’s mobile',
        ),
      ],
      materials: [ID_CARD, PROOF_OF_ADDRESS],
    },
  ],
);
