import type { Page } from '@playwright/test';

import type { Role } from '@/api/types';
import type { en } from '@/locales/en';
import type { Account } from '@tests/support/department';

export interface SceneContext {
  page: Page;
  /** The strings of the language that the page shows. */
  text: typeof en;
  account: Account;
}

/** One screen, sheet or state of the demo department. It must not change the server's data. */
export interface Scene {
  name: string;
  /** Null is the signed-out app. */
  role: Role | null;
  /** The URL below `/app/`. */
  path: string | ((account: Account) => Promise<string>);
  /** Steps to take once the page has loaded. */
  prepare?: (context: SceneContext) => Promise<unknown>;
  /** Also captures the screen while loading, after a server error and in an empty department. */
  hasStates?: boolean;
}
