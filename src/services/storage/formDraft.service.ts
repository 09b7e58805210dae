import type {LocalStore} from './LocalStore';
import type {
  FormDraft,
  FormDraftKey,
  FormDraftService,
} from './localStore.types';

export function getDraftId({kind, key}: FormDraftKey): string {
  return `${kind}/${key}`;
}

export function createFormDraftService(store: LocalStore): FormDraftService {
  /** The latest unwritten version of each draft; `draft` is absent for a removal. */
  const queuedVersions = new Map<string, {draft?: FormDraft}>();

  async function writeDraft(id: string, draft?: FormDraft): Promise<boolean> {
    const version = {draft};
    queuedVersions.set(id, version);
    try {
      await store.runTransaction(async () => {
        const isSuperseded = queuedVersions.get(id) !== version;
        if (!isSuperseded && (draft || store.formDrafts.records.has(id))) {
          await store.commitWrites(
            store.formDrafts.prepareWrite(
              draft ? [draft] : [],
              draft ? [] : [id],
            ),
          );
        }
      });
    } catch {
      // The version stays queued, so that the form reopens with it in this process.
      return false;
    }
    if (queuedVersions.get(id) === version) {
      queuedVersions.delete(id);
    }
    return true;
  }

  return {
    getDraft: draftKey => {
      const id = getDraftId(draftKey);
      const queuedVersion = queuedVersions.get(id);
      return queuedVersion
        ? queuedVersion.draft
        : store.formDrafts.records.get(id);
    },
    saveDraft: (draftKey, values, mediaIds) => {
      const id = getDraftId(draftKey);
      return writeDraft(id, {
        ...draftKey,
        id,
        // A copy, because react-hook-form mutates its values.
        values: JSON.parse(JSON.stringify(values)),
        mediaIds: [...mediaIds],
        updatedAt: store.getDeviceTime(),
      });
    },
    clearDraft: draftKey => writeDraft(getDraftId(draftKey)),
  };
}
