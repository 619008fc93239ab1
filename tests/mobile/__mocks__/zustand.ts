import { stores } from '../support/storeRegistry';

const zustand = jest.requireActual('zustand');

export function create(initializer) {
  if (!initializer) return create;
  const store = zustand.create(initializer);
  stores.push(store);
  return store;
}
