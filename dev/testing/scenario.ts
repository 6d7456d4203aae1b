import { randomUUID } from 'node:crypto';

import type { Case } from '@/types/api';
import type { Write } from '@/writes/kinds';

import { type ApiStandIn, startApiStandIn } from '../stand-ins/api';
import { type Username, users } from '../stand-ins/api/organisation';
import { TestPhone } from './phone';
import { buildArrival, buildAssignment, buildCaseCreation, buildEvidence, buildTransition } from './writes';

/** An API stand-in and one phone. Other users act on the stand-in directly. */
export interface Scenario {
  api: ApiStandIn;
  phone: TestPhone;
  getServerCase: (caseId: string) => Case;
  writeAs: (username: Username, caseId: string, write: Write) => Case;
  /** Creates a case on the server, for `collector`, and waits until the phone has it. */
  seedCase: (status: 'new' | 'assigned' | 'on_site' | 'collected') => Promise<Case>;
  /** Returns the status of each request on route so far, and undefined for one that was lost. */
  listStatuses: (route: string) => (number | undefined)[];
  stop: () => Promise<void>;
}

/** Starts a scenario in which username is signed in on the phone. */
export async function startScenario(username: Username = 'collector'): Promise<Scenario> {
  const api = await startApiStandIn();
  const phone = new TestPhone(api.url);
  await phone.services.start();
  await phone.signIn(username);

  const getServerCase: Scenario['getServerCase'] = (caseId) => api.cases.getCase(users.dispatcher, caseId);
  const writeAs: Scenario['writeAs'] = (author, caseId, write) => api.cases.commitWrite(users[author], caseId, write);

  return {
    api,
    phone,
    getServerCase,
    writeAs,
    listStatuses: (route) => api.requests.filter((request) => request.route === route).map(({ status }) => status),

    async seedCase(status) {
      const caseId = randomUUID();
      writeAs('dispatcher', caseId, buildCaseCreation(caseId));
      if (status !== 'new') writeAs('dispatcher', caseId, buildAssignment(1));
      if (status === 'on_site' || status === 'collected') writeAs('collector', caseId, buildArrival(2));
      if (status === 'collected') {
        for (const write of [...buildEvidence(caseId), buildTransition(3, 'collected')])
          writeAs('collector', caseId, write);
      }
      await phone.userServices.caseSync.syncChanges();
      return getServerCase(caseId);
    },

    async stop() {
      phone.kill();
      await api.stop();
    },
  };
}
