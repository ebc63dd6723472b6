import { expect, type Page } from '@playwright/test';

import { SERVER_URL } from './environment';
import { STORAGE_KEYS } from '../../dev/browser/storage-keys';

/** Drives one instance of the app, which talks to the real server with dev settings. */
export class AppDriver {
  /** The signed-in account's tokens. */
  session;

  constructor(readonly page: Page) {}

  /** Creates an account: `{ tier, secondsRemaining, spokenLevel, trialUsed }`, all optional. */
  async createAccount(fields = {}) {
    const response = await this.page.request.post(`${SERVER_URL}/dev/users`, { data: fields });
    await expect(response).toBeOK();
    return response.json();
  }

  /** Starts the app after first run: as a guest, or signed in to a new `account` or a `session`. */
  async open(path = '/', { account, session, settings = {}, devSettings = {} } = {}) {
    this.session = session ?? (account && (await this.createAccount(account)));
    const storedValues = {
      [STORAGE_KEYS.serverUrl]: SERVER_URL,
      [STORAGE_KEYS.settings]: JSON.stringify({
        version: 1,
        state: { hasCompletedFirstRun: true, ...settings },
      }),
      [STORAGE_KEYS.devSettings]: JSON.stringify({
        version: 0,
        state: { isMenuHidden: true, clipSource: 'suggestion', ...devSettings },
      }),
      ...(this.session && {
        [STORAGE_KEYS.session]: JSON.stringify({
          ...this.session,
          expiresAt: Date.now() + this.session.expiresInSeconds * 1000,
        }),
      }),
    };
    await this.page.addInitScript((values) => {
      // After a reload the app keeps what it has stored since.
      if (localStorage.length > 0) return;
      Object.entries(values).forEach(([key, value]) => localStorage.setItem(key, value));
    }, storedValues);
    // Against a dev preview, saving a file must not reload the page in the middle of a test.
    await this.page.routeWebSocket(/\/(hot|message)\b/, () => undefined);
    await this.page.goto(path, { timeout: 300_000 });
    await expect(this.page.getByRole('button').first()).toBeAttached({ timeout: 60_000 });
  }

  /** Finds an element of the screen on top; screens beneath it stay in the page, hidden. */
  get(testId: string) {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  getText(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true });
  }

  async tap(testId: string) {
    await this.get(testId).last().click();
  }

  async navigate(path: string) {
    await this.page.evaluate((target) => window.kailiao.navigate(target), path);
  }

  async updateSettings(changes) {
    await this.page.evaluate((values) => window.kailiao.updateSettings(values), changes);
  }

  async updateDevSettings(changes) {
    await this.page.evaluate((values) => window.kailiao.updateDevSettings(values), changes);
  }

  /**
   * Records each distinct text of the element `testId`, or each value of its `attribute`, until the
   * page reloads. Returns the function that reads them in order. Unlike polling, it misses no
   * short-lived value.
   */
  async recordValues(testId: string, attribute?: string) {
    const handle = await this.page.evaluateHandle(
      (target) => {
        const values = new Set<string>();
        new MutationObserver(() => {
          for (const element of document.querySelectorAll(`[data-testid="${target.testId}"]`)) {
            const value = target.attribute
              ? element.getAttribute(target.attribute)
              : element.textContent;
            if (value) values.add(value);
          }
        }).observe(document.body, {
          subtree: true,
          childList: true,
          characterData: true,
          attributes: true,
        });
        return values;
      },
      { testId, attribute },
    );
    return () => handle.evaluate((values) => [...values]);
  }

  /** Returns the seconds that the countdown `testId` shows. */
  async readCountdown(testId: string) {
    const [, minutes, seconds] = (await this.get(testId).textContent()).match(/(\d+):(\d\d)/);
    return Number(minutes) * 60 + Number(seconds);
  }

  getPlayedAudio() {
    return this.page.evaluate(() => window.kailiao.playedAudio);
  }

  /** Signs in from the Sign in screen through the page of test logins. */
  async signIn(loginName = 'New learner') {
    const popupPromise = this.page.waitForEvent('popup');
    await this.tap('sign-in-with-apple');
    await (await popupPromise).getByRole('button', { name: loginName }).click();
    await expect(this.get('sign-in-screen')).toBeHidden({ timeout: 60_000 });
    const storedSession = await this.page.evaluate(
      (key) => localStorage.getItem(key),
      STORAGE_KEYS.session,
    );
    this.session = JSON.parse(storedSession);
  }

  async pressMicrophone() {
    await expect(this.get('microphone-button')).toBeEnabled();
    await this.get('microphone-button').hover();
    await this.page.mouse.down();
  }

  async holdMicrophone(durationMs = 600) {
    await this.pressMicrophone();
    await this.page.waitForTimeout(durationMs);
    await this.page.mouse.up();
  }

  /** Calls the server as the signed-in account, and returns the JSON body if there is one. */
  async callServer(method: string, path: string, data?: object) {
    const response = await this.page.request.fetch(SERVER_URL + path, {
      method,
      data,
      headers: { Authorization: `Bearer ${this.session.accessToken}` },
    });
    await expect(response).toBeOK();
    return response.status() === 204 ? undefined : response.json();
  }

  /** Steers the dev tutor: `{ nextTranscript, nextEstimate, failingReplyCount, … }`. */
  async overrideTutor(overrides) {
    await this.callServer('PUT', `/dev/users/${this.session.userId}/tutor`, overrides);
  }
}
