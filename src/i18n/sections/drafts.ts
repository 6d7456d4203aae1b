import { defineSection } from '../defineSection';

export const drafts = defineSection({
  en: {
    title: 'Unsaved drafts',
    value: '{{field}}: {{value}}',
    newPhoto: 'New photo',
    discard: 'Discard draft: {{title}}',
    offerQuestion: 'Continue your unsaved changes?',
    typedAt: 'Last typed: {{time}}',
    continue: 'Continue',
    form: {
      newCase: 'Unsaved case',
      editCase: 'Unsaved case edit',
      editFarm: 'Unsaved farm edit',
      addSpecies: 'Unsaved other species',
      assign: 'Unsaved assignment',
      inspection: 'Unsaved inspection',
      disinfection: 'Unsaved disinfection',
      receipt: 'Unsaved receipt',
      reason: 'Unsaved note',
    },
  },
  zh: {
    title: '未保存的草稿',
    value: '{{field}}：{{value}}',
    newPhoto: '新照片',
    discard: '放弃草稿：{{title}}',
    offerQuestion: '继续上次未保存的修改？',
    typedAt: '上次填写：{{time}}',
    continue: '继续',
    form: {
      newCase: '工单草稿',
      editCase: '工单修改草稿',
      editFarm: '养殖场户修改草稿',
      addSpecies: '未保存的其他畜种',
      assign: '派单草稿',
      inspection: '查勘草稿',
      disinfection: '消毒草稿',
      receipt: '接收草稿',
      reason: '说明草稿',
    },
  },
});
