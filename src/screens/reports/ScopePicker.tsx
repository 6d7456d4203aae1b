import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { ErrorState } from '@/components/EmptyState';
import { FullScreenModal } from '@/components/FullScreenModal';
import { Header } from '@/components/Header';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { formatRegion } from '@/format/caseText';
import { useRead } from '@/screens/shared/useRead';
import { reads } from '@/services/reads';
import { useUser } from '@/services/ServicesContext';
import type { Region } from '@/types/api';

interface ScopePickerProps {
  scopePath: Region[];
  onPick: (path: Region[]) => void;
  onClose: () => void;
}

/** Browses from the user's own region down to its counties. */
export function ScopePicker({ scopePath, onPick, onClose }: ScopePickerProps): ReactNode {
  const { t } = useTranslation();
  const { regionId } = useUser();
  const { result: regions, isLoading, failure, reload } = useRead(reads.listUpperRegions, regionId);
  const [path, setPath] = useState(scopePath.slice(0, 1));
  const parent = path.at(-1);
  const selectedId = scopePath.at(-1)?.id;
  const goBack = path.length > 1 ? () => setPath(path.slice(0, -1)) : onClose;
  const name = parent && formatRegion(parent);

  return (
    <FullScreenModal title={t('reports.chooseScope')} onClose={goBack}>
      <Screen
        header={
          <Header title={t('reports.chooseScope')} subtitle={path.map(formatRegion).join(' › ')} onBack={goBack} />
        }
        footer={<Button label={t('reports.wholeArea', { name })} onPress={() => onPick(path)} />}
        hasBanner={false}
      >
        {isLoading && <Skeleton />}
        {failure && <ErrorState failure={failure} onRetry={reload} />}
        <View>
          {parent?.level === 'county' && (
            <Row isFlush title={formatRegion(parent)} isSelected onPress={() => onPick(path)} />
          )}
          {regions
            ?.filter(({ parentId }) => parentId === parent?.id)
            .map((region) =>
              region.level === 'county' ? (
                <Row
                  isFlush
                  key={region.id}
                  title={formatRegion(region)}
                  isSelected={region.id === selectedId}
                  onPress={() => onPick([...path, region])}
                />
              ) : (
                <Row isFlush key={region.id} title={formatRegion(region)} onPress={() => setPath([...path, region])} />
              ),
            )}
        </View>
      </Screen>
    </FullScreenModal>
  );
}
