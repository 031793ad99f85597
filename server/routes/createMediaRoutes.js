// Upload and download routes for photos and attachments.
import { Router } from 'express';
import { z } from 'zod';

import { sanitizeFileName } from '../../domain/fileName.js';
import { idSchema } from '../../domain/schemas.js';
import { commitRequest, parsePathIds } from '../http/changeRequests.js';
import { parseInput } from '../http/parseInput.js';
import { authorizeChildWrite } from '../inventory/boxChildren.js';
import { createAttachment, createPhoto, getReadableRecord } from '../inventory/mediaRecords.js';
import { encodePhoto } from '../media/encodePhoto.js';

const uploadSchema = z.object({ id: idSchema, boxId: idSchema });
const attachmentSchema = uploadSchema.extend({
  fileName: z.string().overwrite(sanitizeFileName),
  mimeType: z
    .string()
    .regex(/^[\w.+-]{1,127}\/[\w.+-]{1,127}$/)
    .catch('application/octet-stream'),
});
const photoQuerySchema = z.object({ size: z.literal('thumbnail').optional() });

export function createMediaRoutes(context) {
  const { db, mediaStore, receiveUpload } = context;
  const router = Router();

  // `createRecord(change)` returns false for a repeated upload, whose files are then discarded.
  function commitUpload(request, buffersByPath, createRecord) {
    return mediaStore.stageFiles(buffersByPath, (publishFiles) => {
      commitRequest(context, request, (change) => {
        if (createRecord(change)) publishFiles();
      });
    });
  }

  async function uploadPhoto(request, response) {
    const { id, boxId } = parseInput(uploadSchema, request.body);
    // Checked before decoding too, so that a forbidden upload costs no image processing.
    authorizeChildWrite(db, request.user, { table: 'photos', boxId, id });

    const { photo, buffersByPath } = await encodePhoto(id, request.file.buffer);
    await commitUpload(request, buffersByPath, (change) => createPhoto(db, change, { ...photo, boxId }));
    response.json({ applied: true });
  }

  async function uploadAttachment(request, response) {
    const { buffer, originalname, mimetype } = request.file;
    const fields = parseInput(attachmentSchema, {
      fileName: originalname,
      mimeType: mimetype,
      ...request.body,
    });
    const attachment = { ...fields, sizeBytes: buffer.length };
    const buffersByPath = { [`attachments/${attachment.id}`]: buffer };
    await commitUpload(request, buffersByPath, (change) => createAttachment(db, change, attachment));
    response.json({ applied: true });
  }

  function getSendOptions(mimeType) {
    return { root: mediaStore.mediaDirectory, headers: { 'Content-Type': mimeType } };
  }

  router.post('/photos', receiveUpload(uploadPhoto));
  router.post('/attachments', receiveUpload(uploadAttachment));

  router.get('/photos/:id', (request, response) => {
    const { size } = parseInput(photoQuerySchema, request.query);
    const photo = getReadableRecord(db, request.user, { table: 'photos', id: parsePathIds(request).id });
    const directory = size === 'thumbnail' ? 'thumbnails' : 'photos';
    response.sendFile(`${directory}/${photo.id}`, getSendOptions('image/jpeg'));
  });

  router.get('/attachments/:id', (request, response) => {
    const { id } = parsePathIds(request);
    const { fileName, mimeType } = getReadableRecord(db, request.user, { table: 'attachments', id });
    response.download(`attachments/${id}`, fileName, getSendOptions(mimeType));
  });

  return router;
}
