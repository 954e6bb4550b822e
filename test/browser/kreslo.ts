import { expect } from '@playwright/test';

/** One browser profile with the app open, driven by what a person would see and press. */
export class Kreslo {
  consoleErrors = [];

  constructor(page, server) {
    this.page = page;
    this.server = server;
    page.on('pageerror', (error) => this.consoleErrors.push(error.stack));
    page.on('console', (message) => {
      // Chromium itself logs every request that fails, as they must when offline.
      if (message.type() === 'error' && !message.text().startsWith('Failed to load resource'))
        this.consoleErrors.push(message.text());
    });
  }

  role(role, name, within = this.page) {
    return within.getByRole(role, { name, exact: typeof name === 'string' });
  }

  text(text, within = this.page) {
    return within.getByText(text).filter({ visible: true });
  }

  get sheet() {
    return this.page.getByRole('dialog');
  }

  get editor() {
    return this.role('textbox', 'Entry text');
  }

  see = (text, within?) => this.text(text, within).first().waitFor();
  seeNo = (text) => expect(this.text(text)).toHaveCount(0);
  press = (name, within?) => this.role('button', name, within).first().click();
  pick = (name) => this.role('radio', name).click();
  fill = (label, value) =>
    this.page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(value);
  tab = (name) => this.page.getByRole('tab', { name }).click();
  visit = (path) => this.page.goto(this.server.url + path);
  meeting = (name) => this.role('group', name);

  async tick(name, within?) {
    const box = this.role('checkbox', name, within);
    await box.click();
    await expect(box).toBeChecked();
  }

  /** Presses Save and waits for the form to close. */
  async save(label = 'Save') {
    await this.press(label);
    await expect(this.role('button', label)).toHaveCount(0);
  }

  async home() {
    while (!(await this.page.getByRole('tab').count())) {
      await this.press('Back');
      await this.page.evaluate(() => new Promise(requestAnimationFrame));
    }
    await this.tab('Today');
  }

  async open(tab) {
    await this.home();
    await this.tab(tab);
  }

  async settings(row?) {
    await this.home();
    await this.press('Settings');
    if (row) await this.press(new RegExp(`^${row}`));
  }

  async enterCode(email) {
    await expect(this.role('textbox', 'Code from the e-mail')).toBeVisible();
    await this.fill('Code from the e-mail', this.server.inbox.codeFor(email));
  }

  async signIn(email, landmark = 'New inquiries') {
    this.email = email;
    await this.fill('E-mail', email);
    await this.press('Get a code');
    await this.enterCode(email);
    await this.press('Sign in');
    await this.see(landmark);
  }

  async goOffline() {
    await this.page.waitForFunction(() => navigator.serviceWorker.controller);
    await this.page.context().setOffline(true);
  }

  goOnline = () => this.page.context().setOffline(false);

  async setDiskFull(full) {
    const store = this.page.workers().findLast((worker) => worker.url().includes('store-worker'));
    await store.evaluate((isFull) => {
      const { prototype } = FileSystemSyncAccessHandle;
      globalThis.realWrite ??= prototype.write;
      prototype.write = isFull ? () => 0 : globalThis.realWrite;
    }, full);
  }

  async loseKey() {
    await this.visit('/api/health');
    await this.page.evaluate(
      () => new Promise((resolve) => (indexedDB.deleteDatabase('kreslo-keys').onsuccess = resolve)),
    );
    await this.visit('/');
  }

  async allSent() {
    await this.settings('Not sent');
    await this.see('Everything is sent');
    await this.home();
  }

  /** Ends on the client's card. */
  async addClient(name, fields = {}) {
    await this.open('Clients');
    await this.press('New client');
    for (const [label, value] of Object.entries({ Name: name, ...fields }))
      await this.fill(label, value);
    await this.save();
    await this.see('Pinned summary');
  }

  async openClient(name) {
    await this.open('Clients');
    await this.press(new RegExp(`^${name}`));
    await this.see('Pinned summary');
  }

  /** `day` as in "17 March 2027", within the weeks that the picker opens on. */
  async chooseDay(label, day) {
    await this.press(new RegExp(`^${label}:`));
    await this.press(day, this.sheet);
  }

  async chooseTime(time) {
    await this.press(/^Start:/);
    await this.pick(time.slice(0, 2));
    await this.pick(time.slice(2));
    await this.press('Done');
  }

  async chooseClients(names, label = /^(With whom|Participants|For whom):/) {
    for (const name of names) {
      await this.press(label);
      await this.role('checkbox', name).click();
      await this.page.keyboard.press('Escape');
      await expect(this.sheet).toHaveCount(0);
    }
  }

  async startBooking({ type, clients = [], day, time, price, weeks, ...fields }) {
    await this.home();
    await this.press('New meeting');
    if (type) await this.pick(type);
    await this.chooseClients(clients);
    if (day) await this.chooseDay('Date', day);
    if (time) await this.chooseTime(time);
    if (price) await this.fill('Price, ₽', price);
    for (const [label, value] of Object.entries(fields)) await this.fill(label, value);
    if (!weeks) return;
    await this.role('switch', 'Repeat').click();
    await this.pick('By count');
    await this.fill('Meetings in the series', String(weeks));
  }

  async book(details) {
    await this.startBooking(details);
    await this.save();
  }

  async write(text) {
    await this.editor.fill(text);
    await this.see(/· Saved$/);
  }

  async attach(file) {
    await this.press('Attach');
    const choosing = this.page.waitForEvent('filechooser');
    await this.press('Files');
    await (await choosing).setFiles(file);
  }

  async dictate() {
    await this.press('Dictate');
    await this.press('Start dictating');
    await this.see(/00:0[1-9] \/ 10:00/);
    await this.press('Stop');
  }

  /** Every file and value that the app's origin holds, the app's own cached code aside. */
  stored = () =>
    this.page.evaluate(async () => {
      const filesIn = async (folder, path) =>
        (
          await Promise.all(
            (await Array.fromAsync(folder.values())).map((entry) =>
              entry.kind === 'file' ? path + entry.name : filesIn(entry, `${path}${entry.name}/`),
            ),
          )
        ).flat();
      const done = (request) =>
        new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
      const values = [];
      for (const { name } of await indexedDB.databases()) {
        const db = await done(indexedDB.open(name));
        for (const store of db.objectStoreNames)
          values.push(...(await done(db.transaction(store).objectStore(store).getAllKeys())));
        db.close();
      }
      return {
        files: await filesIn(await navigator.storage.getDirectory(), ''),
        values: [...values, ...Object.keys(localStorage), ...Object.keys(sessionStorage)],
      };
    });
}
