import { type ReactNode, useState } from 'react';

import { usePermission } from '@/screens/shared/usePermission';
import type { PhotoKind } from '@/types/api';

import { CameraModal } from './CameraModal';

interface CameraOptions {
  caseId: string;
  kinds: PhotoKind[];
  /** Returns the kind to take next, or nothing to close the camera. */
  onPhotoAdded?: (photoId: string, kind: PhotoKind) => PhotoKind | void;
}

interface CameraControl {
  openCamera: (kind: PhotoKind) => Promise<void>;
  isBlocked: boolean;
  /** Render this. It is the camera, or the explanation of its permission. */
  cameraModal: ReactNode;
}

export function useCamera({ caseId, kinds, onPhotoAdded }: CameraOptions): CameraControl {
  const { status, ensurePermission, permissionModal } = usePermission('camera');
  const [kind, setKind] = useState<PhotoKind>();

  async function openCamera(firstKind: PhotoKind): Promise<void> {
    if (await ensurePermission()) setKind(firstKind);
  }

  const cameraModal = kind ? (
    <CameraModal
      caseId={caseId}
      kind={kind}
      kinds={kinds}
      onKindChange={setKind}
      onPhotoAdded={(photoId) => setKind(onPhotoAdded?.(photoId, kind) ?? undefined)}
      onClose={() => setKind(undefined)}
    />
  ) : (
    permissionModal
  );
  return { openCamera, isBlocked: status === 'blocked', cameraModal };
}
