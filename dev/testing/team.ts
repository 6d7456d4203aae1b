import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { ApiError } from '@/api/ApiError';
import { listValidTags } from '@/domain/caseFacts';
import { getPosition } from '@/domain/distance';
import { selectServerCopies } from '@/store/cases';
import { selectSubjectItems } from '@/store/outbox';
import { selectUser } from '@/store/session';
import type { Case, CaseEdit, CaseStatus, Transition } from '@/types/api';
import { planResolution } from '@/writes/conflict';
import { planFollowUp } from '@/writes/followUp';
import { buildMoveWrite } from '@/writes/kinds/moves';
import { buildReceiptWrite } from '@/writes/kinds/receipt';
import { buildCaseEditWrite } from '@/writes/kinds/report';

import { PROJECT_ROOT } from '../environment/paths';
import { TestPhone } from './phone';
import { type SignalProxy, startSignalProxy } from './signal';
import { buildCaseCreation, buildEvidence, buildReceipt } from './writes';

const PICTURE = readFileSync(path.join(PROJECT_ROOT, 'dev/seed/pictures/site.jpg'));

/** A phone on the Go server, with a signal of its own. Its methods make the writes that the screens make. */
export class TeamPhone extends TestPhone {
  constructor(readonly signal: SignalProxy) {
    super(signal.url);
  }

  get user() {
    return this.select(selectUser)!;
  }

  /** Returns the case as the screens show it, and throws if the phone does not have it. */
  getCase(caseId: string): Case {
    const record = this.findCase(caseId);
    if (!record) throw new Error(`case ${caseId} is not on the phone`);
    return record;
  }

  getServerCopy(caseId: string): Case {
    return this.select(selectServerCopies)[caseId]!;
  }

  listCaseItems(caseId: string) {
    return this.select((state) => selectSubjectItems(state, caseId));
  }

  goOffline() {
    this.signal.setState('off');
  }

  /** Goes online, and resolves once the cache is current and every remaining item needs the user. */
  async sync() {
    this.signal.setState('on');
    await this.drainOutbox();
    await this.fetchChanges();
    await this.userServices.outbox.reconcileConflicts();
    await this.drainOutbox();
  }

  /** A request fails if it takes a connection that the proxy cut while the phone had no signal. */
  private fetchChanges(): Promise<void> {
    return this.userServices.caseSync.syncChanges().catch((error: unknown) => {
      if (error instanceof ApiError && error.isOffline) return this.fetchChanges();
      throw error;
    });
  }

  editReport(caseId: string, changes: Omit<CaseEdit, 'version'>) {
    return this.addWrites(caseId, buildCaseEditWrite(this.getCase(caseId), changes));
  }

  /** Resolves to the move's time. An arrival is at the pin that the phone shows. */
  async moveCase(caseId: string, toStatus: CaseStatus, fields: Partial<Transition> = {}) {
    const record = this.getCase(caseId);
    const move = { toStatus, at: new Date().toISOString(), ...getPosition(record), ...fields };
    await this.addWrites(caseId, buildMoveWrite(record, move));
    return move.at;
  }

  assignCase(caseId: string, collectorId: string, vehicleId = `vehicle-${collectorId}`) {
    const { status } = this.getCase(caseId);
    const reason = status === 'new' ? undefined : 'Nearer';
    return this.moveCase(caseId, status === 'new' ? 'assigned' : status, { collectorId, vehicleId, reason });
  }

  cancelCase(caseId: string) {
    return this.moveCase(caseId, 'cancelled', { reason: 'Reported twice' });
  }

  /** Resolves to the time of Collect. */
  async collectLoad(caseId: string, tagNo?: string) {
    await this.moveCase(caseId, 'on_site');
    await this.addWrites(caseId, ...buildEvidence(caseId, tagNo));
    return this.moveCase(caseId, 'collected');
  }

  async receiveLoad(caseId: string, receivedWeightKg = 500) {
    const record = this.getCase(caseId);
    const tagNos = listValidTags(record).map(({ tagNo }) => tagNo);
    if (record.status === 'collected') await this.moveCase(caseId, 'delivered');
    await this.addWrites(
      caseId,
      buildReceiptWrite(record, { ...buildReceipt(caseId, 0).body, tagNos, receivedWeightKg }),
    );
  }

  planResolution(caseId: string, choice: 'server' | 'mine') {
    return planResolution(choice, this.getServerCopy(caseId), this.listCaseItems(caseId), this.user);
  }

  resolveConflict(caseId: string, choice: 'server' | 'mine') {
    return this.userServices.outbox.resolveConflict(this.planResolution(caseId, choice));
  }

  /** Resolves to the id of the follow-up case. */
  async createFollowUp(caseId: string) {
    const id = randomUUID();
    const followUp = { id, original: this.getServerCopy(caseId), items: this.listCaseItems(caseId), user: this.user };
    const { writes, replacedItems } = planFollowUp(followUp);
    await this.addWrites(id, ...writes);
    await this.userServices.outbox.discard(...replacedItems.map((item) => item.id));
    return id;
  }

  protected override buildPhotoFile(): Blob {
    // Bytes after the end of the image change its SHA-256, and decoders ignore them.
    return new Blob([PICTURE, randomUUID()], { type: 'image/jpeg' });
  }
}

/** The staff of one county, each on a phone of their own. */
export interface Team {
  dispatcher: TeamPhone;
  openPhone: (username: string) => Promise<TeamPhone>;
  /** Resolves to the id of a case that the server has, and that is assigned to collectorId if that is given. */
  createCase: (collectorId?: string) => Promise<string>;
  fetchCase: (caseId: string) => Promise<Case>;
  stop: () => Promise<void>;
}

export async function startTeam(serverUrl: string): Promise<Team> {
  const phones: TeamPhone[] = [];

  async function openPhone(username: string) {
    const phone = new TeamPhone(await startSignalProxy(serverUrl));
    phones.push(phone);
    await phone.services.start();
    await phone.signIn(username);
    return phone;
  }

  const [dispatcher, supervisor] = await Promise.all([openPhone('dispatcher'), openPhone('county')]);
  return {
    dispatcher,
    openPhone,
    fetchCase: (caseId) => supervisor.userServices.api.get('/cases/{id}', { path: { id: caseId } }),

    async createCase(collectorId) {
      const caseId = randomUUID();
      await dispatcher.addWrites(caseId, buildCaseCreation(caseId));
      if (collectorId) await dispatcher.assignCase(caseId, collectorId);
      await dispatcher.sync();
      return caseId;
    },

    async stop() {
      phones.forEach((phone) => phone.kill());
      await Promise.all(phones.map(({ signal }) => signal.stop()));
    },
  };
}
