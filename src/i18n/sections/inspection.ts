import { defineSection } from '../defineSection';

export const inspection = defineSection({
  en: {
    weightQuestion: 'Is this right?',
    correctWeight: 'Correct it',
    keepWeight: 'It is right',
    estimate: 'About {{weight}}',
    title: 'Inspection',
    save: 'Save inspection',
    saved: 'Inspection saved',
    photoRule: 'At least 1 carcass and 1 site',
    notes: 'Notes (optional)',
  },
  zh: {
    weightQuestion: '重量是否正确？',
    correctWeight: '返回修改',
    keepWeight: '确认无误',
    estimate: '约 {{weight}}',
    title: '查勘',
    save: '保存查勘记录',
    saved: '查勘记录已保存',
    photoRule: '尸体和现场照片至少各 1 张',
    notes: '备注（选填）',
  },
});
