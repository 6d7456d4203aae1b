import { type ReactNode, useState } from 'react';

import { usePermission } from '@/screens/shared/usePermission';
import type { CameraPhotoKind } from '@/types/api';

import { CameraModal } from './CameraModal';

interface CameraOptions {
  caseId: string;
  kinds: CameraPhotoKind[];
  /** The camera stays open until each of these has been taken. */
  missingKinds?: CameraPhotoKind[];
  onPhotoAdded?: (photoId: string) => void;
}

interface CameraControl {
  openCamera: (kind: CameraPhotoKind) => Promise<void>;
  isBlocked: boolean;
  /** Render this. It is the camera, or the explanation of its permission. */
  cameraModal: ReactNode;
}

export function useCamera({ caseId, kinds, missingKinds = [], onPhotoAdded }: CameraOptions): CameraControl {
  const { status, ensurePermission, permissionModal } = usePermission('camera');
  const [kind, setKind] = useState<CameraPhotoKind>();

  async function openCamera(firstKind: CameraPhotoKind): Promise<void> {
    if (await ensurePermission()) setKind(firstKind);
  }

  function handlePhotoAdded(photoId: string): void {
    onPhotoAdded?.(photoId);
    setKind(missingKinds.find((missingKind) => missingKind !== kind));
  }

  const cameraModal = kind ? (
    <CameraModal
      caseId={caseId}
      kind={kind}
      kinds={kinds}
      onKindChange={setKind}
      onPhotoAdded={handlePhotoAdded}
      onClose={() => setKind(undefined)}
    />
  ) : (
    permissionModal
  );
  return { openCamera, isBlocked: status === 'blocked', cameraModal };
}
