import type { ReactElement } from 'react';

import type { ScreenProps } from '@/navigation/types';

import { FormView } from '../components/FormView';

export function FormDetailScreen({ route }: ScreenProps<'FormDetail'>): ReactElement {
  return <FormView formId={route.params.formId} />;
}
