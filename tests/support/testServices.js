import { createServices } from '../../services/createServices';
import { createTestAdapters } from './createTestAdapters';

const POLL_INTERVAL_MS = 5;
const WAIT_TIMEOUT_MS = 30_000;

let stopFunctions = [];
let fakeApis = [];

afterEach(() => {
  stopFunctions.forEach(stop => stop());
  const contractErrors = fakeApis.flatMap(fakeApi => fakeApi.contractErrors);
  stopFunctions = [];
  fakeApis = [];
  expect(contractErrors).toEqual([]);
});

/**
 * Loads the services without starting their workers. Passing the adapters of
 * earlier services stands for a restart of the app.
 */
export async function loadServices(adapters = createTestAdapters()) {
  const services = createServices(adapters);
  fakeApis.push(adapters.fakeApi);
  await services.load();
  return services;
}

/** Starts the background workers until the end of the test. */
export function startWorkers(services) {
  stopFunctions.push(services.start());
}

/** Resolves once `predicate` returns a truthy value. */
export async function waitUntil(predicate) {
  const deadline = Date.now() + WAIT_TIMEOUT_MS;
  while (!predicate()) {
    if (Date.now() > deadline) {
      throw new Error(`Timed out waiting for ${predicate}`);
    }
    await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
  }
}
