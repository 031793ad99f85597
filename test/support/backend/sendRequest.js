// A minimal HTTP client on node:http, because jest-expo replaces the global fetch and FormData.
import { Buffer } from 'node:buffer';
import { randomUUID } from 'node:crypto';
import http from 'node:http';

function encodeMultipart({ buffer, fileName = 'file', mimeType = 'application/octet-stream' }, fields) {
  const boundary = randomUUID();
  const formatPartHeader = (name) => `--${boundary}\r\nContent-Disposition: form-data; name="${name}"`;
  const textParts = Object.entries(fields).map(
    ([name, value]) => `${formatPartHeader(name)}\r\n\r\n${value}\r\n`,
  );
  const fileHeader = `${formatPartHeader('file')}; filename=${JSON.stringify(fileName)}\r\nContent-Type: ${mimeType}\r\n\r\n`;
  return {
    contentType: `multipart/form-data; boundary=${boundary}`,
    payload: Buffer.concat(
      [...textParts, fileHeader, buffer, `\r\n--${boundary}--\r\n`].map((part) => Buffer.from(part)),
    ),
  };
}

function encodeBody(body, file) {
  if (file) return encodeMultipart(file, body ?? {});
  if (body === undefined) return {};
  return {
    contentType: 'application/json',
    payload: Buffer.isBuffer(body) ? body : Buffer.from(JSON.stringify(body)),
  };
}

function readResponse(response) {
  return new Promise((resolve, reject) => {
    const chunks = [];
    response.on('data', (chunk) => chunks.push(chunk));
    response.on('error', reject);
    response.on('end', () => {
      const { statusCode: status, headers } = response;
      const buffer = Buffer.concat(chunks);
      const isJson = headers['content-type']?.startsWith('application/json');
      resolve({ status, headers, body: isJson ? JSON.parse(buffer.toString()) : buffer });
    });
  });
}

/**
 * Resolves to `{ status, headers, body }`, where `body` is parsed JSON or a Buffer. With `file`
 * (`{ buffer, fileName, mimeType }`) the request is multipart and `body` holds its text fields.
 */
export function sendRequest(baseUrl, { method, path, token, headers, body, file }) {
  const { contentType, payload } = encodeBody(body, file);
  const allHeaders = {
    ...(token && { Authorization: `Bearer ${token}` }),
    ...(payload && { 'Content-Type': contentType, 'Content-Length': payload.length }),
    ...headers,
  };
  return new Promise((resolve, reject) => {
    http
      .request(`${baseUrl}${path}`, { method, headers: allHeaders }, (response) =>
        resolve(readResponse(response)),
      )
      .on('error', reject)
      .end(payload);
  });
}
