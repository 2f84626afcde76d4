/** The URIs of the files that exist. */
export const storedFileUris = new Set();

export const Paths = { document: { uri: 'file:///documents' } };

const joinUris = (parts) => parts.map((part) => part.uri ?? part).join('/');

export class Directory {
  constructor(...parts) {
    this.uri = joinUris(parts);
  }

  create() {}
}

export class File {
  constructor(...parts) {
    this.uri = joinUris(parts);
  }

  get exists() {
    return storedFileUris.has(this.uri);
  }

  async move(destination) {
    storedFileUris.delete(this.uri);
    storedFileUris.add(destination.uri);
  }

  delete() {
    storedFileUris.delete(this.uri);
  }
}
