import type { AxiosRequestConfig } from 'axios';

import type { UploadPart } from '@/device/types';
import type { CaseWrite } from '@/domain/outbox/item';
import type { NewPhoto } from '@/types/api';

/** A photo of 400 kB needs far longer than other requests on a 2G signal. */
const UPLOAD_TIMEOUT_MS = 120_000;

export function buildWriteRequest(caseId: string, write: CaseWrite, file?: UploadPart): AxiosRequestConfig {
  const post = (url: string): AxiosRequestConfig => ({ method: 'POST', url, data: write.body });
  const patch = (url: string): AxiosRequestConfig => ({ method: 'PATCH', url, data: write.body });

  switch (write.type) {
    case 'createCase':
      return post('/cases');
    case 'editCase':
      return patch(`/cases/${caseId}`);
    case 'transitionCase':
      return post(`/cases/${caseId}/transition`);
    case 'acceptCase':
      return post(`/cases/${caseId}/acceptance`);
    case 'createReceipt':
      return post('/receipts');
    case 'createInspection':
      return post('/inspections');
    case 'editInspection':
      return patch(`/inspections/${write.recordId}`);
    case 'createEarTag':
      return post('/eartags');
    case 'voidEarTag':
      return patch(`/eartags/${write.recordId}`);
    case 'createDisinfection':
      return post('/disinfections');
    case 'editDisinfection':
      return patch(`/disinfections/${write.recordId}`);
    case 'voidPhoto':
      return patch(`/photos/${write.recordId}`);
    case 'flagCase':
      return post('/anomalies');
    case 'resolveAnomaly':
      return post(`/anomalies/${write.recordId}/resolution`);
    case 'createPhoto':
      return {
        ...post('/photos'),
        data: buildPhotoForm(write.body, file),
        // Without this, axios in React Native labels the form as URL-encoded. The platform adds the boundary.
        headers: { 'Content-Type': 'multipart/form-data' },
        timeout: UPLOAD_TIMEOUT_MS,
      };
  }
}

function buildPhotoForm(photo: NewPhoto, file: UploadPart | undefined): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(photo)) {
    if (value !== undefined) form.append(name, String(value));
  }
  // React Native's FormData also accepts a file descriptor, which the DOM types do not know.
  form.append('file', file as Blob);
  return form;
}
