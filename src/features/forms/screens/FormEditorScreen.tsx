import { useState, type ReactElement } from 'react';

import type { ScreenProps } from '@/navigation/types';

import { FormEditor } from '../components/FormEditor';
import { FormView } from '../components/FormView';
import { useInitialDraft } from '../hooks/useInitialDraft';

export function FormEditorScreen({ route }: ScreenProps<'FormEditor'>): ReactElement {
  const initialDraft = useInitialDraft(route.params);
  // Once the editor is open, no download may replace or close it.
  const [draft, setDraft] = useState(initialDraft);
  if (initialDraft && initialDraft.id !== draft?.id) setDraft(initialDraft);
  if (draft?.id !== route.params.formId) return <FormView formId={route.params.formId} />;
  return <FormEditor key={draft.id} draft={draft} />;
}
