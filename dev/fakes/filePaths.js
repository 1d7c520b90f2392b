// Directory operations for the file stores that hold a flat list of paths.

export function isWithinPath(filePath, path) {
  return path === "" || filePath === path || filePath.startsWith(`${path}/`);
}

/** Lists the direct children of `directory` among `files` ({path, sizeBytes, modifiedAt}). */
export function listChildren(files, directory) {
  const prefix = directory && `${directory}/`;
  const entriesByName = new Map();
  for (const { path, sizeBytes, modifiedAt } of files) {
    if (!path.startsWith(prefix)) continue;
    const [name, ...childNames] = path.slice(prefix.length).split("/");
    entriesByName.set(name, { name, isDirectory: childNames.length > 0, sizeBytes, modifiedAt });
  }
  return [...entriesByName.values()];
}

export function getFileName(path) {
  return path.split("/").at(-1);
}
