import { defineSection } from '../defineSection';

export const history = defineSection({
  en: {
    call: 'Call from {{reporter}} · logged by {{name}}',
    assignment: '{{name}} assigned {{collector}} · {{plate}}',
    selfAssignment: '{{name}} took the case · {{plate}}',
    reassigned: 'Reassigned',
    distanceFromPin: '{{distance}} from the pin',
    noPosition: 'no position',
    edited: {
      case: 'Case edited',
      inspection: 'Inspection edited',
      disinfection: 'Disinfection edited',
      ear_tag: 'Ear tag voided',
      photo: 'Photo voided',
    },
    change: '{{field}}: {{before}} → {{after}}',
    noValue: 'none',
    replacedPhoto: 'Photo replaced',
  },
  zh: {
    call: '{{reporter}}来电 · {{name}}登记',
    assignment: '{{name}}派给{{collector}} · {{plate}}',
    selfAssignment: '{{name}}自行接单 · {{plate}}',
    reassigned: '已改派',
    distanceFromPin: '距标记位置 {{distance}}',
    noPosition: '无定位',
    edited: {
      case: '工单已修改',
      inspection: '查勘记录已修改',
      disinfection: '消毒记录已修改',
      ear_tag: '耳标已作废',
      photo: '照片已作废',
    },
    change: '{{field}}：{{before}} → {{after}}',
    noValue: '无',
    replacedPhoto: '照片已更换',
  },
});
