import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordList } from '@/components/composite/RecordList';
import { EmptyPlaceholder } from '@/components/feedback/EmptyPlaceholder';
import { Screen } from '@/components/layout/Screen';
import type { HeaderAction } from '@/components/layout/ScreenHeader';
import { SyncBanner } from '@/features/sync/components/SyncBanner';
import type { ScreenProps } from '@/navigation/types';
import { useStudentData } from '@/providers/studentDataContext';

import { OwnReportRow } from '../components/OwnReportRow';
import { useOwnReports } from '../hooks/useOwnReports';

export function HelpScreen({ navigation }: ScreenProps<'Help'>): ReactElement {
  const { t } = useTranslation();
  const { syncEngine } = useStudentData();
  const reports = useOwnReports();
  const reportAction: HeaderAction = {
    icon: 'add',
    label: t('help.report'),
    onPress: () => navigation.navigate('ProblemReportForm'),
  };
  return (
    <Screen
      title={t('help.title')}
      subtitle={t('help.subtitle')}
      primaryAction={reports.length > 0 ? reportAction : undefined}
    >
      <RecordList
        header={<SyncBanner />}
        sections={[{ title: t('help.yourReports'), items: reports }]}
        getKey={({ id }) => id}
        renderRow={(report) => <OwnReportRow report={report} />}
        onRefresh={() => syncEngine.synchronize()}
        placeholder={
          <EmptyPlaceholder
            icon="help-buoy-outline"
            title={t('help.empty.title')}
            message={t('help.empty.message')}
            action={reportAction}
          />
        }
      />
    </Screen>
  );
}
