import type * as en from '../en';
import type {Translation} from '../translation';

export const payments: Translation<typeof en.payments> = {
  title: '支付',
  pay: '支付 {{amount}}',
  sheet: '收银台',
  timeLeft: '剩余支付时间 {{time}}',
  havePaid: '我已支付',
  close: '放弃支付',
  closeQuestion: '放弃这笔支付？',
  closeEffect: '放弃后不会扣款。如果银行已经扣款，则支付仍然有效。',
  keepPaying: '继续支付',
  waiting: '正在向银行确认',
  waitingHelp: '通常只需几秒钟。',
  backToSheet: '我还没有支付',
  processing: '处理中，请查看缴费记录',
  processingHelp: '银行尚未返回结果，我们会继续查询，请勿重复支付。',
  ended: {failed: '支付未成功', closed: '这笔支付已关闭'},
  notCharged: '您没有被扣款。',
  again: '重新支付',
  refund: {
    pending: '{{amount}} 正在原路退回。',
    refunded: '{{amount}} 已原路退回。',
  },
};
