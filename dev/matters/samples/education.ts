import {defineDepartment, defineField, defineMaterial} from './builders';
import {
  ADDRESS_FIELDS,
  BANK_CARD,
  BANK_FIELDS,
  BIRTH_CERTIFICATE,
  CHILD_FIELDS,
  DELIVERY_FIELDS,
  HOUSEHOLD_REGISTER,
  ID_CARD,
  PORTRAIT,
  PROOF_OF_ADDRESS,
} from './common';

export const EDUCATION_MATTERS = defineDepartment(
  {
    id: 'education',
    name: '市教育局|Education Bureau',
    address:
      '市民中心二楼 H 区 1–2 号窗口|Counters H1–H2, 2nd floor, Civic Centre',
  },
  [
    {
      id: 'primary-school-enrolment',
      name: '小学入学报名|Primary school enrolment',
      category: 'education',
      summary:
        '为适龄儿童报名学区内的公办小学。|Apply for a place at your local state primary school.',
      requirements: [
        '孩子在 8 月 31 日前年满 6 周岁|Your child turns 6 by 31 August',
        '本市户籍，或父母一方持有居住证|The child is registered in the city, or a parent holds a residence permit',
      ],
      limitDays: 20,
      fields: [
        ...CHILD_FIELDS,
        defineField(
          'childIdNumber',
          'id_number',
          '孩子身份证号|Child’s ID number',
        ),
        defineField(
          'hasSibling',
          'yes_no',
          '是否有兄姐在读|Is a brother or sister at school?',
        ),
        defineField('school', 'text', '兄姐就读学校|Their school', {
          showWhen: {key: 'hasSibling', values: [true]},
        }),
        ...ADDRESS_FIELDS,
      ],
      materials: [HOUSEHOLD_REGISTER, BIRTH_CERTIFICATE, PROOF_OF_ADDRESS],
    },
    {
      id: 'student-grant',
      name: '困难学生资助申请|Student hardship grant',
      category: 'education',
      summary:
        '家庭经济困难的在校学生可按学年申请资助。|A yearly grant for students from low-income families.',
      requirements: ['在本市全日制学校就读|You study full time in the city'],
      limitDays: 15,
      fields: [
        defineField('school', 'text', '就读学校|School or college'),
        defineField('studyYear', 'number', '年级|Year of study', {
          min: 1,
          max: 8,
        }),
        defineField(
          'hardship',
          'long_text',
          '家庭经济情况|Your family’s circumstances',
        ),
        ...BANK_FIELDS,
      ],
      materials: [
        defineMaterial('student-card', '学生证|Student card'),
        BANK_CARD,
      ],
    },
    {
      id: 'teaching-certificate',
      name: '教师资格认定|Teaching certificate',
      category: 'education',
      summary:
        '通过教师资格考试后申领资格证书。|Get your certificate after passing the national teaching exam.',
      requirements: [
        '教师资格考试合格|You passed the national teaching exam',
        '普通话达到二级乙等|Your Mandarin is at level 2B or higher',
      ],
      limitDays: 30,
      fields: [
        defineField('stage', 'single_choice', '申请学段|Stage', {
          options: {
            kindergarten: '幼儿园|Kindergarten',
            primary: '小学|Primary',
            secondary: '中学|Secondary',
          },
        }),
        defineField('subject', 'text', '任教学科|Subject'),
        defineField('graduatedOn', 'date', '毕业日期|Graduation date'),
        ...DELIVERY_FIELDS,
      ],
      materials: [
        ID_CARD,
        PORTRAIT,
        defineMaterial('diploma', '学历证书|Diploma'),
      ],
    },
  ],
);
