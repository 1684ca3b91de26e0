import { setTimeout as sleep } from 'node:timers/promises';
import type { Deployment, ServerProcess } from '../support/server-process';

const FAULT_DURATION_MS = 400;
const FAULT_INTERVAL_MS = 500;

function killProcess(pid: number) {
  try {
    process.kill(pid, 'SIGKILL');
  } catch (error) {
    // ESRCH: the idle PDF worker exited after it was listed.
    if (error.code !== 'ESRCH') throw error;
  }
}

/** Injects each type of fault in turn until `stop` is called. A killed server is replaced in `servers`. */
export function injectFaults(deployment: Deployment, servers: ServerProcess[]) {
  const { mailbox } = deployment.inbox;
  const unexpectedExits: string[] = [];
  const faultCounts: Record<string, number> = {};
  let isStopping = false;
  let cycleCount = 0;

  function recordUnexpectedExit(server: ServerProcess) {
    if (!server.isRunning()) unexpectedExits.push(server.getErrorOutput());
  }

  const faults = {
    async killServer() {
      const index = cycleCount % servers.length;
      recordUnexpectedExit(servers[index]);
      await servers[index].kill('SIGKILL');
      servers[index] = await deployment.startServer();
    },
    async terminateDatabaseConnections() {
      await deployment.queryRows(`
        select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() and backend_type = 'client backend' and application_name <> 'test'`);
    },
    killPdfWorkers() {
      servers.flatMap((server) => server.getChildPids()).forEach(killProcess);
    },
    async makeDeliveryUnavailable() {
      mailbox.isUnavailable = true;
      await sleep(FAULT_DURATION_MS);
      mailbox.isUnavailable = false;
    },
    async delayDelivery() {
      mailbox.responseDelayMs = 1_500;
      await sleep(FAULT_DURATION_MS);
      mailbox.responseDelayMs = 0;
    },
    async rejectRecentContacts() {
      for (const { to } of mailbox.messages.slice(-30)) mailbox.rejectedContacts.add(to);
      await sleep(FAULT_DURATION_MS);
      mailbox.rejectedContacts.clear();
    },
  };

  async function runCycles() {
    for (; !isStopping; cycleCount++) {
      for (const [name, injectFault] of Object.entries(faults)) {
        await sleep(FAULT_INTERVAL_MS);
        await injectFault();
        faultCounts[name] = (faultCounts[name] ?? 0) + 1;
      }
    }
  }

  const cycles = runCycles();
  return {
    hasInjectedEachType: () => cycleCount > 0,
    async stop() {
      isStopping = true;
      await cycles;
      servers.forEach(recordUnexpectedExit);
      return { unexpectedExits, faultCounts };
    },
  };
}
