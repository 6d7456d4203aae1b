import type { AxiosRequestConfig } from 'axios';

import type { UploadPart } from '@/device/types';
import type { OutboxItem } from '@/domain/outbox/item';
import type { Language } from '@/i18n';
import type {
  AnomalyList,
  AnomalyQuery,
  Case,
  CaseList,
  CaseQuery,
  Collector,
  Credentials,
  Dispatcher,
  PasswordChange,
  PhotoSize,
  Plant,
  Region,
  RegionLevel,
  Report,
  ReportQuery,
  Session,
  Settings,
  TraceList,
  TraceQuery,
  Track,
  TrackBatch,
  TrackQuery,
  User,
  Vehicle,
} from '@/types/api';

import { ApiError } from './ApiError';
import { createTransport, type TransportOptions } from './transport';
import { buildWriteRequest } from './writeRequest';

export const WORKBOOK_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
const EXPORT_TIMEOUT_MS = 180_000;

/** The case or record that a write created or changed. A receipt has no version. */
export interface WrittenRecord {
  id: string;
  version?: number;
}

interface ImageSource {
  uri: string;
  headers: Record<string, string>;
}

export interface ApiClient {
  signIn: (credentials: Credentials) => Promise<Session>;
  signOut: () => Promise<void>;
  changePassword: (change: PasswordChange) => Promise<void>;
  getCurrentUser: () => Promise<User>;
  getSettings: () => Promise<Settings>;
  /** Resolves to undefined if the regions still have etag. */
  listRegions: (rootId: string, etag?: string) => Promise<{ regions: Region[]; etag: string } | undefined>;
  listVehicles: () => Promise<Vehicle[]>;
  listCollectors: () => Promise<Collector[]>;
  listDispatchers: () => Promise<Dispatcher[]>;
  listPlants: () => Promise<Plant[]>;
  listCases: (query: CaseQuery) => Promise<CaseList>;
  getCase: (caseId: string) => Promise<Case>;
  sendItem: (item: OutboxItem, file?: UploadPart) => Promise<WrittenRecord>;
  uploadTrack: (batch: TrackBatch) => Promise<void>;
  getTrack: (query: TrackQuery) => Promise<Track>;
  traceCases: (query: TraceQuery) => Promise<TraceList>;
  getReport: (query: ReportQuery) => Promise<Report>;
  exportReport: (query: ReportQuery, language: Language) => Promise<Uint8Array>;
  listAnomalies: (query: AnomalyQuery) => Promise<AnomalyList>;
  /** Returns rootId and its descendants down to maxLevel. */
  listUpperRegions: (rootId: string, maxLevel: RegionLevel) => Promise<Region[]>;
  downloadThumbnail: (photoId: string) => Promise<Uint8Array>;
  getPhotoSource: (photoId: string, size: PhotoSize) => ImageSource;
}

export function createApiClient(options: TransportOptions): ApiClient {
  const sendRequest = createTransport(options);

  async function getJson<Body>(url: string, params?: object): Promise<Body> {
    return (await sendRequest<Body>({ url, params })).data;
  }

  async function getItems<Item>(url: string, params?: object): Promise<Item[]> {
    return (await getJson<{ items: Item[] }>(url, params)).items;
  }

  async function postJson<Body>(url: string, data?: object): Promise<Body> {
    return (await sendRequest<Body>({ method: 'POST', url, data })).data;
  }

  async function downloadFile(mimeType: string, config: AxiosRequestConfig): Promise<Uint8Array> {
    const { data, headers } = await sendRequest<ArrayBuffer>({ ...config, responseType: 'arraybuffer' });
    // Any other type is a Wi-Fi portal's page.
    if (headers['content-type'] !== mimeType) throw new ApiError({ code: 'unreachable' });
    return new Uint8Array(data);
  }

  return {
    signIn: (credentials) => postJson('/auth/login', credentials),
    signOut: () => postJson('/auth/logout'),
    changePassword: (change) => postJson('/auth/password', change),
    getCurrentUser: () => getJson('/auth/me'),
    getSettings: () => getJson('/settings'),
    listVehicles: () => getItems('/vehicles'),
    listCollectors: () => getItems('/collectors'),
    listDispatchers: () => getItems('/dispatchers'),
    listPlants: () => getItems('/plants'),
    listCases: (query) => getJson('/cases', { ...query, status: query.status?.join(',') }),
    getCase: (caseId) => getJson(`/cases/${caseId}`),
    getTrack: (query) => getJson('/tracks', query),
    traceCases: (query) => getJson('/trace', query),
    getReport: (query) => getJson('/reports', query),
    listAnomalies: (query) => getJson('/anomalies', query),
    listUpperRegions: (rootId, maxLevel) => getItems('/regions', { rootId, maxLevel }),

    async uploadTrack(batch) {
      const result = await postJson<object>('/tracks', batch);
      // The phone drops the points on success, so a Wi-Fi portal's JSON must not pass for it.
      if (!('acceptedCount' in result)) throw new ApiError({ code: 'unreachable' });
    },

    exportReport: (query, language) =>
      downloadFile(WORKBOOK_MIME_TYPE, {
        url: '/reports/export',
        params: { ...query, language },
        timeout: EXPORT_TIMEOUT_MS,
      }),

    downloadThumbnail: (photoId) =>
      downloadFile('image/jpeg', { url: `/photos/${photoId}`, params: { size: 'thumbnail' } }),

    async listRegions(rootId, etag) {
      const { status, data, headers } = await sendRequest<{ items: Region[] }>({
        url: '/regions',
        params: { rootId },
        headers: { 'If-None-Match': etag },
      });
      return status === 304 ? undefined : { regions: data.items, etag: String(headers.etag) };
    },

    async sendItem({ id, caseId, write }, file) {
      const request = buildWriteRequest(caseId, write, file);
      return (await sendRequest<WrittenRecord>({ ...request, headers: { ...request.headers, 'Idempotency-Key': id } }))
        .data;
    },

    getPhotoSource: (photoId, size) => ({
      uri: `${options.baseUrl}/photos/${photoId}?size=${size}`,
      headers: { Authorization: `Bearer ${options.getToken()}` },
    }),
  };
}
