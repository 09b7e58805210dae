import type {BrowserContext} from '@playwright/test';

// Development builds log it because playwright.config.ts sets reducedMotion.
const REDUCED_MOTION_WARNING =
  /\[Reanimated\] Reduced motion setting is enabled/;
const SERVICE_WORKER_WARNING =
  /Service Worker registration blocked by Playwright/;

/** Collects console errors and warnings, uncaught exceptions and requests to other origins. */
export class BrowserMonitor {
  private readonly consoleMessages: string[] = [];
  private readonly violations: string[] = [];
  private readonly allowedPatterns = [
    REDUCED_MOTION_WARNING,
    SERVICE_WORKER_WARNING,
  ];
  private readonly allowedOrigins: Set<string>;

  constructor(serverOrigin: string) {
    this.allowedOrigins = new Set([serverOrigin]);
  }

  watchContext(context: BrowserContext): void {
    context.on('console', message => {
      if (['error', 'warning'].includes(message.type())) {
        this.consoleMessages.push(
          `console ${message.type()}: ${message.text()} (${message.location().url})`,
        );
      }
    });
    context.on('weberror', webError => {
      const error = webError.error();
      this.violations.push(`uncaught exception: ${error.stack || error}`);
    });
    context.on('request', request => {
      const url = new URL(request.url());
      if (url.protocol !== 'data:' && !this.allowedOrigins.has(url.origin)) {
        this.violations.push(`request to another origin: ${url}`);
      }
    });
  }

  allowConsoleMessage(pattern: RegExp): void {
    this.allowedPatterns.push(pattern);
  }

  /** For tests that go offline or abort requests. */
  allowNetworkFailures(): void {
    this.allowConsoleMessage(/Failed to load resource: net::ERR_/);
  }

  /** Chromium logs every 4xx and 5xx response as a console error. */
  allowHttpStatus(...statusCodes: number[]): void {
    this.allowConsoleMessage(
      new RegExp(`responded with a status of (${statusCodes.join('|')})`),
    );
  }

  /** For tests that start a second server or a proxy. */
  allowOrigin(origin: string): void {
    this.allowedOrigins.add(origin);
  }

  listViolations(): string[] {
    return [
      ...this.violations,
      ...this.consoleMessages.filter(
        message => !this.allowedPatterns.some(pattern => pattern.test(message)),
      ),
    ];
  }
}
