/** On a phone, only this app writes to its storage. */
export function onChangeElsewhere() {}
