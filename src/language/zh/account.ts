import type * as en from '../en';
import type {Translation} from '../translation';

export const account: Translation<typeof en.account> = {
  fullName: '姓名',
  idNumber: '身份证号',
  status: {
    guest: '登录',
    none: '尚未实名认证',
    pending: '实名认证中',
    failed: '实名认证未通过',
    verified: '已实名认证',
  },
  nextStep: {
    guest: '登录后可挂号、办事、缴费和查询',
    none: '认证后可挂号、办事、缴费和查询',
    pending: '查看进度或继续认证',
    failed: '查看原因并重试',
  },
  wipeEffect:
    '本机保存的查询记录、签到码、提醒和未提交的表单将被清除。您的预约、申请和缴费仍保留在账号中。',
  signIn: {
    title: '登录',
    intro: '我们会用短信发送验证码，新手机号将自动注册。',
    phone: '手机号',
    code: '6 位验证码',
    sentTo: '已发送至 {{phone}}，5 分钟内有效。',
    outage: '暂时无法登录，本机已保存的签到码和记录仍可查看。',
    showSaved: '查看已保存的内容',
    removeSaved: '清除本机数据',
    removeSavedQuestion: '清除本机数据？',
  },
  verify: {
    title: '实名认证',
    intro: '请按身份证填写，只需认证一次。',
    consent: '我同意进行人脸核验',
    consentDetail:
      '认证机构将获得我的姓名和身份证号，并将人脸与证件照比对。邻办不会获取人脸图像。',
    consentNeeded: '请先勾选“我同意进行人脸核验”。',
    start: '开始人脸核验',
    faceCheck: '人脸核验',
    done: '现在可以预约挂号、在线办事、缴费和查询记录了。',
    failed: '认证未通过。{{reason}}',
    locked: '实名认证已锁定',
    lockedHelp: '一天内已失败 3 次，{{time}} 后可以重试。',
    moving: '账号正在换绑到这个手机号',
    movingHelp:
      '您的身份证号已有账号，我们已通知原手机号。如对方未拒绝，账号将于 {{time}} 换绑到本号码。',
    counter: '无法完成人脸核验？',
    counterHelp:
      '请带上身份证和这部手机，到{{counter}}，由工作人员为您完成认证。',
  },
  move: {
    warning:
      '您的账号将于 {{time}} 换绑至 {{phone}}。如非本人操作，请立即拒绝。',
    refuse: '不是我，拒绝换绑',
    refused: '已拒绝，账号仍绑定在本号码。',
  },
  profile: {
    title: '我的',
    appointments: '我的预约',
    applications: '我的申请',
    paymentHistory: '支付记录',
    notifications: '消息通知',
    patients: '就诊人',
    billAccounts: '缴费账户',
    vehicles: '我的车辆',
    settings: '设置',
    display: '显示与字号',
    email: '邮件收据',
    privacy: '隐私',
    about: '关于邻办',
    language: '语言',
    signOut: '退出登录',
    signOutQuestion: '退出登录？',
    stay: '暂不退出',
  },
};
