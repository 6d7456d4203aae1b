import { defineSection } from '../defineSection';

export const verification = defineSection({
  en: {
    title: 'Disposed quantities for subsidy',
    rule: 'Verified means that every check has run, and no anomaly is open or rejected.',
    detail: {
      verified: 'The records of this case agree.',
      pending: 'The checks on this case are still running.',
      review: 'A supervisor must decide on an anomaly first.',
      rejected: 'A supervisor has rejected this case for subsidy.',
    },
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
    rule: '全部核验完成，且没有待核处或不予认定的异常，即为已核实。',
    detail: {
      verified: '此工单的各项记录相互吻合。',
      pending: '此工单的核验尚未完成。',
      review: '有异常需监管员先行核处。',
      rejected: '监管员已决定此工单不予补贴。',
    },
    verified: '已核实',
    pending: '核验中',
    review: '待核处',
    rejected: '不予认定',
    byPlant: '按处理厂',
    byUnit: '按区划',
    nothingDisposed: '该时段没有已处理的工单。',
  },
});
