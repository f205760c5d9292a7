import type * as en from '../en';
import type {Translation} from '../translation';

export const privacy: Translation<typeof en.privacy> = {
  title: '隐私',
  agree: '同意',
  agreeAndContinue: '同意并继续',
  notNow: '暂不同意',
  yourConsents: '我的授权',
  yourData: '我的数据',
  notGiven: '未授权，需要时会征求您的同意',
  givenOn: '{{date}}授权',
  withdrawnOn: '{{date}}撤回',
  give: '授权',
  giveNamed: '授权：{{title}}',
  withdraw: '撤回',
  withdrawNamed: '撤回授权：{{title}}',
  withdrawQuestion: '撤回这项授权？',
  consents: {
    face_check: {
      title: '人脸核验',
      withdrawEffect:
        '未完成的核验将被取消，核验记录将被删除。已完成的实名认证不受影响。',
    },
    health_data: {
      title: '医疗健康信息',
      withdrawEffect:
        '您将退出所有候补；重新授权前，不能预约挂号或查询医保。已有的预约仍然有效，也仍可取消。',
    },
    child_data: {
      title: '儿童个人信息',
      withdrawEffect:
        '未满 14 周岁的儿童将从就诊人中移除，已有的预约仍然有效。',
    },
  },
  health: {
    question: '允许使用您的医疗健康信息吗？',
    booking:
      '挂号时，我们会保存就诊信息，并把就诊人的姓名和身份证号发给该医院。',
    insurance: '查询医保时，我们会调取您的余额和消费记录，服务器不留存。',
    withdrawal: '只需同意一次，可随时在“我的 - 隐私”中撤回。',
  },
  welcome: {
    title: '欢迎使用邻办',
    intro: '不登录，也能查看办事指南和公交。',
    browse: '仅浏览',
  },
  beforeSignIn: {
    title: '登录前请先了解',
    intro: '使用账号需要您同意隐私政策。',
  },
  summary: {
    identity: '手机号用于登录，姓名和身份证号用于实名认证。',
    sharing: '您的信息只发给为您办事的部门、医院或单位。没有广告，不做跟踪。',
    permissions: '位置、相机和相册，经您允许才会使用。',
    rights: '您可随时查看、导出或删除个人数据。',
    readNotice: '阅读隐私政策',
  },
  notice: {
    title: '隐私政策',
    caption: '我们收集什么，用来做什么',
    collection: {
      title: '我们收集哪些信息',
      text: '登录时：您的手机号。网络地址经不可逆处理后，用于防止滥用。\n实名认证时：您的姓名和身份证号。\n为您办事时：申请表内容和照片、就诊人、预约、车辆、缴费账户和支付记录；如需邮件收据，还有您的邮箱。',
    },
    sensitiveData: {
      title: '需要单独同意的信息',
      text: '人脸核验、医疗健康信息、未满 14 周岁儿童的个人信息，都会单独征求您的同意。\n人脸核验由身份认证机构完成，邻办不会获取人脸图像。',
    },
    recipients: {
      title: '信息会提供给谁',
      text: '只提供给办理所必需的单位：身份认证机构、办事部门、医院、记录保管单位、缴费单位和银行。短信和邮件由服务商代为发送。\n邻办没有广告和统计分析，也绝不出售您的数据。',
    },
    permissions: {
      title: '手机权限',
      text: '位置：用于查找附近的公交站，我们不保存您的位置。地图由手机自带的地图服务提供。\n相机和相册：用于上传申请材料，照片中的位置信息会被去除。\n通知：用于告知办理进展。\n拒绝任何一项，都不影响其他功能。',
    },
    retention: {
      title: '保存多久',
      text: '保存到您注销账号为止。身份证号、申请表内容和照片均加密存储。\n服务器不留存您的社保、医保、公积金和违章记录。本机保留最近一次查询结果，最长 7 天，退出登录即清除。\n注销后，账目中只保留支付的金额和日期，不含任何能识别您的信息。',
    },
    rights: {
      title: '您的权利',
      text: '在“我的 - 隐私”中，您可以查看数据使用记录、撤回授权、导出数据和注销账号。',
    },
    contact: {
      title: '由谁负责',
      text: '邻办由{{operator}}运营。如需更正信息、咨询或投诉，请拨打 {{hotline}}，或前往{{counter}}。',
    },
    withdraw: '撤回同意',
    withdrawQuestion: '撤回对隐私政策的同意？',
    withdrawEffect: '您将退出登录；重新同意前，只能查看办事指南和公交。',
  },
  accessLog: {
    title: '数据使用记录',
    caption: '您的数据何时被查询或发送',
    filter: '显示',
    kinds: {sign_in: '登录', record_read: '查询', data_sent: '发送'},
    empty: '暂无记录',
    emptyHelp:
      '每次登录、查询您的记录、向部门或医院发送您的信息，都会记在这里。',
  },
  export: {
    title: '导出我的数据',
    caption: '获取全部个人数据的副本',
    intro:
      '包含您的账号、申请、预约、支付记录和保存的各项信息。副本为纯文本（JSON），可自行留存或转交其他服务。',
    start: '生成副本',
    ready: '副本已生成',
    readyHelp: '其中含有个人信息，请只发给自己或信任的人。',
    share: '保存或分享',
    sharePart: '保存或分享第 {{number}} 部分（共 {{total}} 部分）',
    shareFailed: '未能打开分享，请再试一次。',
    sections: {
      applications: '申请',
      appointments: '预约',
      payments: '支付记录',
      patients: '就诊人',
      billAccounts: '缴费账户',
      vehicles: '车辆',
      notifications: '消息',
      consents: '授权记录',
      accessLog: '数据使用记录',
    },
  },
  deletion: {
    title: '注销账号',
    caption: '从邻办删除您的数据',
    heading: '注销后无法恢复',
    erased:
      '您的姓名、身份证号、手机号、申请、照片、预约和保存的各项信息都将被删除。',
    ledger: '以往支付的金额和日期保留在账目中，不含您的姓名。',
    unaffected: '您的社保、医保、公积金和已办结的事项不受影响。',
    exportFirst: '先导出我的数据',
    start: '注销我的账号',
    question: '确定注销账号？',
    confirmText: '您的数据和收据将立即删除，无法找回。不会产生扣款或退款。',
    keep: '保留账号',
    confirm: '确定注销',
    blocked: '暂时无法注销账号',
    blockedHelp: '为避免损失，请先办结或取消以下事项。',
    done: '账号已注销',
    doneHelp: '您的数据已从邻办和本机删除。您仍可查看办事指南和公交。',
  },
  about: {
    tagline: '{{region}}的事，家门口就能办',
    version: '版本 {{version}}',
    operator: '运营单位',
    filingNumber: '备案号',
    hotlines: '服务热线',
    serviceHotline: '政务服务热线',
    insurerHotline: '医保服务热线',
  },
};
