import { createMigrate, createTransform, persistReducer } from 'redux-persist';

/**
 * @typedef {object} PersistOptions
 * @property {number} version Raise it, and add a migration, whenever the stored shape changes.
 * @property {Record<number, (state: object) => object>} [migrations] By the version that they produce.
 * @property {number} [throttle] Milliseconds between writes, for state that changes often.
 * @property {(value: any, property: string) => any} [selectStored] The part of a top-level property to store.
 */

/** @param {PersistOptions} options */
export function persistSlice(sliceName, reducer, storage, options) {
  const { version, migrations = {}, throttle, selectStored } = options;
  // redux-persist also transforms a property that was just deleted.
  const transformValue = (value, property) =>
    value === undefined ? undefined : selectStored(value, property);
  const transforms = selectStored
    ? [createTransform(transformValue, null, { blacklist: ['_persist'] })]
    : [];
  return persistReducer(
    {
      key: sliceName,
      keyPrefix: '',
      storage,
      version,
      migrate: createMigrate(migrations),
      throttle,
      transforms,
      // The storage engine takes objects and serializes each property itself.
      serialize: false,
      deserialize: false,
      // The default timeout of 5 s would overwrite state that is slow to load.
      timeout: 0,
    },
    reducer,
  );
}
