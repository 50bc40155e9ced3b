import { act, screen } from '@testing-library/react-native';

import { revokeToken } from '@/api/auth';
import { UNAUTHORIZED_CLOSE_CODE } from '@/api/eventSocket';
import { LiveConnection } from '@/features/live/LiveConnection';
import { expectText, launchAppAs, openTab } from '@tests/support/app';
import { createDepartment } from '@tests/support/department';
import { ManualClock } from '@tests/support/ManualClock';
import { TestNetwork } from '@tests/support/TestNetwork';

const ABNORMAL_CLOSE_CODE = 1006;

function createConnection() {
  const [network, clock] = [new TestNetwork(), new ManualClock()];
  const refresh = jest.fn(async () => undefined);
  const { openEventSocket } = network;
  const connection = new LiveConnection({
    token: 'token',
    clock,
    openEventSocket,
    refresh,
    onUnauthorized: jest.fn(),
  });
  connection.connect();
  return { network, clock, refresh, connection };
}

test('a hint shows a new form in the queue and in the tab badge', async () => {
  const department = await createDepartment();
  const { network } = await launchAppAs(department.consultant);
  await expectText('Nothing to review');
  await department.submit();
  act(() => network.sendHint());
  await expectText('Elif Kaya');
  expect(await screen.findByRole('tab', { name: '1' })).toHaveTextContent(/Review/);
});

test("a hint shows a decision on the student's screen", async () => {
  const department = await createDepartment();
  const submission = await department.submit();
  const { network } = await launchAppAs(department.student);
  await openTab('Goals');
  await expectText('0 / 20');
  await department.approve(submission);
  act(() => network.sendHint());
  await expectText('1 / 20');
});

test('a socket that is closed for a revoked token signs the user out', async () => {
  const { consultant } = await createDepartment();
  const { network } = await launchAppAs(consultant);
  await expectText('Nothing to review');
  await revokeToken(consultant.api);
  act(() => network.closeSockets(UNAUTHORIZED_CLOSE_CODE));
  await screen.findByRole('button', { name: 'Send code' });
  expect(network.sockets.size).toBe(0);
});

test('a burst of hints causes one refresh at once and one afterwards', async () => {
  const { network, clock, refresh } = createConnection();
  for (let index = 0; index < 20; index++) network.sendHint();
  expect(refresh).toHaveBeenCalledTimes(1);
  await refresh.mock.results[0]?.value;
  clock.advance(1_000);
  expect(refresh).toHaveBeenCalledTimes(2);
});

test('a dropped socket reconnects after a delay', () => {
  const { network, clock } = createConnection();
  network.closeSockets(ABNORMAL_CLOSE_CODE);
  expect(network.sockets.size).toBe(0);
  clock.advance(2_000);
  expect(network.sockets.size).toBe(1);
});

test('disconnect cancels a scheduled reconnection', () => {
  const { network, clock, connection } = createConnection();
  network.closeSockets(ABNORMAL_CLOSE_CODE);
  connection.disconnect();
  clock.advance(60_000);
  expect(network.sockets.size).toBe(0);
});
