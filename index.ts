import { registerRootComponent } from 'expo';
import { createElement, type ReactElement } from 'react';

import { createEventSocketOpener } from '@/api/eventSocket';
import { createHttpClient } from '@/api/httpClient';
import { App } from '@/App';
import { systemClock } from '@/domain/clock';
import { getApiBaseUrl } from '@/platform/apiBaseUrl';
import { createConnectivityMonitor } from '@/platform/connectivity';
import { openDeviceDatabase } from '@/platform/deviceDatabase';
import type { AppDependencies } from '@/providers/dependencies';

const apiBaseUrl = getApiBaseUrl();

const dependencies: AppDependencies = {
  openDatabase: openDeviceDatabase,
  httpClient: createHttpClient(apiBaseUrl),
  openEventSocket: createEventSocketOpener(apiBaseUrl),
  connectivity: createConnectivityMonitor(apiBaseUrl),
  clock: systemClock,
};

function Root(): ReactElement {
  return createElement(App, { dependencies });
}

registerRootComponent(Root);
