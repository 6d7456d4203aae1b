import { defineSection } from '../defineSection';

export const caseCode = defineSection({
  en: {
    title: 'Case code',
    instruction: 'Show this code at the plant',
    instructionDetail: 'The operator scans it to open the receipt. It works without signal.',
    scanTitle: 'Scan case code',
    scanHint: 'Hold the collector’s code in the frame',
    notACaseCode: 'That is not a case code.',
    scanHelp: 'The collector opens the case and taps the code button at the top right.',
    chooseFromList: 'Choose from the list',
  },
  zh: {
    title: '工单码',
    instruction: '请向处理厂出示此码',
    instructionDetail: '操作员扫码登记接收，无需联网。',
    scanTitle: '扫描工单码',
    scanHint: '将收集员的工单码对准框内',
    notACaseCode: '这不是工单码。',
    scanHelp: '请收集员打开工单，点按右上角的工单码按钮。',
    chooseFromList: '从列表中选择',
  },
});
