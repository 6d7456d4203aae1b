import { defineSection } from '../defineSection';

export const caseForm = defineSection({
  en: {
    newTitle: 'New case',
    editTitle: 'Edit case',
    save: 'Save case',
    saved: 'Case saved',
    chooseVillage: 'Choose a village',
    knownFarm: 'Known farm',
    confirmedPosition: 'position confirmed on site',
    useFarm: 'Use',
    openCase: 'This number has an open case',
    broughtInHint: 'The animals are inspected at the plant',
  },
  zh: {
    newTitle: '新建工单',
    editTitle: '修改工单',
    save: '保存工单',
    saved: '工单已保存',
    chooseVillage: '选择所在村',
    knownFarm: '曾上报的养殖场户',
    confirmedPosition: '位置已现场核实',
    useFarm: '填入',
    openCase: '此号码已有未结工单',
    broughtInHint: '在处理厂查勘',
  },
});
