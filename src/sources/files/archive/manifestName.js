/** A ZIP that holds this file is a backup. */
export const MANIFEST_NAME = 'running-log-backup.json';
