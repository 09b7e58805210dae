import {constants} from 'node:zlib';

const CHUNK_SIZE = 256 * 1024;

/** Ids dominate what remains after the fastest level, so higher levels cost time and save little. */
export const SYNC_COMPRESSION = {
  brotliOptions: {
    chunkSize: CHUNK_SIZE,
    params: {[constants.BROTLI_PARAM_QUALITY]: 1},
  },
  zlibOptions: {chunkSize: CHUNK_SIZE, level: constants.Z_BEST_SPEED},
};
