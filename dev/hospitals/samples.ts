import type {LocalizedText} from '../../domain/language';
import {createSeededRandom} from '../samples/random';

/** Parses `中文|English`. */
const parseLocalizedText = (text: string): LocalizedText => {
  const [zh = '', en = ''] = text.split('|');
  return {zh, en};
};

const SPECIALTIES = {
  general: [
    '全科门诊|General Practice',
    '常见病与慢性病随访|Common and long-term conditions',
    '健康评估|Health checks',
  ],
  cardiology: [
    '心内科|Cardiology',
    '冠心病|Coronary disease',
    '高血压|High blood pressure',
    '心律失常|Heart rhythm',
  ],
  respiratory: [
    '呼吸内科|Respiratory Medicine',
    '哮喘|Asthma',
    '慢性咳嗽|Chronic cough',
    '肺结节|Lung nodules',
  ],
  digestive: [
    '消化内科|Gastroenterology',
    '胃炎与溃疡|Gastritis and ulcers',
    '肝病|Liver disease',
  ],
  endocrine: [
    '内分泌科|Endocrinology',
    '糖尿病|Diabetes',
    '甲状腺疾病|Thyroid disease',
  ],
  neurology: [
    '神经内科|Neurology',
    '脑卒中|Stroke',
    '头痛与眩晕|Headache and dizziness',
    '记忆障碍|Memory loss',
  ],
  orthopaedics: [
    '骨科|Orthopaedics',
    '关节置换|Joint replacement',
    '颈肩腰腿痛|Back and neck pain',
  ],
  eyes: [
    '眼科|Ophthalmology',
    '白内障|Cataracts',
    '青光眼|Glaucoma',
    '近视防控|Short sight',
  ],
  skin: ['皮肤科|Dermatology', '湿疹|Eczema', '痤疮|Acne'],
  ent: [
    '耳鼻喉科|Ear, Nose and Throat',
    '鼻炎|Rhinitis',
    '听力下降|Hearing loss',
  ],
  dental: [
    '口腔科|Dentistry',
    '种植与修复|Implants and crowns',
    '牙周病|Gum disease',
  ],
  gynaecology: [
    '妇科|Gynaecology',
    '月经失调|Menstrual problems',
    '更年期保健|Menopause',
  ],
  obstetrics: [
    '产科|Obstetrics',
    '产前检查|Antenatal care',
    '高危妊娠|High-risk pregnancy',
  ],
  children: [
    '儿科|Paediatrics',
    '儿童哮喘|Childhood asthma',
    '生长发育|Growth and development',
  ],
  geriatrics: [
    '老年医学科|Geriatrics',
    '多病共存|Multiple conditions',
    '跌倒预防|Fall prevention',
  ],
  traditional: [
    '中医内科|Chinese Medicine',
    '脾胃调理|Digestion',
    '失眠|Insomnia',
  ],
  acupuncture: [
    '针灸推拿科|Acupuncture',
    '颈椎病|Neck pain',
    '中风康复|Stroke recovery',
  ],
};
type Specialty = keyof typeof SPECIALTIES;

const AGE_LIMITS: Partial<
  Record<Specialty, {minAge?: number; maxAge?: number}>
> = {
  children: {maxAge: 17},
  geriatrics: {minAge: 60},
};

const SURNAMES =
  '周|Zhou 李|Li 孙|Sun 高|Gao 王|Wang 张|Zhang 刘|Liu 杨|Yang 赵|Zhao 吴|Wu 徐|Xu 胡|Hu 朱|Zhu 郑|Zheng 沈|Shen 何|He 罗|Luo 宋|Song 唐|Tang 韩|Han'
    .split(' ')
    .map(parseLocalizedText);
const GIVEN_NAMES =
  '敏|Min 伟|Wei 悦|Yue 岚|Lan 建国|Jianguo 晓峰|Xiaofeng 丽华|Lihua 志强|Zhiqiang 婷|Ting 海燕|Haiyan 磊|Lei 文博|Wenbo 雪梅|Xuemei 俊|Jun 慧|Hui 明远|Mingyuan'
    .split(' ')
    .map(parseLocalizedText);

const RANKS = [
  {
    title: parseLocalizedText('主任医师|Chief physician'),
    feeFen: 5000,
    maxCapacity: 6,
  },
  {
    title: parseLocalizedText('副主任医师|Associate chief'),
    feeFen: 3000,
    maxCapacity: 12,
  },
  {
    title: parseLocalizedText('副主任医师|Associate chief'),
    feeFen: 3000,
    maxCapacity: 12,
  },
  {
    title: parseLocalizedText('主治医师|Attending'),
    feeFen: 1500,
    maxCapacity: 24,
  },
];

