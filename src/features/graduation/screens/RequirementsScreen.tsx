import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/composite/ListRow';
import { RecordList } from '@/components/composite/RecordList';
import { EmptyPlaceholder } from '@/components/feedback/EmptyPlaceholder';
import { QueryBoundary } from '@/components/feedback/QueryBoundary';
import { Screen } from '@/components/layout/Screen';
import { IconTile } from '@/components/ui/Icon';
import { joinDetails } from '@/domain/text';
import { usePresetApplication } from '@/features/presets/hooks/usePreset';

import { RequirementSheet } from '../components/RequirementSheet';
import { useRequirements } from '../hooks/useRequirements';
import type { Requirement } from '../types';

export function RequirementsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useRequirements();
  const application = usePresetApplication(t('starterPack.requirementsAdded'));
  // The sheet outlives its closing, so that typed text is still there when it is opened again.
  const [sheet, setSheet] = useState<{ requirement: Requirement | null; isOpen: boolean }>();
  const openSheet = (requirement: Requirement | null): void =>
    setSheet({ requirement, isOpen: true });

  function describeRequirement({ alternative, is_mandatory, target_count }: Requirement): string {
    const other = query.data?.find(({ id }) => id === alternative?.other_requirement_id);
    return joinDetails(
      t('setup.goal.targetValue', { target: target_count }),
      !is_mandatory && t('requirements.optional'),
      other &&
        t('requirements.alternative.summary', {
          replace: { ...alternative, other_title: other.title },
        }),
    );
  }

  return (
    <Screen
      title={t('requirements.title')}
      subtitle={t('requirements.subtitle')}
      primaryAction={{ icon: 'add', label: t('requirements.add'), onPress: () => openSheet(null) }}
    >
      <QueryBoundary query={query}>
        {(requirements) => (
          <RecordList
            sections={[
              { items: requirements.filter(({ active }) => active) },
              {
                title: t('requirements.inactive'),
                items: requirements.filter(({ active }) => !active),
              },
            ]}
            getKey={({ id }) => id}
            onRefresh={query.refetch}
            renderRow={(requirement) => (
              <ListRow
                leading={
                  <IconTile
                    name="school"
                    tone={requirement.active && requirement.is_mandatory ? 'info' : 'neutral'}
                  />
                }
                title={requirement.title}
                subtitle={describeRequirement(requirement)}
                onPress={() => openSheet(requirement)}
              />
            )}
            placeholder={
              <EmptyPlaceholder
                icon="school-outline"
                title={t('requirements.empty.title')}
                message={t('requirements.empty.headMessage')}
                action={{
                  variant: 'outline',
                  label: t('starterPack.addRequirements'),
                  isLoading: application.isPending,
                  onPress: () => application.mutate({}),
                }}
              />
            }
          />
        )}
      </QueryBoundary>
      {sheet && (
        <RequirementSheet
          key={sheet.requirement?.id}
          {...sheet}
          onClose={() => setSheet({ ...sheet, isOpen: false })}
          onSaved={() => setSheet(undefined)}
        />
      )}
    </Screen>
  );
}
