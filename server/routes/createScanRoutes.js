// POST /scan: validates a photo and returns the detector's suggestions. Nothing is stored.
import { Router } from 'express';
import { z } from 'zod';

import { SCAN_TIMEOUT_MS } from '../../domain/limits.js';
import { DetectionError } from '../detection/DetectionError.js';
import { HttpError } from '../http/HttpError.js';
import { parseInput } from '../http/parseInput.js';
import { validateImage } from '../media/validateImage.js';

const fractionSchema = z.string().trim().min(1).transform(Number).pipe(z.number().min(0).max(1));
const pointSchema = z.object({ x: fractionSchema, y: fractionSchema });

function parsePoint({ x, y }) {
  return x === undefined && y === undefined ? undefined : parseInput(pointSchema, { x, y });
}

export function createScanRoutes({ detector, receiveUpload }) {
  async function scanPhoto(request, response) {
    const point = parsePoint(request.body);
    const imageBuffer = request.file.buffer;

    const controller = new AbortController();
    const { signal } = controller;
    const timeout = setTimeout(() => controller.abort(), SCAN_TIMEOUT_MS);
    const handleDisconnect = () => controller.abort();
    response.on('close', handleDisconnect);
    if (response.closed) handleDisconnect();

    try {
      await validateImage(imageBuffer);
      signal.throwIfAborted();
      response.json(await detector.detectItems({ imageBuffer, point, userId: request.user.id, signal }));
    } catch (error) {
      if (signal.aborted) throw new HttpError('scan_timeout', `Scan exceeded ${SCAN_TIMEOUT_MS} ms`);
      throw error instanceof DetectionError ? new HttpError(error.code, error.message) : error;
    } finally {
      clearTimeout(timeout);
      response.off('close', handleDisconnect);
    }
  }

  return Router().post('/scan', receiveUpload(scanPhoto));
}
