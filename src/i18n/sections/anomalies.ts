import { defineSection } from '../defineSection';

export const anomalies = defineSection({
  en: {
    type: {
      weight_gap: 'Weight gap',
      head_gap: 'Head count gap',
      tag_duplicate: 'Duplicate tag',
      route_gap: 'Route gap',
      late_delivery: 'Late delivery',
    },
    distantArrival: 'Arrival note',
    weightLess: 'Received {{received}}, inspected {{inspected}}: {{percent}} less',
    weightMore: 'Received {{received}}, inspected {{inspected}}: {{percent}} more',
    head: 'Received {{received}} head, inspected {{inspected}}',
    duplicateTag: '{{tagNo}} was refused: it is on another case',
    duplicateTagOfCase: '{{tagNo}} was refused: it is on case {{caseNo}}',
    transit: '{{hours}} h {{minutes}} min on the vehicle; the limit is 24 h',
  },
  zh: {
    type: {
      weight_gap: '重量不符',
      head_gap: '数量不符',
      tag_duplicate: '耳标重复',
      route_gap: '轨迹中断',
      late_delivery: '送达超时',
    },
    distantArrival: '到场说明',
    weightLess: '实收 {{received}}，查勘 {{inspected}}，少 {{percent}}',
    weightMore: '实收 {{received}}，查勘 {{inspected}}，多 {{percent}}',
    head: '实收 {{received}} 头(只)，查勘 {{inspected}} 头(只)',
    duplicateTag: '{{tagNo}} 已登记在其他工单，已拒绝',
    duplicateTagOfCase: '{{tagNo}} 已登记在工单 {{caseNo}}，已拒绝',
    transit: '在车上 {{hours}} 小时 {{minutes}} 分钟，限时 24 小时',
  },
});
