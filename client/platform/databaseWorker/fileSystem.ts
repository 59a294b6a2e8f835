import { SQLITE_FULL, SQLITE_OK } from '@journeyapps/wa-sqlite';
import { OPFSCoopSyncVFS } from '@journeyapps/wa-sqlite/src/examples/OPFSCoopSyncVFS.js';
import { whenFileIsFree } from '../whenFileIsFree';

function waitForClosingTabs(): void {
  const { createSyncAccessHandle } = FileSystemFileHandle.prototype;
  FileSystemFileHandle.prototype.createSyncAccessHandle = function () {
    return whenFileIsFree(() => createSyncAccessHandle.call(this));
  };
}

function pathOf(name: string): string {
  return new URL(name, 'file://').pathname;
}

/** wa-sqlite's file system for several tabs, with the gaps closed that could cost a commit. */
export function createFileSystem(name: string, module: unknown): SQLiteVFS {
  waitForClosingTabs();
  // `create` would also make temporary files. We need none, and a full quota would refuse them.
  const vfs = new OPFSCoopSyncVFS(name, module);
  // The default of 64 is too short for a name made of two ids.
  vfs.mxPathname = 256;
  const access = vfs.jAccess.bind(vfs);
  const remove = vfs.jDelete.bind(vfs);
  const write = vfs.jWrite.bind(vfs);

  // It remembers which files exist, and so would miss the journal of a tab that died mid-write.
  vfs.jAccess = (file, flags, result) => {
    const path = pathOf(file);
    const size = vfs.persistentFiles.get(path)?.accessHandle?.getSize();
    if (size) vfs.accessiblePaths.add(path);
    else if (size === 0) vfs.accessiblePaths.delete(path);
    return access(file, flags, result);
  };

  // Emptying the journal is the commit, so that too must reach the disk.
  vfs.jDelete = (file, syncFolder) => {
    const code = remove(file, syncFolder);
    vfs.persistentFiles.get(pathOf(file))?.accessHandle?.flush();
    return code;
  };

  vfs.jWrite = (file, data, offset) => {
    const code = write(file, data, offset);
    const full = code !== SQLITE_OK && /quota|short write/i.test(String(vfs.lastError));
    return full ? SQLITE_FULL : code;
  };

  return vfs;
}
