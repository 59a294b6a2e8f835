interface FileSystemSyncAccessHandle {
  getSize(): number;
  flush(): void;
}

interface FileSystemFileHandle {
  createSyncAccessHandle: (this: FileSystemFileHandle) => Promise<FileSystemSyncAccessHandle>;
}

declare module '@journeyapps/wa-sqlite/src/examples/OPFSCoopSyncVFS.js' {
  export interface OPFSCoopSyncVFS extends SQLiteVFS {
    lastError: Error | null;
    persistentFiles: Map<string, { accessHandle: FileSystemSyncAccessHandle | null }>;
    accessiblePaths: Set<string>;
    jAccess(name: string, flags: number, result: DataView): number;
    jDelete(name: string, syncFolder: number): number;
    jWrite(file: number, data: Uint8Array, offset: number): number;
  }
  export const OPFSCoopSyncVFS: new (name: string, module: unknown) => OPFSCoopSyncVFS;
}
