import { defineSection } from '../defineSection';

export const disinfection = defineSection({
  en: {
    retaken: 'Taken again',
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
    retaken: '已重拍',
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
