import type {
  Answer,
  Answers,
  FieldDefinition,
} from '../../domain/matters/formSchema';
import {getVisibleFields} from '../../domain/matters/formValidation';
import type {MatterDefinition} from '../../domain/matters/matterSchemas';
import {addDays, type LocalDate} from '../../domain/time';
import {generateIdNumber} from '../samples/people';

const TEXT_BY_KEY: Record<string, string> = {
  homeAddress: '文澜路 18 号 3 幢 502 室',
  postalAddress: '文澜路 18 号 3 幢 502 室',
  shopAddress: '古城区河坊街 66 号',
  shopName: '清河小满面馆',
  employer: '清河软件有限公司',
  lastEmployer: '湖滨贸易有限公司',
  school: '清河师范学院',
  hospital: '市第一人民医院',
  bankName: '清河银行湖滨支行',
  bankAccount: '6200 0000 0000 0005',
  birthplace: '清河市',
  otherCity: '南京市',
  childName: '陈一诺',
  partnerName: '周建国',
  relativeName: '陈桂芳',
  contactName: '周建国',
  landlordName: '沈国平',
  plate: '浙A12345',
  street: '文澜路',
  subject: '语文',
};

const createSampleAnswer = (
  field: FieldDefinition,
  today: LocalDate,
): Answer => {
  const firstOption = field.options?.[0]?.value ?? '';
  switch (field.type) {
    case 'text':
    case 'long_text':
      return TEXT_BY_KEY[field.key] ?? '详见所附材料。';
    case 'number':
      return field.min ?? 1;
    case 'date':
      return addDays(today, field.dateRange === 'future' ? 200 : -200);
    case 'single_choice':
      return firstOption;
    case 'multiple_choice':
      return [firstOption];
    case 'yes_no':
      return true;
    case 'id_number':
      return generateIdNumber('1944-05-20', '218', '339902');
    case 'mobile':
      return '13800000009';
  }
};

/** Valid, normalized answers for every visible field of `matter`. */
export const createSampleAnswers = (
  {formSchema: {fields}}: MatterDefinition,
  today: LocalDate,
): Answers => {
  const answerFields = (subset: FieldDefinition[]) =>
    Object.fromEntries(
      subset.map(field => [field.key, createSampleAnswer(field, today)]),
    );
  return answerFields(getVisibleFields(fields, answerFields(fields)));
};
