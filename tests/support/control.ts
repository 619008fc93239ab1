import supertest from 'supertest';
import { getServerUrl, getSuccessBody } from './apiClient';

/** Every test starts with the server's clock stopped here: Monday 1 February 2027, 09:00 in Lagos. */
export const TEST_START_TIME = '2027-02-01T08:00:00.000Z';

export function postControl(path: string, body = {}) {
  return getSuccessBody(supertest(getServerUrl()).post(`/dev${path}`).send(body));
}

export function getControl(path: string) {
  return getSuccessBody(supertest(getServerUrl()).get(`/dev${path}`));
}

export function setClock(now: Date | string | null) {
  return postControl('/clock', { now });
}

export function runJobs() {
  return postControl('/jobs/run');
}

export async function runJobsAt(now: Date | string) {
  await setClock(now);
  await runJobs();
}

export async function listPushes(user: { id: string }) {
  const { items } = await getControl('/pushes');
  return items.filter((push) => push.userId === user.id);
}

export async function listEmails(address: string) {
  const { items } = await getControl('/emails');
  return items.filter((email) => email.to === address);
}
