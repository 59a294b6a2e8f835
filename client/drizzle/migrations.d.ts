declare const bundle: {
  /** The SQL of each migration, in order. */
  migrations: Record<string, string>;
};
export default bundle;
