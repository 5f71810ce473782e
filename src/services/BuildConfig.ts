export interface BuildConfig {
  serverUrl: string;
  /** The raw 32 bytes of the server's Ed25519 public key, in base64url. */
  licencePublicKey: string;
  /** A messaging link that accepts a `text` query parameter, such as `https://wa.me/<number>`. */
  supportUrl: string;
}
