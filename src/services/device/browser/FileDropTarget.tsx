import type {DragEvent, ReactElement} from 'react';
import type {FileDropTargetProps} from '../device.types';
import {createPickedFile} from './file.utils';

export function FileDropTarget({
  children,
  onDropFile,
  onDragStateChange,
}: FileDropTargetProps): ReactElement {
  function handleDragOver(event: DragEvent): void {
    if (event.dataTransfer.types.includes('Files')) {
      event.preventDefault();
      onDragStateChange(true);
    }
  }

  function handleDragLeave({currentTarget, relatedTarget}: DragEvent): void {
    if (!currentTarget.contains(relatedTarget as Node | null)) {
      onDragStateChange(false);
    }
  }

  function handleDrop(event: DragEvent): void {
    event.preventDefault();
    onDragStateChange(false);
    const [file] = event.dataTransfer.files;
    if (file) {
      onDropFile(createPickedFile(file));
    }
  }

  return (
    <div
      onDragEnter={handleDragOver}
      onDragOver={handleDragOver}
      onDragLeave={handleDragLeave}
      onDrop={handleDrop}>
      {children}
    </div>
  );
}
