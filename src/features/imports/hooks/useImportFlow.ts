import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  IMPORT_COLLECTIONS,
  type DateOrder,
  type ImportCollection,
  type ImportField,
  type ImportOptions,
  type ImportResult,
} from '@frondlet/core/imports';
import {LIMITS} from '@frondlet/core/limits';
import type {PickedFile} from '../../../services/device/device.types';
import {ApiError, useApi, useSyncNow} from '../../../shared/hooks/data';
import {useRouteParams} from '../../../shared/hooks/useAppNavigation';
import {useAsyncAction} from '../../../shared/hooks/useAsyncAction';
import {useDeviceServices} from '../../../shared/hooks/useDeviceServices';
import {useLanguage} from '../../../shared/hooks/useLanguage';
import {
  analyzeFile,
  importFile,
  type FileAnalysis,
  type ImportUpload,
} from '../imports.api';
import {describeFileProblem} from '../imports.utils';

export const IMPORT_STEPS = ['file', 'columns', 'preview', 'result'] as const;

export interface ImportDraft extends FileAnalysis {
  upload: ImportUpload;
}

export interface FileProblem {
  fileName: string;
  message: string;
}

type ImportState =
  | {step: 'file'; problem?: FileProblem}
  | {step: 'columns'; draft: ImportDraft}
  | {step: 'preview' | 'result'; draft: ImportDraft; result: ImportResult};

export interface ImportFlow {
  collection: ImportCollection;
  state: ImportState;
  isRunning: boolean;
  errorText: string | undefined;
  selectCollection: (collection: ImportCollection) => void;
  /** Opens the picker when `file` is absent. */
  openFile: (file?: PickedFile) => void;
  /** Reads the file again, which resets the mapping. */
  selectTable: (
    draft: ImportDraft,
    options: Pick<ImportOptions, 'sheetIndex' | 'hasHeader'>,
  ) => void;
  mapColumn: (draft: ImportDraft, field: ImportField, index?: number) => void;
  selectDateOrder: (draft: ImportDraft, dateOrder: DateOrder) => void;
  showFileStep: () => void;
  /** Absent on the first and the last step. */
  showPreviousStep?: () => void;
  showPreview: (draft: ImportDraft) => void;
  confirmImport: (draft: ImportDraft) => void;
}

/** Drops the preview, which the changed options invalidate. */
function changeOptions(
  {upload, layout}: ImportDraft,
  changes: ImportOptions,
): ImportDraft {
  return {
    layout,
    upload: {...upload, options: {...upload.options, ...changes}},
  };
}

function changeMapping(
  draft: ImportDraft,
  field: ImportField,
  index?: number,
): ImportDraft {
  const columnMapping = {...draft.layout.columnMapping, [field]: index};
  const layout = {...draft.layout, columnMapping};
  // The date order was decided for the previous column.
  return field === 'purchaseDate'
    ? changeOptions(
        {...draft, layout: {...layout, ambiguousDate: undefined}},
        {columnMapping, dateOrder: undefined},
      )
    : changeOptions({...draft, layout}, {columnMapping});
}

export function useImportFlow(): ImportFlow {
  const {t} = useTranslation();
  const api = useApi();
  const syncNow = useSyncNow();
  const {files} = useDeviceServices();
  const {language} = useLanguage();
  const [params, setParams] = useRouteParams<'Import'>();
  const [state, setState] = useState<ImportState>({step: 'file'});
  const [attemptedState, setAttemptedState] = useState<ImportState>();
  const collection =
    IMPORT_COLLECTIONS.find(name => name === params.collection) ?? 'plants';
  const {runAction, isRunning, errorText} = useAsyncAction(
    async (loadNextState: () => Promise<ImportState>) => {
      setAttemptedState(state);
      setState(await loadNextState());
    },
  );

  async function loadDraft(upload: ImportUpload): Promise<ImportDraft> {
    return {upload, ...(await analyzeFile(api, upload))};
  }

  async function readFile(file: PickedFile): Promise<ImportState> {
    const {fileName, byteCount = 0} = file;
    try {
      if (byteCount > LIMITS.importByteCount) {
        throw new ApiError('limit_exceeded', `byteCount=${byteCount}`);
      }
      const draft = await loadDraft({collection, file, options: {language}});
      return {step: 'columns', draft};
    } catch (error) {
      const message = describeFileProblem(error, t);
      if (!message) {
        throw error;
      }
      return {step: 'file', problem: {fileName, message}};
    }
  }

  function showColumns(draft: ImportDraft): void {
    if (!isRunning) {
      setState({step: 'columns', draft});
    }
  }

  function showPreviousStep(): void {
    if (state.step === 'preview') {
      showColumns(state.draft);
    } else if (!isRunning) {
      setState({step: 'file'});
    }
  }

  return {
    collection:
      state.step === 'file' ? collection : state.draft.upload.collection,
    state,
    isRunning,
    errorText: state === attemptedState ? errorText : undefined,
    selectCollection: name => setParams({collection: name}),
    openFile: droppedFile =>
      runAction(async () => {
        const file = droppedFile ?? (await files.pickSpreadsheet());
        return file ? readFile(file) : state;
      }),
    selectTable: ({upload}, options) =>
      runAction(async () => ({
        step: 'columns',
        draft: await loadDraft({...upload, options: {...options, language}}),
      })),
    mapColumn: (draft, field, index) =>
      showColumns(changeMapping(draft, field, index)),
    selectDateOrder: (draft, dateOrder) =>
      showColumns(changeOptions(draft, {dateOrder})),
    showFileStep: () => setState({step: 'file'}),
    showPreviousStep:
      state.step === 'columns' || state.step === 'preview'
        ? showPreviousStep
        : undefined,
    showPreview: currentDraft =>
      runAction(async () => {
        const draft = currentDraft.preview
          ? currentDraft
          : await loadDraft(currentDraft.upload);
        return draft.preview
          ? {step: 'preview', draft, result: draft.preview}
          : {step: 'columns', draft};
      }),
    confirmImport: draft =>
      runAction(async () => {
        const result = await importFile(api, draft.upload);
        void syncNow();
        return {step: 'result', draft, result};
      }),
  };
}
