import { API_BASE_PATH } from '@zaure/domain/http';
import supertest, { type Agent, type Response, type Test } from 'supertest';

let serverUrl: string;
let serverId = 0;

/** Points every fixture at a server. Each test runner calls it from its setup. */
export function setServerUrl(url: string) {
  serverUrl = url;
  serverId += 1;
}

export function getServerUrl() {
  return serverUrl;
}

/** Differs for each server. A URL does not, because a port can be assigned again. */
export function getServerId() {
  return serverId;
}

type BuildRequest = (agent: Agent) => Test;

export function sendApiRequest(buildRequest: BuildRequest, accessToken?: string) {
  const request = buildRequest(supertest(serverUrl + API_BASE_PATH));
  return accessToken ? request.auth(accessToken, { type: 'bearer' }) : request;
}

export function createApiClient(sendRequest: (buildRequest: BuildRequest) => Promise<Response>) {
  return {
    get: (path: string, query = {}) => sendRequest((agent) => agent.get(path).query(query)),
    post: (path: string, body = {}) => sendRequest((agent) => agent.post(path).send(body)),
    put: (path: string, body = {}) => sendRequest((agent) => agent.put(path).send(body)),
    patch: (path: string, body = {}) => sendRequest((agent) => agent.patch(path).send(body)),
    delete: (path: string) => sendRequest((agent) => agent.delete(path)),
    uploadPhoto: (path: string, content: Buffer, fileName = 'photo.jpg') =>
      sendRequest((agent) => agent.post(path).attach('photo', content, fileName)),
  };
}

/** Sends exactly this access token and never renews it. */
export function createTokenClient(accessToken?: string) {
  return createApiClient(async (buildRequest) => sendApiRequest(buildRequest, accessToken));
}

export const signedOutClient = createTokenClient();

/** For fixtures: returns the body, and throws when the request did not succeed. */
export async function getSuccessBody(request: Promise<Response>) {
  const { ok, status, body } = await request;
  if (!ok) throw new Error(`Expected a 2xx status, got ${status} ${JSON.stringify(body)}`);
  return body;
}
