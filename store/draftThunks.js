// Drafts of unsaved forms. State updates synchronously, and each thunk resolves when the draft is stored.
import { draftDeleted, draftSaved } from './slices/draftsSlice.js';

// Writes the latest value for `key`; null removes it. Calls made while storage is busy share one write.
function persistDraft(runtime, key, draft) {
  const { storage, unwrittenDrafts } = runtime.session;
  unwrittenDrafts.set(key, draft);

  // Not `session.runExclusive`: a draft typed just before a 401 must still be written.
  return runtime.runExclusive(async () => {
    if (!unwrittenDrafts.has(key)) return;
    const latestDraft = unwrittenDrafts.get(key);
    await (latestDraft ? storage.writeDraft(key, latestDraft) : storage.removeDraft(key));
    if (unwrittenDrafts.get(key) === latestDraft) unwrittenDrafts.delete(key);
  });
}

/** The files in `fileIds` are kept while the draft exists. Does nothing after sign-out, when forms unmount. */
export function saveDraft(key, { data, fileIds = [] }) {
  return async (dispatch, getState, { runtime }) => {
    if (!runtime.session) return;
    const draft = { data, fileIds };
    dispatch(draftSaved({ key, draft }));
    await persistDraft(runtime, key, draft);
  };
}

export function deleteDraft(key) {
  return async (dispatch, getState, { runtime }) => {
    if (!runtime.session) return;
    dispatch(draftDeleted(key));
    await persistDraft(runtime, key, null);
  };
}
