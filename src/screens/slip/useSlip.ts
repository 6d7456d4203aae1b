import { toString as renderQrCode } from 'qrcode';
import { useTranslation } from 'react-i18next';

import { useDevice } from '@/device/DeviceContext';
import { readThumbnailDataUri, shrinkPhoto } from '@/device/shrinkPhoto';
import type { Signature } from '@/domain/signature';
import { formatCaseNo } from '@/format/caseText';
import { listSlipPhotos } from '@/format/slipContent';
import { buildSlipHtml } from '@/format/slipHtml';
import { useUserServices } from '@/services/ServicesContext';
import type { Case, Photo, SignedFigures } from '@/types/api';
import { UNSYNCED_VERSION } from '@/writes/item';

interface Slip {
  saveSignature: (dataUri: string, figures: SignedFigures) => Promise<void>;
  printSlip: () => Promise<void>;
  shareSlip: () => Promise<void>;
}

export function useSlip(record: Case, signature: Signature | undefined): Slip {
  const { t } = useTranslation();
  const { photoFiles, printer } = useDevice();
  const { photos, slipImages } = useUserServices();

  function loadImage({ id, version }: Photo): Promise<string | undefined> {
    if (version !== UNSYNCED_VERSION) return slipImages.loadImage(id);
    // The upload can finish, and remove the file, at any moment.
    return photoFiles
      .getUri(id)
      .then(readThumbnailDataUri)
      .catch(() => slipImages.loadImage(id));
  }

  async function buildHtml(): Promise<string> {
    const slipPhotos = [...listSlipPhotos(record), signature?.photo].filter((photo) => photo !== undefined);
    const dataUrisByPhotoId = Object.fromEntries(
      await Promise.all(slipPhotos.map(async (photo) => [photo.id, await loadImage(photo)])),
    );
    return buildSlipHtml(record, signature, {
      dataUrisByPhotoId,
      caseCodeSvg: await renderQrCode(record.id, { type: 'svg', margin: 0 }),
    });
  }

  return {
    printSlip: async () => printer.printHtml(await buildHtml()),
    shareSlip: async () => printer.sharePdf(await buildHtml(), t('slip.fileName', { caseNo: formatCaseNo(record) })),

    async saveSignature(drawnUri, figures) {
      const dataUri = await readThumbnailDataUri(drawnUri);
      const photoId = await photos.addPhoto(record.id, 'signature', await shrinkPhoto(drawnUri), figures);
      await slipImages.keepSignature({ caseId: record.id, photoId, dataUri });
    },
  };
}
