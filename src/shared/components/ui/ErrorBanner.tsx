import type {ReactNode} from 'react';
import {Banner} from './Banner';

/** Renders nothing without a message. */
export function ErrorBanner({
  message,
}: {
  message: string | undefined;
}): ReactNode {
  return message ? <Banner tone="danger" message={message} /> : null;
}
