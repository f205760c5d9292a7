import {defineDepartment, defineField, defineMaterial} from './builders';
import {
  ADDRESS_FIELDS,
  BANK_CARD,
  BANK_FIELDS,
  DELIVERY_FIELDS,
  EMPLOYER,
  HOUSEHOLD_REGISTER,
  ID_CARD,
  MEDICAL_RECORDS,
  PORTRAIT,
  REMARKS,
  REPLACEMENT_REASON,
} from './common';

export const SOCIAL_SECURITY_MATTERS = defineDepartment(
  {
    id: 'social-security',
    name: '市人力社保局|Social Security Bureau',
    address:
      '市民中心一楼 B 区 1–12 号窗口|Counters B1–B12, ground floor, Civic Centre',
  },
  [
    {
      id: 'social-security-card',
      name: '社保卡补换|Replacement social security card',
      category: 'social_security',
      summary:
        '新卡制成后原卡作废，账户余额不受影响。|The old card stops working once the new one is made. Your balance is unaffected.',
      requirements: ['已在本市参保|You are insured in the city'],
      limitDays: 5,
      fields: [
        REPLACEMENT_REASON,
        defineField(
          'freezeOldCard',
          'yes_no',
          '是否立即挂失原卡|Freeze the old card now?',
        ),
        ...DELIVERY_FIELDS,
      ],
      materials: [ID_CARD, PORTRAIT],
    },
    {
      id: 'pension-claim',
      name: '职工养老金申领|Claim your pension',
      category: 'social_security',
      summary:
        '达到法定退休年龄后，按月领取基本养老金。|Start your monthly basic pension when you reach retirement age.',
      requirements: [
        '达到法定退休年龄|You have reached the statutory retirement age',
        '累计缴费满最低年限|You have paid in for the minimum number of years',
      ],
      limitDays: 20,
      fields: [
        EMPLOYER,
        defineField(
          'startedWorkOn',
          'date',
          '参加工作日期|Date you first worked',
          {dateRange: 'past'},
        ),
        defineField(
          'contributionYears',
          'number',
          '累计缴费年限|Years of contributions',
          {min: 15, max: 60, decimals: 1},
        ),
        defineField(
          'insuredElsewhere',
          'yes_no',
          '是否曾在外地参保|Were you ever insured in another city?',
        ),
        defineField('otherCity', 'text', '外地参保城市|Which city', {
          showWhen: {key: 'insuredElsewhere', values: [true]},
        }),
        ...BANK_FIELDS,
      ],
      materials: [ID_CARD, BANK_CARD],
    },
    {
      id: 'unemployment-benefit',
      name: '失业保险金申领|Unemployment benefit',
      category: 'social_security',
      summary:
        '失业期间按月领取失业保险金，最长 24 个月。|A monthly payment for up to 24 months while you look for work.',
      requirements: [
        '失业保险缴费满 1 年|You paid unemployment insurance for a year',
        '非因本人意愿中断就业|You did not leave your job by choice',
      ],
      limitDays: 10,
      fields: [
        defineField('lastEmployer', 'text', '原工作单位|Last employer'),
        defineField('leftOn', 'date', '离职日期|Last day of work', {
          dateRange: 'past',
        }),
        defineField(
          'leavingReason',
          'single_choice',
          '失业原因|Why the job ended',
          {
            options: {
              expired: '合同期满|Contract ended',
              redundancy: '单位裁员|Redundancy',
              closure: '单位关闭|Employer closed',
            },
          },
        ),
        ...BANK_FIELDS,
      ],
      materials: [
        defineMaterial(
          'termination-notice',
          '解除劳动关系证明|Notice of termination',
        ),
        BANK_CARD,
      ],
    },
  ],
);

