// The store's shared interface. Thunks that serve one feature are imported from their own files.
export { deleteAccount, signIn, signOut, signUp } from './accountThunks.js';
export { deleteBox, restoreBox, saveBox, setFavorite, trashBox } from './boxThunks.js';
export { createStore } from './createStore.js';
export { deleteDraft, saveDraft } from './draftThunks.js';
export { detectItems, importFile, loadFile } from './fileThunks.js';
export {
  selectActiveBoxes,
  selectBoxById,
  selectHasProForBox,
  selectRenumberedBoxes,
  selectTermById,
  selectTerms,
  selectTermsById,
  selectTrashedBoxes,
} from './inventorySelectors.js';
export {
  cancelOfflineDownload,
  measureOfflineDownload,
  startOfflineDownload,
} from './offlineDownloadThunks.js';
export { setLabelFormatId, setSortMode } from './preferenceThunks.js';
export { requestApi } from './requests.js';
export { startSession, updateUser } from './sessionThunks.js';
export { selectIsOnline, selectIsSyncing } from './slices/connectionSlice.js';
export { selectDraft, selectDrafts } from './slices/draftsSlice.js';
export { selectOfflineCachedAt, selectOfflineDownload } from './slices/offlineDownloadSlice.js';
export { selectLabelFormatId, selectSortMode } from './slices/preferencesSlice.js';
export { selectPendingChangeCount, selectRejectedChanges } from './slices/queueSlice.js';
export { selectHasSynced } from './slices/serverCopySlice.js';
export {
  selectIsSessionExpired,
  selectLastEmail,
  selectSessionStatus,
  selectUser,
} from './slices/sessionSlice.js';
export { disposeStore, initializeStore } from './startupThunks.js';
export {
  discardRejectedChange,
  dismissRenumberedBox,
  pullChanges,
  retryRejectedChange,
  runSyncCycle,
} from './syncThunks.js';
export { createTerm, deleteTerm, updateTerm } from './termThunks.js';
