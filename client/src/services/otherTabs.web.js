/** Two tabs share one storage, and each must take in the other's changes or it would overwrite them. */
export function onChangeElsewhere(name, listener) {
  window.addEventListener('storage', ({ key }) => key === name && listener());
}
