import { defineSection } from '../defineSection';

export const epidemic = defineSection({
  en: {
    title: 'Suspected epidemic',
    switchHint: 'Alerts the county’s dispatchers and supervisors at once.',
    caseNotice: 'Wear full protection, and disinfect the vehicle before the next farm.',
    reportCount_one: '{{count}} case with a suspected epidemic',
    reportCount_other: '{{count}} cases with a suspected epidemic',
  },
  zh: {
    title: '疑似疫情',
    switchHint: '将立即提醒本县调度员和监管员。',
    caseNotice: '请做好防护，前往下一户前须消毒车辆。',
    reportCount_other: '{{count}} 个工单疑似疫情',
  },
});
