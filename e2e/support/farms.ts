import type { CaseBuilder } from '../../dev/seed/caseBuilder';

const [FIRST_PHONE, SECOND_PHONE] = ['13871930001', '13871930002'];
const CALLERS = [
  { reporterName: 'Wang Jianguo', reporterPhone: FIRST_PHONE },
  { reporterName: 'Wang Jian Guo', reporterPhone: SECOND_PHONE },
  { reporterName: '王建国', reporterPhone: SECOND_PHONE },
];

/** One keeper's ten reports of three pigs. Each phone makes a farm, and the newest report is that of Wang Jianguo's. */
export async function reportTenTimes(api: CaseBuilder) {
  for (let index = 0; index < 10; index++) {
    await api.buildCase({ status: 'new', ageMinutes: 10 - index, ...CALLERS[index % CALLERS.length] });
  }
}
