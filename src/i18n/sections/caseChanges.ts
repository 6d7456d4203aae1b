import { defineSection } from '../defineSection';

export const caseChanges = defineSection({
  en: {
    cancellation: 'Case cancelled',
    reassignment: 'Case given to another collector',
    vehicle: 'Vehicle changed',
    pin: 'The farm’s pin has moved',
    report: 'Case details changed',
    followUp: 'An earlier collector has these animals',
  },
  zh: {
    cancellation: '工单已取消',
    reassignment: '工单已改派他人',
    vehicle: '车辆已更换',
    pin: '收集点位置已变更',
    report: '工单信息已修改',
    followUp: '原收集员已装车并创建续办工单',
  },
});
