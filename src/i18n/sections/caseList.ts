import { defineSection } from '../defineSection';

export const caseList = defineSection({
  en: {
    searchPlaceholder: 'Search village, reporter or case no.',
    statusFilter: 'Status',
    all: 'All',
    newestFirst: 'Newest first',
    newCase: 'New case',
    newAssignment: 'New case assigned',
    unread: 'New assignment',
    notAccepted: 'Not accepted yet',
    empty: 'No cases yet',
    emptyHint: {
      collector: 'New cases in {{region}} appear here. Tap + to add a walk-in report.',
      dispatcher: 'Tap + to log a farmer’s call.',
    },
    noMatch: 'No matching cases',
    noMatchHint: 'Try another word or another status.',
    showAll: 'Show all cases',
    moreFailed: 'Could not load more. Retry',
  },
  zh: {
    searchPlaceholder: '搜索村名、上报人或工单号',
    statusFilter: '状态',
    all: '全部',
    newestFirst: '最新在前',
    newCase: '新建工单',
    newAssignment: '收到新派单',
    unread: '新派单',
    notAccepted: '尚未接单',
    empty: '暂无工单',
    emptyHint: {
      collector: '{{region}}的新工单会显示在这里。点按 + 登记现场上报。',
      dispatcher: '点按 + 登记养殖户来电。',
    },
    noMatch: '没有符合条件的工单',
    noMatchHint: '请更换关键词或状态。',
    showAll: '查看全部工单',
    moreFailed: '未能加载更多，重试',
  },
});
