import {promisify} from 'node:util';
import {webpack, type Configuration} from 'webpack';

type ConfigFactory = (
  environment: {outputDirectory: string},
  options: {mode: 'development'},
) => Configuration;

interface WebBuild {
  /** Resolves after the first compilation, also one with errors. */
  firstCompilation: Promise<void>;
  close(): Promise<void>;
}

/** Builds the app and the phone preview into `outputDirectory`, and again after every change. */
export function watchWebBuild(outputDirectory: string): WebBuild {
  const createConfig: ConfigFactory = require('./preview/webpack.config');
  const compiler = webpack(
    createConfig({outputDirectory}, {mode: 'development'}),
  );
  const firstCompilation = new Promise<void>(resolve => {
    compiler.watch({ignored: /node_modules/}, (error, stats) => {
      console.log(
        error ??
          stats?.toString({
            preset: 'errors-warnings',
            version: true,
            timings: true,
          }),
      );
      resolve();
    });
  });
  return {
    firstCompilation,
    close: promisify(compiler.close.bind(compiler)),
  };
}