const buildDepartment = (
  hospitalId: string,
  code: Specialty,
  position: number,
) => {
  const [name = '', ...interests] = SPECIALTIES[code];
  const random = createSeededRandom(`${hospitalId} ${code}`);
  const firstSurname = random.between(0, SURNAMES.length - RANKS.length);
  const floor = 1 + Math.floor(position / 2);
  return {
    code,
    name: parseLocalizedText(name),
    location: parseLocalizedText(
      `门诊楼 ${floor} 层|Outpatient building, floor ${floor}`,
    ),
    ...AGE_LIMITS[code],
    doctors: RANKS.map((rank, index) => {
      const [surname, given] = [
        SURNAMES[firstSurname + index],
        random.pick(GIVEN_NAMES),
      ];
      return {
        ...rank,
        code: `${code}-${index + 1}`,
        name: {
          zh: `${surname?.zh}${given.zh}`,
          en: `${surname?.en} ${given.en}`,
        },
        specialty: parseLocalizedText(
          interests[index % interests.length] ?? '',
        ),
      };
    }),
  };
};

const buildHospital = (
  number: number,
  [name, district, address]: [string, string, string],
  codes: Specialty[],
) => {
  const id = `qinghe-${number}`;
  return {
    id,
    name: parseLocalizedText(name),
    grade: '3A',
    district: parseLocalizedText(district),
    address: parseLocalizedText(address),
    phone: `0500-8700 ${number}000`,
    departments: codes.map((code, position) =>
      buildDepartment(id, code, position),
    ),
  };
};

export const SAMPLE_HOSPITALS = [
  buildHospital(
    1,
    [
      '市第一人民医院|First People’s Hospital',
      '湖滨区|Lakeside District',
      '湖滨区解放路 88 号|88 Jiefang Road, Lakeside',
    ],
    [
      'general',
      'cardiology',
      'respiratory',
      'digestive',
      'endocrine',
      'neurology',
      'orthopaedics',
      'eyes',
      'geriatrics',
      'children',
    ],
  ),
  buildHospital(
    2,
    [
      '市第二人民医院|Second People’s Hospital',
      '运河区|Canal District',
      '运河区长桥路 156 号|156 Changqiao Road, Canal',
    ],
    [
      'general',
      'cardiology',
      'respiratory',
      'digestive',
      'orthopaedics',
      'skin',
      'ent',
      'dental',
    ],
  ),
  buildHospital(
    3,
    [
      '清河大学附属医院|Qinghe University Hospital',
      '大学城区|University Town',
      '大学城区学府大道 1 号|1 Xuefu Avenue, University Town',
    ],
    [
      'cardiology',
      'neurology',
      'endocrine',
      'digestive',
      'orthopaedics',
      'eyes',
      'skin',
      'dental',
      'gynaecology',
    ],
  ),
  buildHospital(
    4,
    [
      '市中医院|Hospital of Chinese Medicine',
      '老港区|Old Harbour District',
      '老港区杏林街 23 号|23 Xinglin Street, Old Harbour',
    ],
    [
      'traditional',
      'acupuncture',
      'general',
      'orthopaedics',
      'digestive',
      'skin',
      'gynaecology',
      'geriatrics',
    ],
  ),
  buildHospital(
    5,
    [
      '市妇幼保健院|Women and Children’s Hospital',
      '湖滨区|Lakeside District',
      '湖滨区春晖路 369 号|369 Chunhui Road, Lakeside',
    ],
    [
      'gynaecology',
      'obstetrics',
      'endocrine',
      'eyes',
      'ent',
      'skin',
      'dental',
      'children',
    ],
  ),
  buildHospital(
    6,
    [
      '市东部医疗中心|Eastern Medical Centre',
      '东站新区|East Station District',
      '东站新区迎宾大道 600 号|600 Yingbin Avenue, East Station',
    ],
    [
      'general',
      'cardiology',
      'respiratory',
      'neurology',
      'orthopaedics',
      'ent',
      'acupuncture',
      'children',
    ],
  ),
];

export type SampleHospital = (typeof SAMPLE_HOSPITALS)[number];
export type SampleDepartment = SampleHospital['departments'][number];
