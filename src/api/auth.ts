import type { Api } from './Api';
import type { Profile, Schemas } from './types';

export async function requestCode(api: Api, email: string): Promise<void> {
  await api.post('/auth/code', { email });
}

export async function verifyCode(api: Api, body: Schemas['VerifyRequest']): Promise<string> {
  return (await api.post<Schemas['TokenResponse']>('/auth/verify', body)).token;
}

export async function revokeToken(api: Api): Promise<void> {
  await api.post('/auth/sign-out');
}

export function getProfile(api: Api): Promise<Profile> {
  return api.get('/me');
}

export function updateProfile(api: Api, body: Schemas['ProfileUpdate']): Promise<Profile> {
  return api.patch('/me', body);
}
