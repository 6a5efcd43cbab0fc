// An in-memory @dr.pogodin/react-native-fs. File contents are Latin-1 strings.
export const contentByPath = new Map();

export const DocumentDirectoryPath = '/documents';
export const CachesDirectoryPath = '/caches';
export const TemporaryDirectoryPath = '/temporary';

function listPaths(path) {
  return [...contentByPath.keys()].filter(filePath =>
    `${filePath}/`.startsWith(`${path}/`),
  );
}

function listExistingPaths(path) {
  const paths = listPaths(path);
  if (paths.length === 0) {
    throw new Error(`path=${path} does not exist`);
  }
  return paths;
}

export const mkdir = jest.fn(async () => {});
export const exists = async path => listPaths(path).length > 0;
export const stat = async path => ({ size: contentByPath.get(path).length });
export const readFile = async path => contentByPath.get(path);
export const read = async (path, length) =>
  contentByPath.get(path).slice(0, length);
export const readdir = async path =>
  listPaths(path).map(
    filePath => filePath.slice(path.length + 1).split('/')[0],
  );

export const unlink = jest.fn(async path => {
  listExistingPaths(path).forEach(filePath => contentByPath.delete(filePath));
});

export async function moveFile(from, to) {
  const [path] = listExistingPaths(from.replace('file://', ''));
  contentByPath.set(to, contentByPath.get(path));
  contentByPath.delete(path);
}
