// Two earlier days in Wuxue, on which the checks raise each kind of disagreement twice.
import { type CaseBuilder, type CasePlan, PLANT_POSITION } from './caseBuilder';
import { Drive } from './drive';
import { deliverToPlant, farms, getShiftStart, visitFarms } from './workingDays';

const HOUR_MS = 3_600_000;
const CALL_INDEX = 0;
const DISPOSAL_INDEX = 5;
const MARKET = { lat: 30.13, lng: 115.47 };

const pigs = { status: 'disposed', reportedHead: 2, estimatedWeightKg: 180 } as const;

function shiftStepTime(plan: CasePlan, stepIndex: number, hours: number): CasePlan {
  const stepTimes = plan.stepTimes?.map((time, index) => (index === stepIndex ? time + hours * HOUR_MS : time));
  return { ...plan, stepTimes };
}

/** The track is honest, and the records disagree with each other. */
function seedSuspectRecords(builder: CaseBuilder): Promise<unknown> {
  const { collector, plant } = builder;
  const drive = new Drive(PLANT_POSITION, getShiftStart(3));
  const plans = visitFarms(drive, [
    { ...farms.huda, ...pigs, reporterPhone: collector.user.phone, tagNos: ['WX260417', 'WX260418'] },
    { ...farms.huda, ...pigs, reporterPhone: plant.user.phone },
    { ...farms.yangpu, ...pigs, tagNos: ['142118200031101', '242118200031102'] },
    { ...farms.yangpu, ...pigs, reportedHead: 10, estimatedWeightKg: 940, inspectedSpecies: 'other' },
    { ...farms.luhe, ...pigs, tagNos: ['WX260417A', '142118200031103'] },
    { ...farms.luhe, ...pigs, tagNos: ['1421182OOO31101', '142118200031104'] },
    { ...farms.wanglong, ...pigs, predecessor: { username: 'zhao.lei', head: 5 } },
    { ...farms.wanglong, ...pigs, predecessor: { username: 'he.jun', head: 3 } },
    { ...farms.jiajia, ...pigs, photoPosition: MARKET },
  ]);
  return builder.buildTrips(drive.points, deliverToPlant(drive, plans));
}

/** The records disagree with the track. */
function seedSuspectTrips(builder: CaseBuilder): Promise<unknown> {
  const drive = new Drive(PLANT_POSITION, getShiftStart(2));
  const visitTwice = (farm: typeof farms.huda): CasePlan[] =>
    visitFarms(
      drive,
      [farm, farm].map((each) => ({ ...each, ...pigs })),
    );

  const typedAtGate = deliverToPlant(drive, visitFarms(drive, [{ ...farms.liuchang, ...pigs, ...PLANT_POSITION }]));
  const [lateCall, earlyDisposal] = deliverToPlant(drive, visitTwice(farms.jiajia));
  const misdated = [shiftStepTime(lateCall!, CALL_INDEX, 3), shiftStepTime(earlyDisposal!, DISPOSAL_INDEX, -26)];

  const parked = visitTwice(farms.jiajia);
  drive.driveTo(MARKET);
  drive.idleFor(125);
  const stopped = deliverToPlant(drive, parked);

  const diverted = deliverToPlant(drive, visitTwice(farms.huda), { lat: 29.97, lng: 115.56 });
  return builder.buildTrips(drive.points, [...typedAtGate, ...misdated, ...stopped, ...diverted]);
}

export async function seedSuspectCases(builder: CaseBuilder): Promise<void> {
  await seedSuspectRecords(builder);
  await seedSuspectTrips(builder);
}
