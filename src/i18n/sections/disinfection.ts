import { defineSection } from '../defineSection';

export const disinfection = defineSection({
  en: {
    unusedPhoto: 'Not used in a disinfection record',
    usualAgents: 'Usual disinfectants',
    title: 'Disinfection',
    save: 'Save disinfection',
    saved: 'Disinfection saved',
    agents: {
      glutaraldehyde: 'Glutaraldehyde 2%',
      causticSoda: 'Caustic soda 2%',
      quicklime: 'Quicklime',
    },
  },
  zh: {
    unusedPhoto: '未用于消毒记录',
    usualAgents: '常用消毒剂',
    title: '消毒',
    save: '保存消毒记录',
    saved: '消毒记录已保存',
    agents: {
      glutaraldehyde: '2% 戊二醛',
      causticSoda: '2% 烧碱',
      quicklime: '生石灰',
    },
  },
});