export const HEALTHCARE_MATTERS = defineDepartment(
  {
    id: 'healthcare-security',
    name: '市医疗保障局|Healthcare Security Bureau',
    address:
      '市民中心一楼 C 区 1–6 号窗口|Counters C1–C6, ground floor, Civic Centre',
  },
  [
    {
      id: 'out-of-town-care',
      name: '异地就医备案|Register for care in another city',
      category: 'health',
      summary:
        '备案后，在外地定点医院可直接刷医保结算。|Lets hospitals in another city bill your medical insurance directly.',
      requirements: [
        '本市医保处于正常参保状态|Your medical insurance in the city is active',
      ],
      limitDays: 2,
      fields: [
        defineField('otherCity', 'text', '就医城市|City'),
        defineField('stayType', 'single_choice', '备案类型|Type of stay', {
          options: {
            longTerm: '长期居住|Living there',
            temporary: '临时外出|Visiting',
          },
        }),
        defineField('startsOn', 'date', '开始日期|From'),
        defineField('endsOn', 'date', '结束日期|Until', {
          dateRange: 'future',
          showWhen: {key: 'stayType', values: ['temporary']},
        }),
      ],
      materials: [ID_CARD],
    },
    {
      id: 'medical-reimbursement',
      name: '医保费用零星报销|Claim back medical costs',
      category: 'health',
      summary:
        '未能刷卡结算的医疗费用，可凭票据申请报销。|Claim for treatment that you had to pay for in full.',
      requirements: [
        '就医时处于正常参保状态|You were insured when you were treated',
        '票据开具未满 1 年|The invoices are less than a year old',
      ],
      limitDays: 15,
      fields: [
        defineField('hospital', 'text', '就诊医院|Hospital'),
        defineField('treatedOn', 'date', '就诊日期|Date of treatment', {
          dateRange: 'past',
        }),
        defineField('careType', 'single_choice', '就诊类型|Type of care', {
          options: {
            outpatient: '门诊|Outpatient',
            emergency: '急诊|Emergency',
            inpatient: '住院|Inpatient',
          },
        }),
        defineField(
          'totalYuan',
          'number',
          '票据总额（元）|Invoice total (yuan)',
          {min: 1, max: 1_000_000, decimals: 2},
        ),
        REMARKS,
        ...BANK_FIELDS,
      ],
      materials: [
        defineMaterial(
          'medical-invoices',
          '收费票据和费用清单|Invoices and itemised bill',
        ),
        MEDICAL_RECORDS,
        BANK_CARD,
      ],
    },
    {
      id: 'chronic-disease-cover',
      name: '门诊慢特病待遇认定|Cover for a long-term condition',
      category: 'health',
      summary:
        '认定后，相关门诊费用按更高比例报销。|Raises the share of outpatient costs that your insurance pays.',
      requirements: [
        '由二级及以上医院确诊|A grade 2 or 3 hospital made the diagnosis',
      ],
      limitDays: 10,
      fields: [
        defineField('conditions', 'multiple_choice', '申请病种|Conditions', {
          options: {
            hypertension: '高血压|High blood pressure',
            diabetes: '糖尿病|Diabetes',
            heart: '冠心病|Coronary heart disease',
            other: '其他|Another condition',
          },
        }),
        defineField('otherCondition', 'text', '其他病种名称|Which condition', {
          showWhen: {key: 'conditions', values: ['other']},
        }),
        defineField('hospital', 'text', '确诊医院|Diagnosing hospital'),
        defineField('diagnosedOn', 'date', '确诊日期|Date of diagnosis', {
          dateRange: 'past',
        }),
      ],
      materials: [MEDICAL_RECORDS],
    },
    {
      id: 'resident-medical-insurance',
      name: '城乡居民医保参保登记|Join residents’ medical insurance',
      category: 'health',
      summary:
        '未参加职工医保的居民可按年参保。|Yearly cover for people who are not insured through an employer.',
      requirements: [
        '本市户籍或持有本市居住证|You are registered in the city or hold its residence permit',
      ],
      limitDays: 3,
      fields: [
        defineField('group', 'single_choice', '人员类别|You are', {
          options: {
            adult: '非从业居民|Not employed',
            student: '学生|A student',
            senior: '老年居民|Over 60',
          },
        }),
        ...ADDRESS_FIELDS,
      ],
      materials: [ID_CARD, HOUSEHOLD_REGISTER],
    },
  ],
);
