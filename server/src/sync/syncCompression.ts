import {constants} from 'node:zlib';

const CHUNK_SIZE = 64 * 1024;

/** Ids dominate what remains after the fastest level, so higher levels cost time and save little. */
export const SYNC_COMPRESSION = {
  // Up to this size, compressing takes less time than setting up a stream.
  syncThreshold: CHUNK_SIZE,
  brotliOptions: {
    chunkSize: CHUNK_SIZE,
    params: {[constants.BROTLI_PARAM_QUALITY]: 1},
  },
  zlibOptions: {chunkSize: CHUNK_SIZE, level: constants.Z_BEST_SPEED},
};
