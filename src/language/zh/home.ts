import type * as en from '../en';
import type {Translation} from '../translation';

export const home: Translation<typeof en.home> = {
  greeting: {morning: '上午好', afternoon: '下午好', evening: '晚上好'},
  greetingByName: '{{name}}，{{greeting}}',
  tiles: {
    matters: '政务办事',
    hospitals: '预约挂号',
    records: '社保医保',
    bills: '生活缴费',
    buses: '公交到站',
  },
  tileCaptions: {
    matters: '在线申请，随时查进度',
    hospitals: '三甲医院，在线挂号',
  },
  upNext: '接下来',
};
