export type Mail = { to: string; subject: string; text: string };

export type Mailer = {
  /** `userId` is null on the last mail to somebody who has been erased. */
  send: (mail: Mail, userId: string | null) => Promise<void>;
  /** For a mailer that keeps copies: removes those sent to this person. */
  forget?: (userId: string) => Promise<void>;
};
