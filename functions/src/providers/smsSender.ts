import type { Language } from '@domain/core/languages';

export interface CodeMessage {
  /** In E.164. */
  mobile: string;
  code: string;
  language: Language;
}

/** Indian carriers deliver only registered templates, so the adapter holds the wording. */
export interface SmsSender {
  /** Resolves once the provider has accepted the message, and rejects if it has not. */
  sendCode(message: CodeMessage): Promise<void>;
}
