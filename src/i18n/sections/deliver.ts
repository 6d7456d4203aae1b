import { defineSection } from '../defineSection';

export const deliver = defineSection({
  en: {
    title: 'Deliver',
    scope: 'What are you handing over?',
    wholeVehicle: 'The whole vehicle',
    oneCase: 'This case only',
    load: 'Load',
    cases: 'Cases',
    animals: 'Animals',
    weight: 'Weight',
    confirm_one: 'Deliver {{count}} case',
    confirm_other: 'Deliver {{count}} cases',
    saved: 'Delivered',
    noPlant: 'No plant serves this county. Ask the administrator to add one.',
  },
  zh: {
    title: '送达处理厂',
    scope: '本次交接哪些？',
    wholeVehicle: '整车交接',
    oneCase: '仅此工单',
    load: '车载工单',
    cases: '工单',
    animals: '数量',
    weight: '重量',
    confirm_other: '确认送达 {{count}} 单',
    saved: '已送达',
    noPlant: '本县还没有对应的处理厂，请联系管理员添加。',
  },
});
