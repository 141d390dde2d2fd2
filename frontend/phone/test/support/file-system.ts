// expo-file-system in memory. As on a phone, writing into a missing folder and reading a missing file throw.
const ROOTS = { document: "file:///documents/", cache: "file:///cache/" };

export const disk = {
  /** By URI. A folder's ends in a slash and holds null. */
  entries: new Map<string, Uint8Array | null>(),
  roots: { ...ROOTS },
  reset() {
    disk.roots = { ...ROOTS };
    disk.entries = new Map(Object.values(ROOTS).map((uri) => [uri, null]));
  },
  /** Leaves a file in the cache, as a camera or a picker does, and gives its URI. */
  drop(name: string, bytes: Uint8Array) {
    disk.entries.set(disk.roots.cache + name, bytes);
    return disk.roots.cache + name;
  },
  /** Puts a file in place, with its folders. */
  install(uri: string, bytes: Uint8Array) {
    const file = new File(uri);
    file.create({ intermediates: true });
    file.write(bytes);
  },
};
disk.reset();

const join = (parts) => parts.map((part) => (part.uri ?? part).replace(/\/$/, "")).join("/");

function need(holds: boolean, problem: string) {
  if (!holds) throw new Error(problem);
}

class Entry {
  uri = "";
  get name() {
    return this.uri.split("/").findLast(Boolean);
  }
  get exists() {
    return disk.entries.has(this.uri);
  }
  get parentDirectory() {
    return new Directory(this.uri.replace(/[^/]+\/?$/, ""));
  }
  create({ intermediates = false, overwrite = false, idempotent = false } = {}) {
    if (this.exists && idempotent) return;
    need(!this.exists || overwrite, `${this.uri} exists`);
    if (intermediates && !this.parentDirectory.exists) this.parentDirectory.create({ intermediates });
    this.store(this instanceof Directory ? null : new Uint8Array());
  }
  store(content: Uint8Array | null) {
    need(this.parentDirectory.exists, `${this.uri} has no folder`);
    disk.entries.set(this.uri, content);
  }
  delete() {
    need(this.exists, `${this.uri} does not exist`);
    for (const uri of disk.entries.keys()) {
      if (uri === this.uri || (this instanceof Directory && uri.startsWith(this.uri))) disk.entries.delete(uri);
    }
  }
}

export class Directory extends Entry {
  constructor(...parts) {
    super();
    this.uri = `${join(parts)}/`;
  }
  list() {
    need(this.exists, `${this.uri} does not exist`);
    return [...disk.entries.keys()]
      .filter((uri) => uri.startsWith(this.uri) && /^[^/]+\/?$/.test(uri.slice(this.uri.length)))
      .map((uri) => (uri.endsWith("/") ? new Directory(uri) : new File(uri)));
  }
}

export class File extends Entry {
  constructor(...parts) {
    super();
    this.uri = join(parts);
  }
  get size() {
    return disk.entries.get(this.uri)?.length ?? 0;
  }
  write(content: string | Uint8Array) {
    this.store(Buffer.from(content));
  }
  writableStream = () =>
    new outside.WritableStream({ write: (chunk) => this.store(Buffer.concat([this.bytesSync(), chunk])) });
  bytesSync() {
    need(this.exists, `${this.uri} does not exist`);
    return disk.entries.get(this.uri);
  }
  bytes = async () => this.bytesSync();
  async copy(destination: File) {
    need(!destination.exists, `${destination.uri} exists`);
    destination.store(this.bytesSync());
  }
}

export const Paths = {
  get document() {
    return new Directory(disk.roots.document);
  },
  get cache() {
    return new Directory(disk.roots.cache);
  },
};
