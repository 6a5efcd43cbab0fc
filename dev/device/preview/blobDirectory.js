function ignoreMissingFile(error) {
  if (error.name !== 'NotFoundError') {
    throw error;
  }
  return null;
}

/** A directory of the origin private file system, which survives a reload. */
export function createBlobDirectory(directoryName) {
  const directoryPromise = navigator.storage
    .getDirectory()
    .then(root => root.getDirectoryHandle(directoryName, { create: true }));

  // The lock keeps operations in call order and hides half-written files.
  function runExclusively(operation) {
    return navigator.locks.request(directoryName, async () =>
      operation(await directoryPromise),
    );
  }

  return {
    listNames: () =>
      runExclusively(directory => Array.fromAsync(directory.keys())),

    /** Resolves to null if `name` does not exist. */
    readBlob: name =>
      runExclusively(async directory => {
        const file = await (await directory.getFileHandle(name)).getFile();
        return new Blob([await file.arrayBuffer()]);
      }).catch(ignoreMissingFile),

    writeBlob: (name, blob) =>
      runExclusively(async directory => {
        const handle = await directory.getFileHandle(name, { create: true });
        await blob.stream().pipeTo(await handle.createWritable());
      }),

    removeBlob: name =>
      runExclusively(directory =>
        directory.removeEntry(name).catch(ignoreMissingFile),
      ),
  };
}
