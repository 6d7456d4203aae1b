import { randomUUID } from 'node:crypto';

import type { SystemEvent } from '@/device/types';
import { createServices, type Services } from '@/services';
import type { UserServices } from '@/services/userServices';
import type { RootState } from '@/store';
import { selectCase } from '@/store/cases';
import { selectItems, selectSchedule } from '@/store/outbox';
import type { Case, PhotoKind } from '@/types/api';
import type { OutboxItem } from '@/writes/item';
import type { Write } from '@/writes/kinds';

import { getCredentials } from './credentials';
import { createDeviceProcess, createPhoneState, type DeviceProcess, type PhoneState } from './memoryDevice';
import { waitUntil } from './waitUntil';

export const PHOTO_CONTENT = 'image bytes';

/** The app's real services on an in-memory device. */
export class TestPhone {
  readonly state: PhoneState = createPhoneState();
  services: Services;
  private process: DeviceProcess;

  constructor(private readonly apiUrl: string) {
    this.process = createDeviceProcess(this.state);
    this.services = createServices({ apiUrl, device: this.process.device });
  }

  get userServices(): UserServices {
    const userServices = this.services.session.getUserServices();
    if (!userServices) throw new Error('no user is signed in');
    return userServices;
  }

  select<Result>(selector: (state: RootState) => Result): Result {
    return selector(this.services.store.getState());
  }

  /** Returns the case as the screens show it. */
  findCase(caseId: string): Case | undefined {
    return this.select((state) => selectCase(state, caseId));
  }

  listItems(): OutboxItem[] {
    return this.select(selectItems);
  }

  /** Signs in and waits for the first sync. */
  async signIn(username: string): Promise<void> {
    await this.services.session.signIn(getCredentials(username));
    await this.userServices.caseSync.syncChanges();
  }

  /** Adds writes to the outbox, with a file for each photo among them. */
  addWrites(caseId: string, ...writes: Write[]): Promise<string[]> {
    for (const write of writes) {
      if (write.type === 'createPhoto') this.state.photoFiles.set(write.body.id, this.buildPhotoFile());
    }
    return this.userServices.outbox.add(caseId, ...writes);
  }

  /** Resolves to the photo's id. */
  takePhoto(caseId: string, kind: PhotoKind): Promise<string> {
    const temporaryUri = `file:///cache/${randomUUID()}.jpg`;
    this.state.temporaryFiles.set(temporaryUri, this.buildPhotoFile());
    return this.userServices.photos.addPhoto(caseId, kind, temporaryUri);
  }

  /** Ends every backoff delay at once until condition holds. */
  retryUntil(condition: () => unknown): Promise<void> {
    return waitUntil(() => {
      if (condition()) return true;
      this.userServices.outbox.skipBackoff();
      return false;
    });
  }

  /** Resolves once every remaining item needs the user. */
  drainOutbox(): Promise<void> {
    return this.retryUntil(() => this.select(selectSchedule).readyItems.length === 0);
  }

  emitSystemEvent(event: SystemEvent): void {
    this.process.emitSystemEvent(event);
  }

  kill(): void {
    this.process.kill();
    this.services.session.stop();
  }

  /** Kills the app and starts it again on the same storage. */
  async restart(): Promise<void> {
    this.kill();
    this.process = createDeviceProcess(this.state);
    this.services = createServices({ apiUrl: this.apiUrl, device: this.process.device });
    await this.services.start();
  }

  protected buildPhotoFile(): Blob {
    return new Blob([PHOTO_CONTENT], { type: 'image/jpeg' });
  }
}
