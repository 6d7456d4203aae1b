import { defineSection } from '../defineSection';

export const visit = defineSection({
  en: {
    title: 'Same visit',
    addSpecies: 'Add another species',
    explanation: 'It gets a case of its own, with this arrival, site photo and disinfection.',
    blocked: 'Finish the site first',
    blockedDetail: 'The new case shares this one’s site evidence. Still needed: {{missing}}.',
    save: 'Save and inspect',
    saved: 'Case added to this visit',
  },
  zh: {
    title: '同一次到场',
    addSpecies: '添加其他畜种',
    explanation: '将另建一个工单，沿用本次的到场记录、现场照片和消毒记录。',
    blocked: '请先完成现场记录',
    blockedDetail: '新工单要沿用本工单的现场证据。还需：{{missing}}。',
    save: '保存并查勘',
    saved: '已添加到本次到场',
  },
});
