// React Native's XMLHttpRequest over node:http. As on a device, a `{ uri }` form part is read from its file.
import { readFileSync } from 'node:fs';
import { request as createHttpRequest } from 'node:http';
import { fileURLToPath } from 'node:url';

// React Native exposes this class only as a global, which its Jest environment does not install.
import NativeFormData from 'react-native/Libraries/Network/FormData';

const MULTIPART_BOUNDARY = 'underlid-test-boundary';
const READY_STATE_DONE = 4;

export { NativeFormData };

function encodeMultipartBody(formData) {
  const chunks = formData.getParts().flatMap((part) => {
    const headerLines = Object.entries(part.headers).map(([name, value]) => `${name}: ${value}\r\n`);
    const content = part.uri ? readFileSync(fileURLToPath(part.uri)) : part.string;
    return [`--${MULTIPART_BOUNDARY}\r\n`, ...headerLines, '\r\n', content, '\r\n'];
  });
  return Buffer.concat([...chunks, `--${MULTIPART_BOUNDARY}--\r\n`].map((chunk) => Buffer.from(chunk)));
}

// Android's networking module fails both of these requests without sending them.
function assertSendableForm(formData, contentType = 'multipart/form-data') {
  if (!contentType.startsWith('multipart/')) throw new Error(`multipart != ${contentType}`);
  if (formData.getParts().some((part) => part.uri && !part.type)) {
    throw new Error('Binary FormData part needs a content-type header.');
  }
}

export class NativeXMLHttpRequest {
  readyState = 0;
  status = 0;
  timeout = 0;
  onloadend = null;
  requestHeaders = {};
  responseHeaders = {};

  open(method, url) {
    this.method = method;
    this.url = url;
  }

  setRequestHeader(name, value) {
    this.requestHeaders[name.toLowerCase()] = value;
  }

  getAllResponseHeaders() {
    return Object.entries(this.responseHeaders)
      .map(([name, value]) => `${name}: ${value}`)
      .join('\r\n');
  }

  send(data) {
    const isMultipart = data instanceof NativeFormData;
    if (isMultipart) assertSendableForm(data, this.requestHeaders['content-type']);
    const body = isMultipart ? encodeMultipartBody(data) : Buffer.from(data ?? '');
    const headers = { ...this.requestHeaders, 'content-length': body.length };
    if (isMultipart) headers['content-type'] = `multipart/form-data; boundary=${MULTIPART_BOUNDARY}`;

    if (this.timeout > 0) this.timer = setTimeout(() => this.finishRequest(this.ontimeout), this.timeout);
    this.request = createHttpRequest(this.url, { method: this.method, headers, agent: false });
    this.request.on('response', (response) => this.readResponse(response));
    this.request.on('error', () => this.finishRequest(this.onerror));
    this.request.end(body);
  }

  abort() {
    this.finishRequest(this.onabort);
  }

  readResponse(response) {
    const chunks = [];
    response.on('data', (chunk) => chunks.push(chunk));
    response.on('error', () => this.finishRequest(this.onerror));
    response.on('end', () => {
      const body = Buffer.concat(chunks);
      this.status = response.statusCode;
      this.responseHeaders = response.headers;
      this.responseText = body.toString();
      this.response = this.responseType === 'arraybuffer' ? Uint8Array.from(body).buffer : this.responseText;
      this.finishRequest(this.onload);
    });
  }

  finishRequest(handler) {
    if (this.readyState === READY_STATE_DONE) return;
    this.readyState = READY_STATE_DONE;
    clearTimeout(this.timer);
    this.request?.destroy();
    handler?.({});
    this.onloadend?.({});
  }
}
