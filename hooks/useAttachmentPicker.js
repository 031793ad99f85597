// Picks a document, checks it against the attachment limits and imports it into the device's file storage.
import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { useServices } from '../contexts/ServicesContext';
import { MAX_ATTACHMENT_BYTES, MAX_ATTACHMENTS_PER_BOX } from '../domain/limits';
import { ApiError } from '../services/ApiError';
import { pickDocument } from '../services/documentPicker';
import { importFile } from '../store';
import { getErrorMessage } from '../utils/getErrorMessage';
import { useAsyncAction } from './useAsyncAction';

function assertCapacity(attachmentCount) {
  if (attachmentCount >= MAX_ATTACHMENTS_PER_BOX) {
    throw new ApiError('attachment_limit', `attachmentCount is at the limit of ${MAX_ATTACHMENTS_PER_BOX}`);
  }
}

function assertFileSize(sizeBytes) {
  if (sizeBytes > MAX_ATTACHMENT_BYTES) {
    throw new ApiError('file_too_large', `sizeBytes ${sizeBytes} exceeds ${MAX_ATTACHMENT_BYTES}`);
  }
}

/** `onAdd` receives `{ id, fileName, mimeType, sizeBytes }`. */
export function useAttachmentPicker(attachmentCount, onAdd) {
  const dispatch = useDispatch();
  const { createId } = useServices();
  const [errorMessage, setErrorMessage] = useState();
  const clearError = () => setErrorMessage(undefined);

  async function importDocument() {
    clearError();
    assertCapacity(attachmentCount);
    const pickedFile = await pickDocument();
    if (!pickedFile) return;
    if (pickedFile.sizeBytes !== null) assertFileSize(pickedFile.sizeBytes);

    const id = createId();
    const { sizeBytes } = await dispatch(importFile({ id, sourceUri: pickedFile.uri }));
    assertFileSize(sizeBytes);
    await onAdd({ id, fileName: pickedFile.fileName, mimeType: pickedFile.mimeType, sizeBytes });
  }

  const [pickAttachment, isPicking] = useAsyncAction(importDocument, (error) =>
    setErrorMessage(getErrorMessage(error)),
  );

  return { pickAttachment, isPicking, errorMessage, clearError };
}
