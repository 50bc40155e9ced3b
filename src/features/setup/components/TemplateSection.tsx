import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/composite/ListRow';
import { SectionHeading } from '@/components/composite/SectionHeading';
import { RowCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { joinDetails } from '@/domain/text';
import { useFormatter } from '@/hooks/useFormatter';

import type { InternshipSetup } from '../hooks/useSetup';
import { DeactivatedPill } from './InternshipPhasePill';

export function TemplateSection({
  setup: { internship, templates },
}: {
  setup: InternshipSetup;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sortedTemplates = useFormatter().sortByText(templates, ({ title }) => title);
  const openBuilder = (templateId?: string): void =>
    navigation.navigate('TemplateBuilder', {
      internshipId: internship.id,
      ...(templateId && { templateId }),
    });
  return (
    <>
      <SectionHeading
        title={t('setup.forms')}
        action={{ label: t('setup.addForm'), onPress: openBuilder }}
      />
      <RowCard>
        {sortedTemplates.map(({ id, icon, title, version, fields, active }) => (
          <ListRow
            key={id}
            leading={<IconTile name={icon} tone={active ? 'info' : 'neutral'} />}
            title={title}
            subtitle={joinDetails(
              t('setup.fieldCount', { count: fields.length }),
              t('setup.version', { version }),
            )}
            trailing={active ? undefined : <DeactivatedPill />}
            onPress={() => openBuilder(id)}
          />
        ))}
        <ListRow
          leading={<IconTile name="sparkles" tone="warning" />}
          title={t('setup.starterPack.title')}
          subtitle={t('setup.starterPack.message')}
          isHighlighted={templates.length === 0}
          onPress={() => navigation.navigate('StarterPack', { internshipId: internship.id })}
        />
      </RowCard>
    </>
  );
}
