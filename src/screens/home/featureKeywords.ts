import type {FeatureId} from './features';

interface Keywords {
  /** Synonyms of the feature's English title. */
  english: string[];
  /** The Chinese title and its synonyms, mapped to pinyin. A pinyin dictionary is too large to bundle. */
  chinese: Record<string, string>;
}

export const FEATURE_KEYWORDS: Record<FeatureId, Keywords> = {
  matters: {
    english: ['services', 'apply', 'service catalogue', 'service supermarket'],
    chinese: {
      政务办事: 'zheng wu ban shi',
      办事: 'ban shi',
      服务超市: 'fu wu chao shi',
    },
  },
  applications: {
    english: ['application progress', 'drafts', 'supplement'],
    chinese: {
      我的申请: 'wo de shen qing',
      办件进度: 'ban jian jin du',
      草稿: 'cao gao',
    },
  },
  hospitals: {
    english: ['hospitals', 'doctors', 'book an appointment', 'clinic'],
    chinese: {
      预约挂号: 'yu yue gua hao',
      挂号: 'gua hao',
      看病: 'kan bing',
      找医生: 'zhao yi sheng',
      找医院: 'zhao yi yuan',
    },
  },
  appointments: {
    english: ['check-in code', 'QR code', 'cancel booking', 'reschedule'],
    chinese: {
      我的预约: 'wo de yu yue',
      签到码: 'qian dao ma',
      取消预约: 'qu xiao yu yue',
      退号: 'tui hao',
    },
  },
  waitlist: {english: ['waiting list'], chinese: {我的候补: 'wo de hou bu'}},
  patients: {
    english: ['family members'],
    chinese: {就诊人: 'jiu zhen ren', 家人: 'jia ren'},
  },
  socialInsurance: {
    english: ['pension', 'social security', 'contributions'],
    chinese: {
      社保: 'she bao',
      社保查询: 'she bao cha xun',
      社会保险: 'she hui bao xian',
      养老保险: 'yang lao bao xian',
    },
  },
  medicalInsurance: {
    english: ['health insurance', 'medical balance', 'medical spending'],
    chinese: {
      医保: 'yi bao',
      医保余额: 'yi bao yu e',
      医疗保险: 'yi liao bao xian',
    },
  },
  providentFund: {
    english: ['housing fund'],
    chinese: {公积金: 'gong ji jin', 住房公积金: 'zhu fang gong ji jin'},
  },
  violations: {
    english: ['fines', 'tickets', 'penalty points'],
    chinese: {
      违章: 'wei zhang',
      违章查询: 'wei zhang cha xun',
      交通违法: 'jiao tong wei fa',
      罚款: 'fa kuan',
    },
  },
  vehicles: {
    english: ['cars', 'number plate'],
    chinese: {我的车辆: 'wo de che liang', 车牌: 'che pai'},
  },
  records: {english: [], chinese: {社保医保: 'she bao yi bao'}},
  bills: {
    english: ['utilities'],
    chinese: {生活缴费: 'sheng huo jiao fei', 交费: 'jiao fei'},
  },
  waterBill: {english: ['pay water'], chinese: {水费: 'shui fei'}},
  gasBill: {
    english: ['pay natural gas'],
    chinese: {燃气费: 'ran qi fei', 天然气: 'tian ran qi', 煤气: 'mei qi'},
  },
  cableBill: {
    english: ['pay television'],
    chinese: {有线电视: 'you xian dian shi', 电视费: 'dian shi fei'},
  },
  mobileTopUp: {
    english: ['pay phone bill', 'recharge'],
    chinese: {
      话费: 'hua fei',
      话费充值: 'hua fei chong zhi',
      手机充值: 'shou ji chong zhi',
    },
  },
  billAccounts: {
    english: [],
    chinese: {缴费账户: 'jiao fei zhang hu', 户号: 'hu hao'},
  },
  paymentHistory: {
    english: ['receipts', 'refunds'],
    chinese: {
      缴费记录: 'jiao fei ji lu',
      支付记录: 'zhi fu ji lu',
      收据: 'shou ju',
      凭证: 'ping zheng',
      退款: 'tui kuan',
    },
  },
  buses: {
    english: ['bus stops', 'bus arrivals', 'timetable'],
    chinese: {
      公交: 'gong jiao',
      公交到站: 'gong jiao dao zhan',
      附近车站: 'fu jin che zhan',
    },
  },
  elderMode: {
    english: ['senior mode', 'elderly', 'easy mode', 'accessibility'],
    chinese: {
      长辈版: 'zhang bei ban',
      关爱版: 'guan ai ban',
      关怀版: 'guan huai ban',
      亲情版: 'qin qing ban',
      大字版: 'da zi ban',
      长辈模式: 'zhang bei mo shi',
      老年模式: 'lao nian mo shi',
    },
  },
  textSize: {
    english: ['font size', 'larger text', 'display', 'dark theme'],
    chinese: {
      字体大小: 'zi ti da xiao',
      字体: 'zi ti',
      字号: 'zi hao',
      深色模式: 'shen se mo shi',
    },
  },
  notifications: {
    english: ['inbox', 'messages', 'alerts'],
    chinese: {消息通知: 'xiao xi tong zhi'},
  },
  verification: {
    english: ['face check', 'real name', 'verification'],
    chinese: {实名认证: 'shi ming ren zheng', 人脸识别: 'ren lian shi bie'},
  },
  settings: {
    english: ['language', 'English', 'Chinese', 'sign out', 'log out'],
    chinese: {
      账号与设置: 'zhang hao yu she zhi',
      语言: 'yu yan',
      中文: 'zhong wen',
      退出登录: 'tui chu deng lu',
    },
  },
  emailReceipts: {
    english: ['email address'],
    chinese: {邮件收据: 'you jian shou ju', 邮箱: 'you xiang'},
  },
  privacy: {
    english: ['consents', 'access log', 'export my data'],
    chinese: {
      隐私: 'yin si',
      授权: 'shou quan',
      导出个人信息: 'dao chu ge ren xin xi',
    },
  },
  deleteAccount: {
    english: ['close account'],
    chinese: {注销账号: 'zhu xiao zhang hao'},
  },
  about: {
    english: ['help', 'contact', 'version'],
    chinese: {
      关于与热线: 'guan yu yu re xian',
      客服: 'ke fu',
      帮助: 'bang zhu',
      版本: 'ban ben',
    },
  },
};
