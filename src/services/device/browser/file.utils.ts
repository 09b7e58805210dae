import type {PickedFile} from '../device.types';

interface FileDialogOptions {
  accept: string;
  multiple: boolean;
}

/** Opens the browser's file dialog. Resolves an empty array when the user cancels. */
export function selectFiles(options: FileDialogOptions): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), options, {
    type: 'file',
    hidden: true,
  });
  // Safari fires no change event on a detached input.
  document.body.append(input);
  return new Promise(resolve => {
    function closeDialog(): void {
      resolve(Array.from(input.files ?? []));
      input.remove();
    }
    input.addEventListener('change', closeDialog);
    input.addEventListener('cancel', closeDialog);
    input.click();
  });
}

export function createPickedFile(file: File): PickedFile {
  return {
    fileName: file.name,
    byteCount: file.size,
    appendToForm: (form, fieldName) => form.append(fieldName, file),
  };
}
