import type { FormStatus } from '@/api/types';
import { FormDetailScreen } from '@/features/forms/screens/FormDetailScreen';
import { FormEditorScreen } from '@/features/forms/screens/FormEditorScreen';
import { FormListScreen } from '@/features/forms/screens/FormListScreen';
import { TemplatePickerScreen } from '@/features/forms/screens/TemplatePickerScreen';
import { useRejectedCount } from '@/features/forms/hooks/useLogbook';
import { GoalsScreen } from '@/features/goals/screens/GoalsScreen';
import { StudentHomeScreen } from '@/features/home/screens/StudentHomeScreen';

import type { RouteDefinition, TabDefinition } from '../types';

declare module '../types' {
  interface TabParams {
    Home: undefined;
    Forms: { status?: FormStatus } | undefined;
    Goals: { view?: 'graduation' } | undefined;
  }
  interface StackParams {
    TemplatePicker: undefined;
    /** `enrollmentId` and `templateId` start a new form. */
    FormEditor: { formId: string; enrollmentId?: string; templateId?: string };
    FormDetail: { formId: string };
  }
}

export const tabs: TabDefinition[] = [
  {
    name: 'Home',
    path: 'home',
    roles: ['student'],
    component: StudentHomeScreen,
    labelKey: 'home.tab',
    icon: 'home-outline',
    activeIcon: 'home',
    sortIndex: 1,
  },
  {
    name: 'Forms',
    path: 'forms',
    roles: ['student'],
    component: FormListScreen,
    labelKey: 'forms.title',
    icon: 'document-text-outline',
    activeIcon: 'document-text',
    sortIndex: 2,
    useBadgeCount: useRejectedCount,
  },
  {
    name: 'Goals',
    path: 'goals/:view?',
    roles: ['student'],
    component: GoalsScreen,
    labelKey: 'goals.title',
    icon: 'flag-outline',
    activeIcon: 'flag',
    sortIndex: 3,
  },
];

export const routes: RouteDefinition[] = [
  {
    name: 'TemplatePicker',
    path: 'forms/new',
    roles: ['student'],
    component: TemplatePickerScreen,
  },
  {
    name: 'FormEditor',
    path: 'forms/:formId/edit',
    roles: ['student'],
    component: FormEditorScreen,
  },
  { name: 'FormDetail', path: 'forms/:formId', roles: ['student'], component: FormDetailScreen },
];
