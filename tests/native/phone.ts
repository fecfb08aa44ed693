import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { vi } from 'vitest';
import type { Rider } from '@/runtime/rider';
import type { BadLink } from '../support/bad-link';
import { AppProcess } from './fakes/app-process';
import type { ServiceOptions } from './fakes/background-actions';
import { BackgroundSession } from './fakes/background-session';
import { loadApp } from './load-app';

/** How long either system lets an app that has left run on. */
const GRACE_MS = 50;

export interface PhoneOptions {
  expoGo?: boolean;
  /** Runs the video library too, which files recordings and keeps copies of them. */
  withLibrary?: boolean;
}

/** A phone: all that outlives the app, and what the rider and the system can do to it. */
export class Phone {
  readonly events = new EventEmitter().setMaxListeners(0);
  readonly root = fs.mkdtempSync(path.join(tmpdir(), 'barrel-phone-'));
  readonly disk = {
    documents: path.join(this.root, 'first/Documents'),
    cache: path.join(this.root, 'Caches'),
    freeBytes: 1e10,
  };
  readonly storage = new Map<string, string>();
  readonly keychain = new Map<string, { value: string; access: string }>();
  readonly notices: { title: string; body: string }[] = [];
  readonly definedTasks = new Map<string, () => Promise<number>>();
  readonly registeredTasks = new Set<string>();
  readonly pendingPicks: object[] = [];
  readonly runs: AppProcess[] = [];
  readonly session = new BackgroundSession(() => this.link !== 'none');
  /** Android's foreground service, or the time that iOS has lent. */
  service?: ServiceOptions;
  serviceStarting = false;
  appState: 'active' | 'inactive' | 'background' = 'background';
  link: 'wifi' | 'cellular' | 'none' = 'cellular';
  lock: 'unlocked' | 'locked' | 'neverUnlocked' = 'unlocked';
  mayNotify = false;
  mayFilm = true;
  onPicker: (source: string, options: object) => unknown = () => ({ canceled: true, assets: null });
  /** Runs the app's timers and clock this many times faster. */
  haste = 1;
  private loaded!: Awaited<ReturnType<typeof loadApp>>;
  private inTask = false;

  constructor(
    readonly os: 'ios' | 'android',
    readonly wire: BadLink,
    readonly options: PhoneOptions,
  ) {
    fs.mkdirSync(this.disk.documents, { recursive: true });
    fs.mkdirSync(this.disk.cache);
  }

  get app() {
    return this.runs.at(-1)!;
  }

  async accounts() {
    return (await this.loaded.app()).session;
  }

  /** The rider taps the icon. Gives whoever is signed in. */
  async open(onceLoaded?: () => void): Promise<Rider> {
    this.lock = 'unlocked';
    if (!this.app || this.app.dead) {
      this.appState = 'active';
      await this.launch();
    } else {
      this.app.thaw();
      this.setAppState('active');
    }
    onceLoaded?.();
    return (await this.loaded.rider())!;
  }

  /** She locks the phone and pockets it. Resolves once the app is frozen or held by a service. */
  async pocket() {
    if (this.os === 'ios') this.setAppState('inactive');
    this.setAppState('background');
    this.lock = 'locked';
    await this.settle();
  }

  /** The system ends the app, as for memory. Its iOS tasks carry on. */
  kill() {
    this.app.kill();
    this.service = undefined;
    this.appState = 'background';
    this.definedTasks.clear();
  }

  forceQuit() {
    this.kill();
    this.session.cancelAll();
  }

  /** The system runs the registered background tasks, starting the app with no screen if need be. */
  async runBackgroundTasks() {
    this.inTask = true;
    if (this.app.dead) await this.launch();
    this.app.thaw();
    const names = [...this.registeredTasks];
    const results = await Promise.all(names.map((name) => this.definedTasks.get(name)!()));
    this.inTask = false;
    await this.settle();
    return results;
  }

  setLink(link: Phone['link']) {
    this.link = link;
    this.wire.setOnline(link !== 'none');
    this.events.emit('link');
  }

  setService(service?: ServiceOptions) {
    this.service = service;
    if (!service && this.appState === 'background') void this.settle();
  }

  /** A picker's result for a file that it has copied into the cache. */
  picked(bytes: Uint8Array) {
    const file = path.join(this.disk.cache, `${randomUUID()}.mov`);
    fs.writeFileSync(file, bytes);
    const asset = { uri: pathToFileURL(file).href, type: 'video', fileName: null };
    return { canceled: false, assets: [asset] };
  }

  /** The rider films this and the app queues it. Gives the video's id. */
  async film(rider: Rider, bytes: Uint8Array, links: object = {}) {
    this.onPicker = () => this.picked(bytes);
    const [file] = await rider.uploads.picks.pick('camera', links);
    return rider.uploads.addVideo(file!, { date: '2026-05-02', ...links });
  }

  /** Every file that the app holds, by its path under the rider's folder. */
  files() {
    return fs
      .readdirSync(this.disk.documents, { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map((entry) => path.join(entry.parentPath, entry.name).replace(/.*riders\/[^/]+\//, ''));
  }

  /** What an update of the app does on iOS. */
  moveDocuments() {
    fs.renameSync(path.dirname(this.disk.documents), path.join(this.root, 'second'));
    this.disk.documents = path.join(this.root, 'second/Documents');
  }

  purgeCache() {
    fs.rmSync(this.disk.cache, { recursive: true });
    fs.mkdirSync(this.disk.cache);
  }

  close() {
    this.app?.kill();
    this.session.close();
    fs.rmSync(this.root, { recursive: true, force: true });
  }

  private setAppState(state: Phone['appState']) {
    this.appState = state;
    this.events.emit('appState', state);
  }

  private async launch() {
    this.runs.push(new AppProcess(() => this.haste));
    this.loaded = await loadApp(this, this.app);
  }

  private async settle() {
    const { app } = this;
    await new Promise((resolve) => setTimeout(resolve, GRACE_MS));
    if (this.os === 'ios') await vi.waitUntil(() => !this.service, { timeout: 30_000 });
    const isHeld = this.service || this.serviceStarting || this.inTask;
    if (this.appState === 'background' && !isHeld) app.freeze();
  }
}
