import { defineSection } from '../defineSection';

export const assign = defineSection({
  en: {
    title: 'Assign',
    reassignTitle: 'Reassign',
    confirm: 'Assign case',
    take: 'Take this case',
    vehicleTitle: 'Choose a vehicle',
    openCases_one: '{{count}} open case',
    openCases_other: '{{count}} open cases',
    noOpenCases: 'Free',
    noVehicle: 'No vehicle',
    driver: 'Driver {{name}}',
    noDriver: 'Spare vehicle',
    empty: 'No collector or vehicle',
    emptyHint: 'Ask the administrator to add them for this county.',
    reasons: {
      busy: 'Collector is busy',
      nearer: 'Another is nearer',
      breakdown: 'Vehicle broke down',
    },
  },
  zh: {
    title: '派单',
    reassignTitle: '改派',
    confirm: '确认派单',
    take: '自行接单',
    vehicleTitle: '选择车辆',
    openCases_other: '{{count}} 个未结工单',
    noOpenCases: '空闲',
    noVehicle: '无车辆',
    driver: '司机 {{name}}',
    noDriver: '备用车辆',
    empty: '没有收集员或车辆',
    emptyHint: '请联系管理员为本县添加。',
    reasons: {
      busy: '收集员任务已满',
      nearer: '其他人距离更近',
      breakdown: '车辆故障',
    },
  },
});
