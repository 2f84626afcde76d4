import { setTimeout as delay } from 'node:timers/promises';
import { waitUntil } from '../support/wait-until';
import { RetryingClient } from './retrying-client';
import { createMessageWorkload, createReminderWorkload, createWriteWorkload } from './workloads';

const OPERATION_INTERVAL_MS = 100;
const OPERATION_COUNT_PER_PHASE = 3;
const WORKLOADS_PER_SERVER = [
  createMessageWorkload,
  createMessageWorkload,
  createWriteWorkload,
  createWriteWorkload,
  createReminderWorkload,
];

/** Each workload keeps one transaction open at a time; for reminders, it is the push job's. */
export const CONCURRENT_COMMIT_COUNT = WORKLOADS_PER_SERVER.length;

export const NO_ANOMALIES = { lost: [], duplicated: [], undelivered: [], emittedTwice: [] };

const subtractIds = (ids, otherIds) => ids.filter((id) => !otherIds.includes(id));
const findRepeatedIds = (ids) => ids.filter((id, index) => ids.indexOf(id) !== index);

async function runOperations(workload, shouldContinue) {
  for (let operationCount = 0; shouldContinue(operationCount); operationCount += 1) {
    workload.ackedIds.push(await workload.runOperation());
    await delay(OPERATION_INTERVAL_MS);
  }
}

const findUndeliveredIds = ({ ackedIds, recipient, getItemId }) =>
  subtractIds(ackedIds, [...recipient.itemById.values()].map(getItemId));

async function findAnomalies(workloads) {
  const subscriptions = workloads.filter((workload) => workload.recipient);
  const listUndeliveredIds = () => subscriptions.flatMap(findUndeliveredIds);
  // After a timeout, the result names the undelivered ids.
  await waitUntil(() => listUndeliveredIds().length === 0).catch(() => {});

  const rows = await Promise.all(workloads.map((workload) => workload.listStoredRows()));
  const storedIds = rows.flat().map((row) => row.id);
  const ackedIds = workloads.flatMap((workload) => workload.ackedIds);
  return {
    lost: subtractIds(ackedIds, storedIds),
    duplicated: [...subtractIds(storedIds, ackedIds), ...findRepeatedIds(storedIds)],
    undelivered: listUndeliveredIds(),
    emittedTwice: subscriptions.flatMap(({ recipient, getItemId }) =>
      findRepeatedIds(recipient.events.map(getItemId)),
    ),
  };
}

/**
 * Sends messages, writes and due reminders through both `servers` before, during and after
 * `callback`. Returns the `anomalies`, and the distinct `errorCodes` that made a client retry.
 */
export async function runUnderLoad(servers, callback) {
  const clients = [];
  function createClient(account, serverIndex) {
    clients.push(new RetryingClient(account, servers, serverIndex));
    return clients.at(-1);
  }
  const workloads = await Promise.all(
    servers.flatMap((server, serverIndex) =>
      WORKLOADS_PER_SERVER.map(async (createWorkload) => ({
        ...(await createWorkload(createClient, serverIndex)),
        ackedIds: [],
      })),
    ),
  );
  const runPhase = (shouldContinue) =>
    Promise.all(workloads.map((workload) => runOperations(workload, shouldContinue)));

  await runPhase((operationCount) => operationCount < OPERATION_COUNT_PER_PHASE);
  let isCallbackPending = true;
  const concurrentPhase = runPhase(() => isCallbackPending);
  try {
    await callback?.();
  } finally {
    isCallbackPending = false;
    await concurrentPhase;
  }
  await runPhase((operationCount) => operationCount < OPERATION_COUNT_PER_PHASE);

  const anomalies = await findAnomalies(workloads);
  const errorCodes = clients.flatMap((client) => client.errors).map((error) => error.code);
  return { anomalies, errorCodes: [...new Set(errorCodes)] };
}
