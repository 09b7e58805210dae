import {constants} from 'node:zlib';

/** Ids dominate what remains after the fastest level, so higher levels cost time and save little. */
export const SYNC_COMPRESSION = {
  // Up to this size, compressing takes less time than setting up a stream.
  syncThreshold: 64 * 1024,
  brotliOptions: {params: {[constants.BROTLI_PARAM_QUALITY]: 1}},
  zlibOptions: {level: constants.Z_BEST_SPEED},
};
