import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { ListRow } from '@/components/composite/ListRow';
import { SectionHeading } from '@/components/composite/SectionHeading';
import { BusyIndicator } from '@/components/ui/BusyIndicator';
import { RowCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Stack';
import { joinDetails } from '@/domain/text';
import { useFileExport } from '@/hooks/useFileExport';
import { useFormatter } from '@/hooks/useFormatter';

import { useFilterOptions } from '../hooks/useReports';

function FormExportRow({
  template,
  code,
}: {
  template: Schemas['TemplateOption'];
  code: string;
}): ReactElement {
  const { t } = useTranslation();
  const { exportFile, isExporting } = useFileExport();
  const request = {
    path: '/reports/submissions',
    query: { template_id: template.id, format: 'csv' },
    title: joinDetails(code, template.title),
    extension: 'csv',
  } as const;
  return (
    <ListRow
      title={template.title}
      subtitle={t(isExporting ? 'common.loading' : 'reports.formExportHint')}
      trailing={isExporting ? <BusyIndicator /> : <Icon name="download-outline" color="primary" />}
      onPress={() => isExporting || exportFile(request)}
    />
  );
}

export function FormExports({
  internship,
}: {
  internship: Schemas['InternshipOption'];
}): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const templates = useFilterOptions().data?.templates.filter(
    (template) => template.internship_id === internship.id,
  );
  if (!templates?.length) return null;
  return (
    <Column>
      <SectionHeading title={t('reports.formExports')} />
      <RowCard>
        {formatter
          .sortByText(templates, ({ title }) => title)
          .map((template) => (
            <FormExportRow key={template.id} template={template} code={internship.code} />
          ))}
      </RowCard>
    </Column>
  );
}
