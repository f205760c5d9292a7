import {defineDepartment, defineField, defineMaterial} from './builders';
import {
  BUSINESS_LICENCE,
  DELIVERY_FIELDS,
  ID_CARD,
  PORTRAIT,
  REMARKS,
} from './common';

const SHOP_FIELDS = [
  defineField('shopName', 'text', '字号名称|Business name', {
    section: '经营信息|Your business',
    reusable: true,
  }),
  defineField('shopAddress', 'text', '经营场所|Business address', {
    reusable: true,
  }),
];

const DRIVING_LICENCE = defineMaterial(
  'driving-licence',
  '驾驶证|Driving licence',
  '正页和副页|Both pages',
);

export const MARKET_MATTERS = defineDepartment(
  {
    id: 'market-regulation',
    name: '市市场监管局|Market Regulation Bureau',
    address:
      '市民中心三楼 F 区 1–10 号窗口|Counters F1–F10, 3rd floor, Civic Centre',
  },
  [
    {
      id: 'sole-trader-registration',
      name: '个体工商户设立登记|Register as a sole trader',
      category: 'business',
      summary:
        '开办小店或工作室，领取营业执照。|Get a business licence for a small shop or studio.',
      requirements: [
        '年满 18 周岁|You are 18 or older',
        '在本市有经营场所|You have premises in the city',
      ],
      limitDays: 1,
      fields: [
        ...SHOP_FIELDS,
        defineField('scope', 'long_text', '经营范围|What you will sell or do'),
        defineField('capitalYuan', 'number', '资金数额（元）|Capital (yuan)', {
          min: 1,
        }),
        defineField('staffCount', 'number', '从业人数|Number of staff', {
          min: 1,
          max: 100,
        }),
        ...DELIVERY_FIELDS,
      ],
      materials: [
        ID_CARD,
        defineMaterial('proof-of-premises', '经营场所证明|Proof of premises'),
      ],
    },
    {
      id: 'food-business-licence',
      name: '食品经营许可|Food business licence',
      category: 'business',
      summary:
        '销售食品或提供餐饮服务前须取得许可。|Required before you sell food or serve meals.',
      requirements: [
        '已取得营业执照|You hold a business licence',
        '从业人员持有健康证|Your staff hold health certificates',
      ],
      limitDays: 10,
      fullyOnline: false,
      fields: [
        ...SHOP_FIELDS,
        defineField(
          'foodTypes',
          'multiple_choice',
          '经营项目|What you will serve',
          {
            options: {
              hot: '热食|Hot food',
              cold: '冷食|Cold dishes',
              pastries: '糕点|Pastries',
              drinks: '自制饮品|Freshly made drinks',
            },
          },
        ),
        defineField(
          'floorArea',
          'number',
          '经营面积（平方米）|Floor area (m²)',
          {min: 6, max: 10_000, decimals: 1},
        ),
        defineField('sellsOnline', 'yes_no', '是否提供外卖|Will you deliver?'),
      ],
      materials: [
        BUSINESS_LICENCE,
        defineMaterial('floor-plan', '场所布局图|Floor plan'),
        defineMaterial('health-certificates', '健康证|Health certificates'),
      ],
    },
    {
      id: 'sole-trader-closure',
      name: '个体工商户注销登记|Close a sole trader business',
      category: 'business',
      summary:
        '停止经营后注销营业执照。|Cancel your business licence when you stop trading.',
      requirements: ['税款和职工工资已结清|All tax and wages are paid'],
      limitDays: 1,
      fields: [
        ...SHOP_FIELDS,
        defineField('closedOn', 'date', '停业日期|Last day of trading', {
          dateRange: 'past',
        }),
        REMARKS,
      ],
      materials: [BUSINESS_LICENCE],
    },
  ],
);

export const TRANSPORT_MATTERS = defineDepartment(
  {
    id: 'transport',
    name: '市交通运输局|Transport Bureau',
    address:
      '市民中心二楼 G 区 1–3 号窗口|Counters G1–G3, 2nd floor, Civic Centre',
  },
  [
    {
      id: 'senior-bus-pass',
      name: '老年人公交卡办理|Senior bus pass',
      category: 'transport',
      summary:
        '60 周岁起半价乘车，70 周岁起免费。|Half fare from the age of 60, and free travel from 70.',
      requirements: ['年满 60 周岁|You are 60 or older'],
      limitDays: 5,
      fields: [
        defineField(
          'hadPassBefore',
          'yes_no',
          '以前是否办过|Have you had one before?',
        ),
        ...DELIVERY_FIELDS,
      ],
      materials: [PORTRAIT],
    },
    {
      id: 'ride-hailing-licence',
      name: '网约车驾驶员证申请|Ride-hailing driver’s licence',
      category: 'transport',
      summary:
        '背景核查通过后，到考点参加一次考试。|After a background check, you sit one exam in person.',
      requirements: [
        '驾龄满 3 年|You have held a driving licence for 3 years',
        '无酒驾和暴力犯罪记录|You have no record of drink-driving or violent crime',
      ],
      limitDays: 20,
      feeFen: 7000,
      fullyOnline: false,
      fields: [
        defineField(
          'licensedOn',
          'date',
          '初次领证日期|Date of your first licence',
          {dateRange: 'past'},
        ),
        defineField('examSession', 'single_choice', '考试时间|Exam session', {
          options: {weekday: '工作日|Weekday', weekend: '周末|Weekend'},
        }),
        ...DELIVERY_FIELDS,
      ],
      materials: [ID_CARD, DRIVING_LICENCE, PORTRAIT],
    },
    {
      id: 'resident-parking-permit',
      name: '道路停车居民包月证|Resident’s parking permit',
      category: 'transport',
      summary:
        '在住所附近的道路泊位享受居民包月价。|A resident’s monthly rate for street parking near your home.',
      requirements: [
        '车辆登记在本人或配偶名下|The car is registered to you or your spouse',
      ],
      limitDays: 5,
      feeFen: 15000,
      fields: [
        defineField('plate', 'text', '车牌号|Number plate', {maxLength: 10}),
        defineField('street', 'text', '停车路段|Street'),
        defineField('startsOn', 'date', '开始日期|Start date', {
          dateRange: 'future',
        }),
      ],
      materials: [
        DRIVING_LICENCE,
        defineMaterial('vehicle-registration', '行驶证|Vehicle registration'),
      ],
    },
  ],
);
