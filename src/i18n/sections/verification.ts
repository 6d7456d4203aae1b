import { defineSection } from '../defineSection';

export const verification = defineSection({
  en: {
    title: 'Disposed quantities for subsidy',
    rule: 'Verified means no open anomaly. An arrival note is not one.',
    verified: 'Verified',
    pending: 'Being checked',
    review: 'Needs review',
    rejected: 'Rejected',
    byPlant: 'By plant',
    byUnit: 'By unit',
    nothingDisposed: 'Nothing was disposed of in this period.',
  },
  zh: {
    title: '补贴核算数量',
    rule: '没有待核处异常即为已核实，到场说明不算异常。',
    verified: '已核实',
    pending: '核验中',
    review: '待核处',
    rejected: '不予认定',
    byPlant: '按处理厂',
    byUnit: '按区划',
    nothingDisposed: '该时段没有已处理的工单。',
  },
});
