export interface Settings {
  databaseUrl: string;
  /** Where people reach the API, with no slash at the end. */
  publicUrl: string;
  /** Where people reach the web app, with no slash at the end. */
  appUrl: string;
  secret: string;
}
