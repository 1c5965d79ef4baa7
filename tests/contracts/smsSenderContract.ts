import { languages } from '@domain/core/languages';

/**
 * What every SmsSender must do. `setUp` gives the adapter as `sms`, a `mobile` that it can reach,
 * and `lastText()`, which waits for the newest message on that phone.
 */
export function smsSenderContract(name, setUp) {
  describe(`SmsSender: ${name}`, () => {
    it.each(languages)('delivers a code whole, with its leading zeros, in %s', async (language) => {
      const { sms, mobile, lastText } = await setUp();
      const code = `00421${languages.indexOf(language)}`;
      await sms.sendCode({ mobile, code, language });
      expect(await lastText()).toContain(code);
    });

    it('rejects when the provider does not take the message', async () => {
      const { sms } = await setUp();
      await expect(
        sms.sendCode({ mobile: '+91', code: '123456', language: 'en' }),
      ).rejects.toThrow();
    });
  });
}
