import { defineSection } from '../defineSection';

export const arrive = defineSection({
  en: {
    action: 'Arrive',
    locating: 'Finding your position…',
    distant: 'You are {{distance}} from the pin',
    noPosition: 'Your position is not available',
    reasonNeeded: 'An arrival that is not within 500 m of the pin needs a reason. The supervisor sees it as a note.',
    reasons: {
      wrongPin: 'The pin is wrong',
      handover: 'Met on the road',
      noSignal: 'No GPS signal',
    },
  },
  zh: {
    action: '到场',
    locating: '正在定位…',
    distant: '您距标记位置 {{distance}}',
    noPosition: '无法获取您的位置',
    reasonNeeded: '无法确认在标记位置 500 米以内时需填写原因，监管员可以看到这条说明。',
    reasons: {
      wrongPin: '标记位置不准',
      handover: '在路口交接',
      noSignal: '没有定位信号',
    },
  },
});
