import { defineSection } from '../defineSection';

export const tracking = defineSection({
  en: {
    sharing: 'Location is shared',
    sharingDetail: 'The county office sees this vehicle until its cases are delivered.',
    unavailable: 'Location is not shared',
    unavailableDetail: 'The office sees your vehicle as offline. Tap to fix.',
    interrupted: 'Location sharing was interrupted',
    interruptedDetail: 'No position from {{from}} to {{to}}',
    batteryTitle: 'Keep ClearHerd running',
    batteryAndroid:
      'Check that the phone’s location is switched on. Then, in Settings, open Battery and choose Unrestricted (on some phones: No restrictions), and allow Autostart. Otherwise the phone stops ClearHerd to save power, and the trip shows a gap.',
    batteryIos:
      'Check that Location Services are on. Then, in Settings, set Location to Always, and turn Low Power Mode off. Do not swipe ClearHerd away during a trip.',
    understood: 'Got it',
  },
  zh: {
    sharing: '正在共享位置',
    sharingDetail: '工单送达前，县级主管部门可以看到本车位置。',
    unavailable: '位置未共享',
    unavailableDetail: '您的车辆显示为离线，点按处理。',
    interrupted: '位置共享曾中断',
    interruptedDetail: '{{from}} 至 {{to}} 无定位记录',
    batteryTitle: '请让清牧保持运行',
    batteryAndroid:
      '请确认手机已开启定位。然后在设置中打开“电池”，选择“无限制”，并允许“自启动”。否则手机会为省电而关闭清牧，行程中将出现轨迹中断。',
    batteryIos: '请确认已开启定位服务。然后在设置中将位置设为“始终”，并关闭低电量模式。运输途中请勿上滑关闭清牧。',
    understood: '知道了',
  },
});
