// The fake computes a real SHA-256 with Web Crypto.
export {createFakeHasher as createBrowserHasher} from '../../test/fakes/hasher';
