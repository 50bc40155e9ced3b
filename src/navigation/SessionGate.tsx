import { Fragment, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { ConfirmationProvider } from '@/components/feedback/Confirmation';
import { SnackbarProvider } from '@/components/feedback/Snackbar';
import { LiveUpdates } from '@/features/live/LiveUpdates';
import { SignInScreen } from '@/features/signIn/screens/SignInScreen';
import { SheetHost } from '@/platform/PlatformRoot';
import { useServices } from '@/providers/servicesContext';
import { SessionProvider } from '@/providers/SessionProvider';
import { StudentDataProvider } from '@/providers/StudentDataProvider';

import { RoleNavigation } from './RoleNavigation';

export function SessionGate(): ReactElement {
  const session = useStore(useServices().sessionStore, (state) => state.session);
  if (!session) return <SignInScreen />;
  const RoleProvider = session.profile.role === 'student' ? StudentDataProvider : Fragment;
  return (
    <SessionProvider key={session.token} {...session}>
      <RoleProvider>
        <LiveUpdates />
        <SnackbarProvider>
          <ConfirmationProvider>
            <SheetHost>
              <RoleNavigation role={session.profile.role} />
            </SheetHost>
          </ConfirmationProvider>
        </SnackbarProvider>
      </RoleProvider>
    </SessionProvider>
  );
}
