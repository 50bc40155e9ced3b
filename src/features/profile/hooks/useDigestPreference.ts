import { updateProfile } from '@/api/auth';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useServices } from '@/providers/servicesContext';
import { useSession } from '@/providers/sessionContext';
import { updateSession } from '@/store/sessionStore';

/** The value changes at once, and changes back if the request fails. */
export function useDigestPreference(): { value: boolean; onChange: (value: boolean) => void } {
  const { sessionStore } = useServices();
  const { token, profile } = useSession();
  const { mutate, isPending, variables } = useApiMutation(async (api, isEnabled: boolean) => {
    const updated = await updateProfile(api, { is_digest_enabled: isEnabled });
    updateSession(sessionStore, token, () => ({ session: { token, profile: updated } }));
  });
  return {
    value: isPending ? variables : profile.is_digest_enabled,
    onChange: (isEnabled) => mutate(isEnabled),
  };
}
