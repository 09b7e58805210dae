import {Readable} from 'node:stream';

const FLUSH_LENGTH = 64 * 1024;

/**
 * Returns what `produceText` writes: as a string when it is short, which is cheaper to send,
 * and otherwise as a stream that starts before the producer ends. The stream buffers
 * without limit, so that a slow client never holds the producer's database connection.
 */
export function createTextResponse(
  produceText: (writeText: (text: string) => void) => Promise<void>,
): Promise<string | Readable> {
  return new Promise((resolve, reject) => {
    let pendingText = '';
    let stream: Readable | undefined;

    function writeText(text: string): void {
      pendingText += text;
      if (pendingText.length >= FLUSH_LENGTH) {
        // The listener covers a failure before the consumer has added its own.
        stream ??= new Readable({read() {}}).on('error', () => {});
        stream.push(pendingText);
        pendingText = '';
        resolve(stream);
      }
    }

    produceText(writeText).then(
      () => {
        stream?.push(pendingText);
        stream?.push(null);
        resolve(pendingText);
      },
      error => (stream ? stream.destroy(error) : reject(error)),
    );
  });
}
