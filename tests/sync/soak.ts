/**
 * Runs the simulation over many forms while the server is killed and PostgreSQL restarts.
 *
 * It creates its own cluster, and runs only with `npm run test:soak`.
 */
import { execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { findFreePort, waitUntilListening } from '@tests/support/testServer';

import { Simulation } from './Simulation';

const FORM_COUNT = 10_000;
const TIMEOUT_MS = 3 * 3_600_000;
const FORMS_PER_ROUND = 250;
const IS_ROOT = process.getuid?.() === 0;

const directory = mkdtempSync(join(tmpdir(), 'pinard-soak-'));
const binaryDirectory = execFileSync('pg_config', ['--bindir']).toString().trim();

/** PostgreSQL refuses to run as root. */
function runPostgresProgram(name: string, ...programArguments: string[]) {
  const command = [join(binaryDirectory, name), '-D', join(directory, 'data'), ...programArguments];
  const [program, ...rest] = IS_ROOT ? ['runuser', '-u', 'postgres', '--', ...command] : command;
  execFileSync(program!, rest, { stdio: 'ignore', cwd: '/' });
}

async function runSoak(formCount: number) {
  const [databasePort, serverPort] = [await findFreePort(), await findFreePort()];
  const options = ['-o', `-p ${databasePort} -k ${directory}`, '-l', join(directory, 'log')];
  const env = { ...process.env, DATABASE_URL: `postgresql://postgres@127.0.0.1:${databasePort}/p` };
  process.env.PINARD_TEST_SERVER_URL = `http://127.0.0.1:${serverPort}`;
  if (IS_ROOT) execFileSync('chown', ['postgres', directory]);
  runPostgresProgram('initdb', '--auth=trust', '--username=postgres', '-E', 'UTF8');
  runPostgresProgram('pg_ctl', 'start', ...options);

  let server: ChildProcess | undefined;
  async function restartServer() {
    if (server) await Promise.all([once(server, 'exit'), server.kill('SIGKILL')]);
    const serverArguments = ['-m', 'dev.server', '--empty', '--port', String(serverPort)];
    server = spawn('server/.venv/bin/python', serverArguments, { env, stdio: 'ignore' });
    await waitUntilListening(serverPort, server);
  }
  const restartPostgres = async () =>
    runPostgresProgram('pg_ctl', 'restart', '-m', 'immediate', ...options);

  const totals = { formCount: 0, reviewCount: 0, serverKillCount: 0, databaseCrashCount: 0 };
  try {
    await restartServer();
    for (let round = 0; totals.formCount < formCount; round++) {
      const seed = Date.now();
      const simulation = await Simulation.create(seed);
      let hasCrashed = false;
      while (simulation.log.submittedIds.size < FORMS_PER_ROUND) {
        await simulation.runStep();
        if (hasCrashed || simulation.log.submittedIds.size < FORMS_PER_ROUND / 2) continue;
        hasCrashed = true;
        await simulation.runDuringUploads(round % 2 === 0 ? restartServer : restartPostgres);
        totals[round % 2 === 0 ? 'serverKillCount' : 'databaseCrashCount']++;
      }
      const result = await simulation.verify();
      totals.formCount += result.formCount;
      totals.reviewCount += result.reviewCount;
      process.stdout.write(`seed=${seed} ${JSON.stringify(totals)}\n`);
    }
    return totals;
  } finally {
    server?.kill('SIGKILL');
    runPostgresProgram('pg_ctl', 'stop', '-m', 'immediate');
    rmSync(directory, { recursive: true });
  }
}

test(
  '10,000 forms survive server kills and database crashes',
  async () => expect((await runSoak(FORM_COUNT)).formCount).toBeGreaterThanOrEqual(FORM_COUNT),
  TIMEOUT_MS,
);
