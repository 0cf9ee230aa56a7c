// The part of expo-file-system that the app uses, in memory.
const files = new Map();

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join("/");
  }
}

class File extends Entry {
  get size() {
    return files.get(this.uri).length;
  }
  create() {
    files.set(this.uri, new Uint8Array());
  }
  write(bytes) {
    files.set(this.uri, bytes);
  }
  async bytes() {
    return files.get(this.uri);
  }
  async move(destination) {
    destination.write(files.get(this.uri));
    files.delete(this.uri);
  }
}

class Directory extends Entry {
  get contents() {
    return [...files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
  }
  get exists() {
    return this.contents.length > 0;
  }
  create() {}
  delete() {
    this.contents.forEach((uri) => files.delete(uri));
  }
}

module.exports = { File, Directory, Paths: { cache: new Directory("file:///cache") }, files };
