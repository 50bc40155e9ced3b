import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError, toApiError } from '@/api/ApiError';
import { Banner } from '@/components/feedback/Banner';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/Stack';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import type { ScreenProps } from '@/navigation/types';

import { DefaultInternshipCard } from '../components/DefaultInternshipCard';
import { RosterInstructions } from '../components/RosterInstructions';
import { RosterPreview } from '../components/RosterPreview';
import { useRosterImport } from '../hooks/useRosterImport';
import { countEnrolledStudents } from '../rosterRows';

/** Names the missing columns as the instructions below the message do. */
function translateMissingColumns(t: TFunction, error: ApiError): ApiError {
  const columns = error.details.missing_columns as 'email'[] | undefined;
  const missing_columns = columns?.map((column) => t(`roster.columns.${column}`)).join(', ');
  return new ApiError(error.code, error.status, { ...error.details, missing_columns });
}

export function RosterImportScreen({
  route,
  navigation,
}: ScreenProps<'RosterImport'>): ReactElement {
  const { t } = useTranslation();
  const describeError = useErrorMessage();
  const [internshipCode, setInternshipCode] = useState(route.params?.internshipCode ?? null);
  const rosterImport = useRosterImport(internshipCode);
  const { roster, error, isImported, fileName, retryPreview } = rosterImport;
  const count = roster ? countEnrolledStudents(roster) : 0;
  const errorBanner = error ? (
    <Banner
      tone="danger"
      icon="alert-circle"
      title={t(roster ? 'roster.importFailed' : 'roster.previewFailed')}
      message={describeError(translateMissingColumns(t, toApiError(error)))}
    />
  ) : null;

  return (
    <Screen
      title={t('roster.title')}
      subtitle={fileName}
      footer={
        <>
          {roster && errorBanner}
          <ButtonRow>
            {retryPreview && (
              <Button variant="outline" label={t('roster.checkAgain')} onPress={retryPreview} />
            )}
            <Button
              variant={roster ? 'outline' : 'primary'}
              label={t(roster ? 'roster.chooseAnother' : 'roster.choose')}
              shouldGrow={!roster}
              isLoading={rosterImport.isReading}
              isDisabled={rosterImport.isImporting}
              onPress={rosterImport.chooseFile}
            />
            {roster && (
              <Button
                label={isImported ? t('common.done') : t('roster.confirm', { count })}
                shouldGrow
                isLoading={rosterImport.isImporting}
                isDisabled={!isImported && count === 0}
                onPress={isImported ? navigation.goBack : rosterImport.confirmImport}
              />
            )}
          </ButtonRow>
        </>
      }
    >
      {roster ? (
        <RosterPreview roster={roster} isImported={isImported} />
      ) : (
        <ScrollBody>
          {errorBanner}
          <DefaultInternshipCard code={internshipCode} onChange={setInternshipCode} />
          <RosterInstructions hasDefaultInternship={internshipCode !== null} />
          <Button
            variant="link"
            label={t('roster.addWithoutFile')}
            onPress={() => navigation.replace('StudentForm')}
          />
        </ScrollBody>
      )}
    </Screen>
  );
}
