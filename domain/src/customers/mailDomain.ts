import {z} from 'zod';
import {DOMAIN_PATTERN} from '../records/fields';

/** Providers whose mailboxes belong to unrelated people. */
const FREE_MAIL_DOMAINS = new Set(
  `1und1.de a1.net aol.com aol.de arcor.de bluewin.ch email.de ewe.net ewetel.net
  fastmail.com freenet.de gmail.com gmx.at gmx.ch gmx.com gmx.de gmx.eu gmx.net
  googlemail.com hotmail.com hotmail.de icloud.com kabelmail.de live.com live.de
  mac.com magenta.de mail.com mail.de mail.ru mailbox.org me.com msn.com online.de
  outlook.com outlook.de pm.me posteo.de posteo.net proton.me protonmail.com
  t-online.de tuta.com tutanota.com tutanota.de unitybox.de vodafone.de
  vodafonemail.de web.de yahoo.com yahoo.de yandex.com ymail.com`.split(/\s+/),
);

export function getMailDomain(address: string): string {
  return address.slice(address.lastIndexOf('@') + 1);
}

/**
 * Accepts `example.com`, `@example.com`, `name@example.com` and
 * `https://www.example.com/path`. It rejects a free-mail domain, which would
 * assign the mail of all the provider's users to one customer.
 */
export const mailDomainSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .transform(input =>
    getMailDomain(input.replace(/^(https?:\/\/)?(www\.)?|\/.*$/g, '')),
  )
  .pipe(
    z
      .string()
      .regex(DOMAIN_PATTERN)
      .refine(domain => !FREE_MAIL_DOMAINS.has(domain), {
        params: {isFreeMailDomain: true},
      }),
  );
