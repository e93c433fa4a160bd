export class StorageWriteError extends Error {
  name = 'StorageWriteError';

  constructor(key, cause) {
    super(`Writing storage key "${key}" failed`, { cause });
  }
}

export class UnreadableRecordError extends Error {
  name = 'UnreadableRecordError';

  constructor(key, cause) {
    super(`The value of storage key "${key}" is not valid JSON for its schema`, { cause });
  }
}
