import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import type { AppProcess } from './app-process';
import type { BackgroundSession, Transfer } from './background-session';

export interface Disk {
  documents: string;
  cache: string;
  freeBytes: number;
}

type Part = string | { uri: string };

function resolve([first, ...rest]: Part[]) {
  const root = fileURLToPath(typeof first === 'string' ? first : first!.uri);
  return path.join(root, ...(rest as string[]));
}

/** expo-file-system 57, as its Swift and Kotlin behave, on a real folder. */
export function fakeFileSystem(app: AppProcess, disk: Disk, session?: BackgroundSession) {
  class Entry {
    path: string;
    constructor(...parts: Part[]) {
      this.path = resolve(parts);
    }
    get uri() {
      return pathToFileURL(this.path).href;
    }
    get name() {
      return path.basename(this.path);
    }
    get extension() {
      return path.extname(this.path);
    }
    get parentDirectory() {
      return new Directory(pathToFileURL(path.dirname(this.path)).href);
    }
    /** Throws when there is nothing to delete. */
    delete() {
      fs.rmSync(this.path, { recursive: true });
    }
  }

  class Directory extends Entry {
    get exists() {
      return fs.statSync(this.path, { throwIfNoEntry: false })?.isDirectory() ?? false;
    }
    create({ intermediates = false, idempotent = false } = {}) {
      if (this.exists && !idempotent) throw new Error('The directory already exists');
      if (!this.exists) fs.mkdirSync(this.path, { recursive: intermediates });
    }
    list() {
      return fs
        .readdirSync(this.path, { withFileTypes: true })
        .map((entry) => new (entry.isDirectory() ? Directory : File)(this, entry.name));
    }
  }

  class File extends Entry {
    get exists() {
      return fs.statSync(this.path, { throwIfNoEntry: false })?.isFile() ?? false;
    }
    /** Null for a missing file, whatever the declared type says. */
    get size() {
      return this.exists ? fs.statSync(this.path).size : null;
    }
    /** Makes no folder, is not atomic, and leaves a stub behind on a full disk. */
    write(content: string | Uint8Array) {
      const fits = Buffer.byteLength(content) <= disk.freeBytes;
      fs.writeFileSync(this.path, fits ? content : '');
      if (!fits) throw new Error('No space left on device');
      disk.freeBytes -= Buffer.byteLength(content);
    }
    text() {
      return app.answer(() => fs.readFileSync(this.path, 'utf8'));
    }
    slice(): never {
      throw new Error('slice() loads the whole file into memory');
    }
    /** With `overwrite`, the old file is deleted first, so the move is not atomic. */
    moveSync(to: File, { overwrite = false } = {}) {
      if (to.exists && !overwrite) throw new Error('The destination already exists');
      fs.renameSync(this.path, to.path);
      this.path = to.path;
    }
    move(to: File, options?: { overwrite?: boolean }) {
      return app.answer(() => this.moveSync(to, options));
    }
    copy(to: File) {
      return app.answer(() => fs.copyFileSync(this.path, to.path, fs.constants.COPYFILE_EXCL));
    }
    open(mode = 'rw') {
      if (mode !== 'r') throw new Error('On Android this mode creates a missing file');
      const descriptor = fs.openSync(this.path, 'r');
      return {
        offset: 0,
        readBytes(length: number) {
          const bytes = new Uint8Array(length);
          const count = fs.readSync(descriptor, bytes, 0, length, this.offset);
          this.offset += count;
          return bytes.slice(0, count);
        },
        close: () => fs.closeSync(descriptor),
      };
    }
    createUploadTask(url: string, options: UploadOptions) {
      if (!session || options.sessionType === 'foreground') {
        throw new Error('This upload would stop with the app');
      }
      return new UploadTask(this, url, options, session);
    }
  }

  interface UploadOptions {
    httpMethod?: string;
    headers?: Record<string, string>;
    sessionType?: string;
    onProgress?: (progress: { bytesSent: number; totalBytes: number }) => void;
  }

  const collected = new FinalizationRegistry<Transfer>((transfer) => {
    if (!app.dead) session?.cancel(transfer);
  });

  /** Built apart from the task, which the session must not keep alive. */
  function transferOf(file: File, url: string, options: UploadOptions, onEnd: Transfer['onEnd']) {
    const { httpMethod: method = 'POST', headers = {}, onProgress } = options;
    const report = (bytes: number) =>
      app.deliver(() => onProgress?.({ bytesSent: bytes, totalBytes: bytes }));
    return { path: file.path, url, method, headers: { ...headers }, onProgress: report, onEnd };
  }

  class UploadTask {
    private transfer?: Transfer;
    constructor(
      private readonly file: File,
      private readonly url: string,
      private readonly options: UploadOptions,
      private readonly session: BackgroundSession,
    ) {}

    uploadAsync() {
      if (this.transfer) throw new Error('Cannot call uploadAsync() twice');
      const { promise, settle } = outcome(app);
      if (!this.file.exists) app.crash('uploadTask(with:fromFile:) was given a missing file');
      if (!app.running) return promise;
      this.transfer = transferOf(this.file, this.url, this.options, settle);
      collected.register(this, this.transfer);
      this.session.add(this.transfer);
      return promise;
    }

    cancel() {
      if (this.transfer?.request) app.crash('cancel() raced with the end of its task');
      else if (this.transfer) this.session.cancel(this.transfer);
    }
  }

  const Paths = {
    get document() {
      return new Directory(pathToFileURL(disk.documents).href);
    },
    get cache() {
      return new Directory(pathToFileURL(disk.cache).href);
    },
    get availableDiskSpace() {
      return disk.freeBytes;
    },
  };
  return { File, Directory, Paths, FileMode: { ReadOnly: 'r', ReadWrite: 'rw' } };
}

function outcome(app: AppProcess) {
  let settle!: Transfer['onEnd'];
  const promise = new Promise((resolve, reject) => {
    settle = (result) => app.deliver(() => (result instanceof Error ? reject : resolve)(result));
  });
  return { promise, settle };
}
