import { defineSection } from '../defineSection';

export const villagePicker = defineSection({
  en: {
    title: 'Choose a village',
    searchPlaceholder: 'Chinese, pinyin or initials',
    recent: 'Recent',
    townships: 'By township',
    villageCount_one: '{{count}} village',
    villageCount_other: '{{count}} villages',
    noMatch: 'No village found',
    noMatchHint: 'Check the spelling, or browse by township.',
    empty: 'No villages',
    emptyHint: 'Ask the administrator to add this county’s villages.',
  },
  zh: {
    title: '选择所在村',
    searchPlaceholder: '输入村名、拼音或首字母',
    recent: '最近使用',
    townships: '按乡镇查找',
    villageCount_other: '{{count}} 个村',
    noMatch: '未找到该村',
    noMatchHint: '请检查输入，或按乡镇查找。',
    empty: '暂无村级数据',
    emptyHint: '请联系管理员添加本县的村。',
  },
});
