import { defineSection } from '../defineSection';

export const inspection = defineSection({
  en: {
    estimate: 'About {{weight}}',
    title: 'Inspection',
    save: 'Save inspection',
    saved: 'Inspection saved',
    photoRule: 'At least 1 carcass and 1 site',
    notes: 'Notes (optional)',
  },
  zh: {
    estimate: '约 {{weight}}',
    title: '查勘',
    save: '保存查勘记录',
    saved: '查勘记录已保存',
    photoRule: '尸体和现场照片至少各 1 张',
    notes: '备注（选填）',
  },
});
