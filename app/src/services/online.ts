// What needs the Firebase SDK, as one module to load once the first screen has drawn.
export { call } from './call';
export { keepListening } from './listen';
export { ownDelivery } from './queries/account';
export { chatOf, historyOf } from './queries/tasks';
export { firebaseRemote } from './sync/firebaseRemote';
export { watchSignIn } from './watchSignIn';
