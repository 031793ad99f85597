// Write routes for the member list of a box.
import { Router } from 'express';

import { shareSchema } from '../../domain/schemas.js';
import { commitRequest, createChangeHandler, parsePathIds } from '../http/changeRequests.js';
import { parseInput } from '../http/parseInput.js';
import { createShare, deleteShare, updateShare } from '../inventory/shares.js';
import { buildInvitationMail } from '../mail/messages.js';
import { sendMailInBackground } from '../mail/sendMailInBackground.js';

const roleSchema = shareSchema.pick({ role: true });

export function createShareRoutes(context) {
  const { db } = context;
  const router = Router();
  const handleChange = (write) => createChangeHandler(context, write);

  router.post('/boxes/:boxId/shares', (request, response) => {
    const { boxId } = parsePathIds(request);
    const share = parseInput(shareSchema, request.body);
    const invitation = commitRequest(context, request, (change) => createShare(db, change, boxId, share));
    if (invitation) sendMailInBackground(context, buildInvitationMail(invitation));
    response.json({ applied: true });
  });

  router
    .route('/boxes/:boxId/shares/:id')
    .patch(handleChange((change, ids, body) => updateShare(db, change, ids, parseInput(roleSchema, body))))
    .delete(handleChange((change, ids) => deleteShare(db, change, ids)));

  return router;
}
