import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordList } from '@/components/composite/RecordList';
import { EmptyPlaceholder } from '@/components/feedback/EmptyPlaceholder';
import { Screen } from '@/components/layout/Screen';
import type { HeaderAction } from '@/components/layout/ScreenHeader';
import { useCatalog } from '@/features/forms/hooks/useLogbook';
import { FirstSyncPlaceholder } from '@/features/sync/components/FirstSyncPlaceholder';
import { SyncBanner } from '@/features/sync/components/SyncBanner';
import type { ScreenProps } from '@/navigation/types';
import { useStudentData } from '@/providers/studentDataContext';

import { OwnReportRow } from '../components/OwnReportRow';
import { useOwnReports } from '../hooks/useOwnReports';

export function HelpScreen({ navigation }: ScreenProps<'Help'>): ReactElement {
  const { t } = useTranslation();
  const { syncEngine } = useStudentData();
  const reports = useOwnReports();
  const hasCatalog = useCatalog() !== null;
  const reportAction: HeaderAction = {
    icon: 'add',
    label: t('help.report'),
    onPress: () => navigation.navigate('ProblemReportForm'),
  };
  return (
    <Screen title={t('help.title')} subtitle={t('help.subtitle')} primaryAction={reportAction}>
      <RecordList
        header={<SyncBanner />}
        sections={[{ title: t('help.yourReports'), items: reports }]}
        getKey={({ id }) => id}
        renderRow={(report) => <OwnReportRow report={report} />}
        onRefresh={() => syncEngine.synchronize()}
        placeholder={
          hasCatalog ? (
            <EmptyPlaceholder
              icon="help-buoy-outline"
              title={t('help.empty.title')}
              message={t('help.empty.message')}
            />
          ) : (
            <FirstSyncPlaceholder />
          )
        }
      />
    </Screen>
  );
}
