// The API client over React Native's XMLHttpRequest.
import { createApiClient } from '../../services/apiClient';
import { startBackend } from '../support/startBackend';

let backend;
let apiClient;

beforeAll(async () => {
  backend = await startBackend();
  apiClient = createApiClient(backend.url);
});
afterEach(() => backend.setFaults([]));
afterAll(() => backend.close());

test("a server error has the server's code and status", async () => {
  await expect(apiClient.request({ url: '/sync' })).rejects.toMatchObject({
    code: 'unauthenticated',
    status: 401,
  });
});

test.each([
  ['a lost connection', { mode: 'disconnect' }],
  ["a captive portal's page", { mode: 'status', status: 200 }],
  ["a proxy's error page", { mode: 'status', status: 502 }],
])('%s is a network error', async (_description, fault) => {
  await backend.setFaults([fault]);
  await expect(apiClient.request({ url: '/health' })).rejects.toMatchObject({ code: 'network_error' });
});

test('a hung request times out', async () => {
  await backend.setFaults([{ mode: 'hang' }]);
  await expect(apiClient.request({ url: '/health', timeout: 20 })).rejects.toMatchObject({ code: 'timeout' });
});

test('an aborted request is reported as canceled', async () => {
  const controller = new AbortController();
  const response = apiClient.request({ url: '/health', signal: controller.signal });

  controller.abort();

  await expect(response).rejects.toMatchObject({ code: 'canceled' });
});

// Android fails a multipart body that has axios's default type, application/x-www-form-urlencoded.
test('a multipart request leaves its Content-Type to the platform', async () => {
  const setRequestHeader = jest.spyOn(XMLHttpRequest.prototype, 'setRequestHeader');
  const data = new FormData();
  data.append('x', '0.5');

  await expect(apiClient.request({ method: 'POST', url: '/scan', data })).rejects.toMatchObject({
    status: 401,
  });

  expect(setRequestHeader.mock.calls.map(([name]) => name)).toEqual(['Accept']);
});

test('an API address with a path and a trailing slash gives valid download addresses', () => {
  expect(createApiClient(`${backend.url}/api/`).getAbsoluteUrl('/photos/1')).toBe(
    `${backend.url}/api/photos/1`,
  );
});
