import { defineSection } from '../defineSection';

export const conflict = defineSection({
  en: {
    title: 'Review conflict',
    notSaved: 'Your change was not saved',
    changedFirst: '{{name}} changed this case first.',
    choose: 'Choose which version to keep.',
    cannotApply: 'Your change no longer fits the case. Any evidence that you recorded is kept.',
    loadedAndCancelled:
      'The case was cancelled after you loaded the animals. A follow-up case takes them, with your evidence, on to the plant.',
    loadedAndReassigned:
      'The case was given to another collector after you loaded the animals. Call the dispatcher: once they cancel it, you can create a follow-up case here.',
    yours: 'Your change',
    server: 'Server copy',
    different: 'Different',
    keepServerCopy: 'Keep server copy',
    applyMine: 'Apply my change',
    createFollowUp: 'Create follow-up case',
    abandonQuestion: 'Drop your collection?',
    abandonDetail: 'The plant will not expect these animals. Do this only if they are not on your vehicle.',
    resolved: 'Nothing left to review',
    resolvedDetail: 'This change is no longer in conflict.',
  },
  zh: {
    title: '处理冲突',
    notSaved: '您的修改未保存',
    changedFirst: '{{name}}已先修改了此工单。',
    choose: '请选择保留哪个版本。',
    cannotApply: '您的修改已不适用于此工单，已有的取证记录仍会保留。',
    loadedAndCancelled: '您装车后此工单被取消。创建续办工单后，可沿用已有取证记录，继续送往处理厂。',
    loadedAndReassigned: '您装车后此工单被改派。请联系调度员，取消该工单后即可在这里创建续办工单。',
    yours: '您的修改',
    server: '服务器版本',
    different: '不一致',
    keepServerCopy: '保留服务器版本',
    applyMine: '使用我的修改',
    createFollowUp: '创建续办工单',
    abandonQuestion: '放弃本次收集记录？',
    abandonDetail: '处理厂将不会收到这批病死畜禽的记录。请确认车上没有这批病死畜禽后再放弃。',
    resolved: '冲突已处理',
    resolvedDetail: '这项修改已没有冲突。',
  },
});
